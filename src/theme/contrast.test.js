import Color from 'color';
import { VISION_COLOURS } from '../../core/visions';
import { darkColours, lightColours } from './colours';
import { visionTones } from './visionTones';

const PAIRS = ['text', 'quiet', 'primary', 'caution']
  .flatMap((ink) => ['surface', 'ground', 'tint'].map((ground) => [ink, ground]))
  .concat([
    ['quietOnBar', 'bar'],
    ['accent', 'bar'],
    ['accent', 'notice'],
    ['onPrimary', 'primary'],
  ]);

describe.each(Object.entries({ light: lightColours, dark: darkColours }))(
  'in the %s theme',
  (_, colours) => {
    test.each([...Object.values(VISION_COLOURS), '#ffff00', '#000000', '#ffffff'])(
      'a vision coloured %s can be read',
      (colour) => {
        expect(
          Color(visionTones(colour, colours.surface).ink).contrast(Color(colours.surface)),
        ).toBeGreaterThanOrEqual(4.5);
      },
    );

    test.each(PAIRS)('%s can be read on %s', (ink, ground) => {
      expect(Color(colours[ink]).contrast(Color(colours[ground]))).toBeGreaterThanOrEqual(4.5);
    });
  },
);
