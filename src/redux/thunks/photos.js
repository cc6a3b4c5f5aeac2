import { EditRefused } from '../../../core/changes';
import { MAX_PHOTO_BYTES, photoIdIn, photoPathFor } from '../../../core/photos';
import { forgetUnreferencedPhotos, setUploadState } from '../../db/photoFiles';

const JPEG_QUALITIES = [0.8, 0.6, 0.4, 0.2];

const refuseAs = (reason) => (error) => {
  throw new EditRefused(reason, error?.message);
};

async function compress(uri, { images, files }) {
  for (const quality of JPEG_QUALITIES) {
    const jpeg = await images.saveAsJpeg(uri, quality);
    if ((await files.sizeOf(jpeg)) <= MAX_PHOTO_BYTES) return jpeg;
  }
  throw new Error('The picture stays over the size limit.');
}

async function keepPhoto(uri, services) {
  const { db, photos } = services.current.account;
  const id = services.newId();
  const jpeg = await compress(uri, services).catch(refuseAs('notAPicture'));
  await db.run((sql) => setUploadState(sql, id, 'pending')).catch(refuseAs('noRoom'));
  await photos.keep(id, jpeg).catch(refuseAs('noRoom'));
  return photoPathFor(id);
}

/** Lets the user pick up to `limit` photos, keeps each on the device, and hands `onKept` its path. */
export const pickPhotos = (limit, onKept) => async (dispatch, getState, services) => {
  if (!(await services.photoPicker.requestPermission())) throw new EditRefused('photosDenied');
  const picked = await services.photoPicker.pick(limit).catch(refuseAs('notAPicture'));

  // One bad file doesn't cost the user the others.
  let failure;
  for (const uri of picked.slice(0, limit)) {
    await keepPhoto(uri, services).then(onKept, (error) => (failure = error));
  }
  if (failure) throw failure;
  if (picked.length > limit) throw new EditRefused('tooManyPhotos');
};

/** The device's own file where it has one, else the server's. */
export const findPhotoSource =
  (path) =>
  async (dispatch, getState, { current }) => {
    if (!current.account) return null;
    const { photos, api } = current.account;
    const uri = await photos.uriOf(photoIdIn(path));
    return uri ? { uri } : api.photoSource(path);
  };

/** Only safe while no editor is open, since an editor's photos aren't referred to until it saves. */
export const sweepPhotoFiles =
  () =>
  async (dispatch, getState, { current }) => {
    const { db, photos } = current.account;
    for (const id of await db.run(forgetUnreferencedPhotos)) await photos.remove(id);
  };
