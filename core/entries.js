import { saveEdited } from './changes.js';
import { directionOf, isReading } from './progress.js';

/** How an entry is put in its editor: 'add', 'subtract' or 'reading'. */
export function howEntered(entry, milestone) {
  if (entry ? isReading(entry) : milestone.progressMode === 'manual') return 'reading';
  return (entry?.delta ?? directionOf(milestone)) < 0 ? 'subtract' : 'add';
}

export function saveEntry({
  original,
  id,
  milestoneId,
  values: { how, amount, date, note },
  today,
}) {
  // Subtracting "-250" means the same as subtracting "250".
  const delta = how === 'subtract' ? -Math.abs(amount) : amount;
  const fields = {
    date,
    delta: how === 'reading' ? null : delta,
    reading: how === 'reading' ? amount : null,
    note: note || null,
    backdated: date === original?.date ? original.backdated : date < today,
  };
  return saveEdited(original, fields, { type: 'entry', id, milestoneId });
}
