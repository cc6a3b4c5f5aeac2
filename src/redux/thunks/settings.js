import { neededToEdit } from '../../../core/entitlement';
import { set } from '../../../core/settings';
import { selectSettings } from '../selectors/plan';
import { remember } from './device';
import { edit } from './edit';

export const changeSetting = (key, value) =>
  edit(({ state }) => [set(state.session.user.id, key, value)]);

export const askToNotify =
  () =>
  async (dispatch, getState, { reminders }) => {
    await dispatch(remember({ mayNotify: await reminders.requestPermission() }));
  };

export const switchReminders = (on) => async (dispatch) => {
  await dispatch(changeSetting('reminderEnabled', on));
  if (on) await dispatch(askToNotify());
};

/** Writes the user's time zone when this device's changes. A new device leaves an existing one alone. */
export const noteZone =
  () =>
  async (dispatch, getState, { clock }) => {
    const { calendar, device, session } = getState();
    if (calendar.zone === device.zone || !device.hasPulled || neededToEdit(session, clock.now()))
      return;
    if (device.zone || !selectSettings(getState()).timezone)
      await dispatch(changeSetting('timezone', calendar.zone));
    await dispatch(remember({ zone: calendar.zone }));
  };
