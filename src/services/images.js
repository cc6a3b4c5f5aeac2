import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { centreCrop, PHOTO_HEIGHT, PHOTO_ASPECT } from '../../core/photos';

const SIZE = { width: PHOTO_HEIGHT * PHOTO_ASPECT, height: PHOTO_HEIGHT };

export const images = {
  /**
   * Crops a picture to 4:5, and gives a function that saves it as a JPEG of some quality. Encoding
   * it anew turns it upright and drops its metadata, location included.
   */
  async frame(uri) {
    const context = ImageManipulator.manipulate(uri);
    // The picker's own dimensions can be zero.
    context.crop(centreCrop(await context.renderAsync())).resize(SIZE);
    // A JPEG has no transparency. Only the manipulator's browser version can say what replaces it.
    context.extent?.({ ...SIZE, backgroundColor: 'white' });
    const framed = await context.renderAsync();
    return async (compress) => (await framed.saveAsync({ format: SaveFormat.JPEG, compress })).uri;
  },
  clearCache: () => Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]),
};
