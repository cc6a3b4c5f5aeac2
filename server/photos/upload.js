import multer from 'multer';
import sharp from 'sharp';
import { MAX_PHOTO_BYTES } from '../../core/photos.js';
import { ApiError, badRequest, tooLarge } from '../errors.js';

const MAX_PIXELS = 4096 * 4096;

// Uploads reach no decoder but JPEG's, and none is worth keeping in memory.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer'] });
sharp.cache(false);

const readForm = multer({
  limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 1, fieldSize: 100, parts: 3 },
}).single('photo');

export function receivePhoto(req, res, next) {
  readForm(req, res, (error) => {
    if (error?.code === 'LIMIT_FILE_SIZE') return next(tooLarge('A photo is at most 2 MB.'));
    next(error && badRequest(`Send the parts "id" and "photo": ${error.message}.`));
  });
}

/** Decodes the whole picture, since a cut-off file has a good header. */
export async function checkJpeg(bytes) {
  try {
    await sharp(bytes, { limitInputPixels: MAX_PIXELS })
      .resize(8, 8, { fit: 'fill' })
      .raw()
      .toBuffer();
  } catch {
    throw new ApiError(415, 'not_a_jpeg', 'A photo must be a whole JPEG of at most 16 megapixels.');
  }
}
