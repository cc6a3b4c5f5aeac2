import { mayEdit } from '../../../core/entitlement';
import { remindersFor } from '../../../core/reminders';
import { whenever } from '../events';
import { selectMarksOf } from '../selectors/days';
import { selectActiveActions, selectMilestone, selectSettings } from '../selectors/plan';
import { dayTurned } from '../slices/calendar';
import { recordsEdited, workingSetRead } from '../slices/records';
import { entitlementConfirmed } from '../slices/session';
import { remember } from '../thunks/device';
import { askToNotify } from '../thunks/settings';

// Long enough to stay out of a tick's way, and short enough to finish before the app is put away.
const SETTLE_MS = 250;

function wantedReminders(state, clock) {
  const { reminderEnabled, dayStartHour } = selectSettings(state);
  // A lapsed user could neither tick nor switch reminders off.
  const actions =
    reminderEnabled && mayEdit(state.session.entitlement, clock.now())
      ? selectActiveActions(state)
      : [];
  return remindersFor({
    actions,
    marksOf: selectMarksOf(state),
    now: clock.now(),
    zone: clock.zone(),
    dayStartHour,
  }).map(({ id, at, action }) => ({
    id,
    at,
    title: action.title,
    body: selectMilestone(state, action.milestoneId).title,
  }));
}

export const watchReminders =
  () =>
  (dispatch, getState, { current, reminders, clock, lifecycle }) => {
    const { account } = current;
    let timer;

    async function reschedule() {
      const known = getState().device.mayNotify;
      if (known === null && wantedReminders(getState(), clock).length > 0)
        await dispatch(askToNotify());
      // The user can change their mind in the phone's settings.
      if (known !== null && known !== (await reminders.isPermitted()))
        await dispatch(remember({ mayNotify: !known }));
      if (current.account !== account) return;
      await reminders.replaceAll(
        getState().device.mayNotify ? wantedReminders(getState(), clock) : [],
      );
    }

    function rescheduleSoon() {
      clearTimeout(timer);
      timer = setTimeout(() => reschedule().catch(console.warn), SETTLE_MS);
    }

    rescheduleSoon();
    return [
      () => clearTimeout(timer),
      lifecycle.onForeground(rescheduleSoon),
      dispatch(
        whenever([recordsEdited, workingSetRead, dayTurned, entitlementConfirmed], rescheduleSoon),
      ),
    ];
  };
