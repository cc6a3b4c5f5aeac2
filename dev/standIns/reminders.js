import { createSignal } from './signal.js';

/** Records what is scheduled. `press()` is a tap on a notification. */
export function createFakeReminders(isPermitted = () => true) {
  const presses = createSignal();
  const reminders = {
    scheduled: [],
    requestPermission: async () => isPermitted(),
    isPermitted: async () => isPermitted(),
    async replaceAll(wanted) {
      reminders.scheduled = wanted;
    },
    onPress: presses.subscribe,
    press: presses.send,
  };
  return reminders;
}
