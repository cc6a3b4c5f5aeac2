import { endOfDay } from '../../../core/days';
import { whenever } from '../events';
import { selectSettings } from '../selectors/plan';
import { dayTurned } from '../slices/calendar';
import { recordsEdited, workingSetRead } from '../slices/records';
import { syncEnded } from '../slices/sync';
import { refreshToday } from '../thunks/calendar';
import { noteZone } from '../thunks/settings';

// The clock and the zone can change without a word to the app.
const LONGEST_WAIT_MS = 60_000;
const SHORTEST_WAIT_MS = 250;

export const watchDay =
  () =>
  (dispatch, getState, { clock, lifecycle }) => {
    let timer;
    let dayStartHour;

    function check() {
      dispatch(refreshToday()).catch(console.warn);
      const { today, zone } = getState().calendar;
      ({ dayStartHour } = selectSettings(getState()));
      const untilEnd = endOfDay(today, zone, dayStartHour) - clock.now();
      clearTimeout(timer);
      timer = setTimeout(check, Math.max(SHORTEST_WAIT_MS, Math.min(untilEnd, LONGEST_WAIT_MS)));
    }

    check();
    return [
      () => clearTimeout(timer),
      lifecycle.onForeground(check),
      dispatch(
        whenever(
          [recordsEdited, workingSetRead],
          () => selectSettings(getState()).dayStartHour !== dayStartHour && check(),
        ),
      ),
      dispatch(whenever([dayTurned, syncEnded], () => dispatch(noteZone()).catch(console.warn))),
    ];
  };
