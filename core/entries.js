import { put, saveEdited } from './changes.js';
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

/** Keeps a new entry after its day's last, even where the clock has gone back since that was made. */
export function inLoggedOrder(change, standings, now) {
  const { record } = change;
  const standing = standings[record.milestoneId];
  const isNew = change.kind === 'put' && !record.createdAt;
  const wouldComeFirst = isNew && standing?.at >= now && standing.day === record.date;
  return wouldComeFirst ? put({ ...record, createdAt: standing.at + 1 }) : change;
}
