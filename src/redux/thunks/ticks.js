import { sumOf } from '../../../core/amounts';
import { EditRefused, remove } from '../../../core/changes';
import { amountAdded, changeAmount, complete } from '../../../core/completions';
import { bringBack, putOff, startBreak } from '../../../core/skips';
import { findLiving } from '../../db/history';
import { selectBreak, selectCompletion } from '../selectors/days';
import { selectAction, selectActionList, selectMilestone } from '../selectors/plan';
import { edit, stillThere } from './edit';

/** Ticks an action, or unticks it if it is done. With no `day`, it is whatever today is by now. */
export const toggleAction = (actionId, { day: givenDay, amount } = {}) =>
  edit(({ state, today }) => {
    const day = givenDay ?? today;
    if (day > today) throw new EditRefused('future');
    const action = stillThere(selectAction(state, actionId));
    const completion = selectCompletion(state, action, day);
    if (completion && amount === undefined) return [remove(completion)];
    return [
      complete({
        action,
        milestone: selectMilestone(state, action.milestoneId),
        day,
        today,
        amount,
      }),
    ];
  });

const editAmount = (id, amountFrom) =>
  edit(async ({ state, sql }) => {
    const completion = stillThere(await findLiving(sql, id));
    const milestone = stillThere(selectMilestone(state, completion.milestoneId));
    return [changeAmount(completion, milestone, amountFrom(completion))];
  });

export const correctAmount = (completion, amount) => editAmount(completion.id, () => amount);

export const addToAmount = (completion, more) =>
  editAmount(completion.id, (stored) => sumOf([amountAdded(stored), more]));

const editAction = (rule) => (actionId) =>
  edit(({ state, today }) => rule(stillThere(selectAction(state, actionId)), today));

export const putOffAction = editAction(putOff);

export const bringBackAction = editAction(bringBack);

export const takeBreak = ({ first, last }) =>
  edit(({ state }) =>
    startBreak(
      selectActionList(state).filter(({ kind }) => kind === 'habit'),
      first,
      last,
    ),
  );

export const endBreak = () => edit(({ state }) => selectBreak(state)?.skips.map(remove) ?? []);
