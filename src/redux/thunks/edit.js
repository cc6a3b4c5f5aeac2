import { EditRefused } from '../../../core/changes';
import { inLoggedOrder } from '../../../core/entries';
import { saveEdits } from '../../db/write';
import { prompted } from '../events';
import { refreshQueries } from '../queries';
import { selectToday } from '../selectors/days';
import { selectAction, selectStanding } from '../selectors/plan';
import { recordsEdited } from '../slices/records';
import { refreshToday } from './calendar';
import { checkMayEdit } from './subscription';
import { rereadWith } from './workingSet';

/** Whether a change concerns an action that the store doesn't hold, such as a task done long ago. */
function reachesPastWorkingSet(state, { record }) {
  const actionId = record.type === 'action' ? record.id : record.actionId;
  return Boolean(actionId) && !selectAction(state, actionId);
}

/**
 * The one way that a user's edit is made. `plan({state, sql, today, newId})` gives the changes. It
 * runs in the database's queue, so it sees every edit before it, however quickly they came.
 * Resolves, once they are saved, to the changes that undo them.
 */
export const edit =
  (plan) =>
  async (dispatch, getState, { current, clock, newId }) => {
    if (!(await dispatch(checkMayEdit()))) throw new EditRefused('locked');
    await dispatch(refreshToday());

    return current.account.db.run(async (sql) => {
      const state = getState();
      const changes = await plan({ state, sql, today: selectToday(state), newId });
      if (changes.length === 0) return [];

      const now = clock.now() + state.device.clockOffset;
      const ordered = changes.map((change) => inLoggedOrder(change, state.records.standings, now));
      const { records, standings, undo } = await saveEdits(sql, ordered, now);
      dispatch(recordsEdited({ records, standings }));
      if (changes.some((change) => reachesPastWorkingSet(state, change)))
        await dispatch(rereadWith(sql));
      dispatch(refreshQueries('Records'));

      const milestoneId = Object.keys(standings).find(
        (id) => standings[id].achieved && !selectStanding(state, id)?.achieved,
      );
      // During a pull, it may be another device's entries that crossed the target.
      if (milestoneId && !state.sync.hasUnshownPull)
        dispatch(prompted({ kind: 'achieved', milestoneId }));
      return undo;
    });
  };

export const undoEdit = (changes) => edit(() => changes);

/** For a plan that needs a record which another device may have just deleted. */
export function stillThere(record) {
  if (!record) throw new EditRefused('gone');
  return record;
}
