import { patch, put } from './changes.js';
import { completionId } from './ids.js';
import { isReading, toward } from './progress.js';

/** What a tick does to the milestone: 'adds' an amount, takes a 'reading', or moves 'nothing'. */
export function tickEffect(action, milestone) {
  if (milestone.progressMode === 'actions') return 'adds';
  return action.asksAmount ? 'reading' : 'nothing';
}

/** The same for a tick already made, which a later change of mode leaves as it was. */
export function completionEffect(completion, milestone) {
  if (isReading(completion)) return 'reading';
  return completion.delta != null || milestone.progressMode === 'actions' ? 'adds' : 'nothing';
}

export const amountAdded = (completion) => Math.abs(completion.delta ?? 0);

export function complete({ action, milestone, day, today, amount = action.contribution }) {
  const effect = tickEffect(action, milestone);
  return put({
    type: 'completion',
    id: completionId(action, day),
    actionId: action.id,
    milestoneId: milestone.id,
    date: day,
    value: amount,
    ...(effect === 'reading' && { reading: amount }),
    ...(effect === 'adds' && amount !== 0 && { delta: toward(milestone, amount) }),
    ...(day < today && { backdated: true }),
  });
}

export function changeAmount(completion, milestone, amount) {
  if (isReading(completion)) return patch(completion, { value: amount, reading: amount });
  const delta = completion.delta ? Math.sign(completion.delta) * amount : toward(milestone, amount);
  return patch(completion, { value: amount, delta: delta || null });
}
