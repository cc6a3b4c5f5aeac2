import { getCalendars } from 'expo-localization';

export const clock = { now: () => Date.now(), zone: () => getCalendars()[0].timeZone };
