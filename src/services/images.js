import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { centreCrop, MAX_PHOTO_HEIGHT, PHOTO_ASPECT } from '../../core/photos';

export const images = {
  /**
   * Crops a picture to 4:5, and gives a function that saves it as a JPEG of some quality. Encoding
   * it anew turns it upright and drops its metadata, location included.
   */
  async frame(uri) {
    const context = ImageManipulator.manipulate(uri);
    // The picker's own dimensions can be zero.
    const crop = centreCrop(await context.renderAsync());
    context.crop(crop);
    if (crop.height > MAX_PHOTO_HEIGHT)
      context.resize({ width: MAX_PHOTO_HEIGHT * PHOTO_ASPECT, height: MAX_PHOTO_HEIGHT });
    const framed = await context.renderAsync();
    return async (compress) => (await framed.saveAsync({ format: SaveFormat.JPEG, compress })).uri;
  },
  clearCache: () => Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]),
};
