import { v5 } from 'uuid';

// Two devices that state the same fact derive the same id, and so write one record.

export const completionId = (action, day) => v5(action.kind === 'task' ? 'done' : day, action.id);

export const skipId = (action, day) => v5(`skip:${day}`, action.id);

export const settingId = (userId, key) => v5(key, userId);
