import { remove, saveEdited } from './changes.js';
import { nextSortOrder } from './order.js';

export const VISION_COLOURS = {
  green: '#0d8065',
  orange: '#b4530a',
  violet: '#7048c4',
  blue: '#1f66c9',
  pink: '#b5338a',
  teal: '#0b7a8f',
  olive: '#65760f',
  slate: '#556378',
};

export function leastUsedColour(visions) {
  const uses = (colour) => visions.filter((vision) => vision.colour === colour).length;
  return Object.values(VISION_COLOURS).reduce((best, colour) =>
    uses(colour) < uses(best) ? colour : best,
  );
}

export const newVision = (id, others) => ({
  type: 'vision',
  id,
  colour: leastUsedColour(others),
  sortOrder: nextSortOrder(others),
});

/** Saves a vision's photos or notes. Any that another device added meanwhile are left alone. */
export function saveList(type, visionId, originals, items) {
  const dropped = originals.filter((original) => !items.some(({ id }) => id === original.id));
  const saved = items.flatMap(({ id, ...fields }, position) =>
    saveEdited(
      originals.find((original) => original.id === id),
      { ...fields, position },
      { type, id, visionId },
    ),
  );
  return [...saved, ...dropped.map(remove)];
}
