import { put } from './changes.js';
import { settingId } from './ids.js';

const DEFAULTS = { timezone: null, reminderEnabled: true, dayStartHour: 0 };

export function settingsFrom(records) {
  return { ...DEFAULTS, ...Object.fromEntries(records.map(({ key, value }) => [key, value])) };
}

export const set = (userId, key, value) =>
  put({ type: 'setting', id: settingId(userId, key), key, value });
