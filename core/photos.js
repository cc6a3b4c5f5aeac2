export const MAX_PHOTO_BYTES = 2 * 1024 * 1024;
export const PHOTO_HEIGHT = 1600;
export const PHOTO_ASPECT = 4 / 5;

const FOLDER = 'photos/';

export const photoPathFor = (id) => FOLDER + id;

export const photoIdIn = (path) => (path?.startsWith(FOLDER) ? path.slice(FOLDER.length) : null);

/** The photo that a vision's photo record or a moment refers to. */
export const photoIdOf = (record) => photoIdIn(record.storagePath ?? record.photoPath);

/** The largest 4:5 part of a picture, from its middle. */
export function centreCrop(picture) {
  const width = Math.max(1, Math.min(picture.width, Math.round(picture.height * PHOTO_ASPECT)));
  const height = Math.min(picture.height, Math.round(width / PHOTO_ASPECT));
  return {
    originX: Math.floor((picture.width - width) / 2),
    originY: Math.floor((picture.height - height) / 2),
    width,
    height,
  };
}
