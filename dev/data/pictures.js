import sharp from 'sharp';

export const aPicture = (width = 400, height = 500, background = '#3a8') =>
  sharp({ create: { width, height, channels: 4, background } });
