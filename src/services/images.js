import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { centreCrop, PHOTO_HEIGHT, PHOTO_ASPECT } from '../../core/photos';

const SIZE = { width: PHOTO_HEIGHT * PHOTO_ASPECT, height: PHOTO_HEIGHT };

/** A picture's pixels can take hundreds of megabytes, which shouldn't wait for the garbage collector. */
async function releasing(resource, work) {
  try {
    return await work(resource);
  } finally {
    resource.release();
  }
}

export const images = {
  /** Crops a picture to 4:5. Encoding it anew turns it upright and drops its metadata, location included. */
  saveAsJpeg: (uri, compress) =>
    releasing(ImageManipulator.manipulate(uri), async (context) => {
      // Rendered first, since the picker's own dimensions can be zero.
      context.crop(await releasing(await context.renderAsync(), centreCrop)).resize(SIZE);
      // A JPEG has no transparency. Only the manipulator's browser version can say what replaces it.
      context.extent?.({ ...SIZE, backgroundColor: 'white' });
      const saved = await releasing(await context.renderAsync(), (framed) =>
        framed.saveAsync({ format: SaveFormat.JPEG, compress }),
      );
      return saved.uri;
    }),
  clearCache: () => Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]),
};
