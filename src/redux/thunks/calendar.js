import { dayAt, weekOf } from '../../../core/days';
import { selectShownDay } from '../selectors/days';
import { selectSettings } from '../selectors/plan';
import { dayShown, dayTurned } from '../slices/calendar';
import { rereadWith } from './workingSet';

// The calendar and the working set change in one turn at the database, so that nothing reads the
// marks of one week under the name of another.

export const refreshToday =
  () =>
  async (dispatch, getState, { current, clock }) => {
    const zone = clock.zone();
    const today = dayAt(clock.now(), zone, selectSettings(getState()).dayStartHour);
    const known = getState().calendar;
    if (today === known.today && zone === known.zone) return;
    await current.account.db.run(async (sql) => {
      if (known.today && weekOf(today) !== weekOf(known.today))
        await dispatch(rereadWith(sql, { today }));
      dispatch(dayTurned({ today, zone }));
    });
  };

export const showDay =
  (shownDay) =>
  (dispatch, getState, { current }) =>
    current.account.db.run(async (sql) => {
      if (weekOf(shownDay) !== weekOf(selectShownDay(getState())))
        await dispatch(rereadWith(sql, { shownDay }));
      dispatch(dayShown(shownDay));
    });
