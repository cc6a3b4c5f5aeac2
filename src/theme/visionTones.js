import Color from 'color';
import { useColours } from './useColours';

const TEXT_CONTRAST = { onLight: 4.6, onDark: 7 };
const known = new Map();

/** A vision's colour as `ink`, moved until it can be read on the surface, and as a pale `wash`. */
export function visionTones(hex, surfaceHex) {
  const key = hex + surfaceHex;
  if (!known.has(key)) {
    const surface = Color(surfaceHex);
    const [step, contrast] = surface.isDark()
      ? [2, TEXT_CONTRAST.onDark]
      : [-2, TEXT_CONTRAST.onLight];
    let ink = Color(hex);
    while (ink.contrast(surface) < contrast) ink = ink.lightness(ink.lightness() + step);
    known.set(key, { ink: ink.hex(), wash: surface.mix(ink, 0.17).hex() });
  }
  return known.get(key);
}

export const useVisionTones = (hex) => visionTones(hex, useColours().surface);
