import { readWorkingSet } from '../../db/workingSet';
import { workingSetRead } from '../slices/records';

/** Reads the working set again, within a turn at the database. `days` can stand in for the calendar's. */
export const rereadWith = (sql, days) => async (dispatch, getState) => {
  dispatch(workingSetRead(await readWorkingSet(sql, { ...getState().calendar, ...days })));
};

export const reread =
  (days) =>
  (dispatch, getState, { current }) =>
    current.account?.db.run((sql) => dispatch(rereadWith(sql, days)));
