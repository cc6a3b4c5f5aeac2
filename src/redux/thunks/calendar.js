import { dayAt, weekOf } from '../../../core/days';
import { selectShownDay } from '../selectors/days';
import { selectSettings } from '../selectors/plan';
import { dayShown, dayTurned } from '../slices/calendar';
import { reread } from './workingSet';

export const refreshToday =
  () =>
  async (dispatch, getState, { clock }) => {
    const known = getState().calendar;
    const zone = clock.zone();
    const today = dayAt(clock.now(), zone, selectSettings(getState()).dayStartHour);
    if (today === known.today && zone === known.zone) return;
    if (known.today && weekOf(today) !== weekOf(known.today)) await dispatch(reread({ today }));
    dispatch(dayTurned({ today, zone }));
  };

export const showDay = (day) => async (dispatch, getState) => {
  if (weekOf(day) !== weekOf(selectShownDay(getState()))) await dispatch(reread({ shownDay: day }));
  dispatch(dayShown(day));
};
