import { AxiosError, getAdapter } from 'axios';
import { portableServices as real } from '../../src/services/portable';
import { createServerClient } from '../../src/services/server';
import { createFakeBilling } from '../standIns/billing';
import { signInAs } from '../standIns/google';
import { createFakePush } from '../standIns/push';
import { createFakeReminders } from '../standIns/reminders';
import { files } from './files';
import { pickers } from './pickers';
import { failIfDiskFull, switches } from './switches';

async function sendUnlessOffline(request) {
  if (switches.get().offline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
  return getAdapter('xhr')(request);
}

async function openFillable(name) {
  const sql = await real.sqlite.open(name);
  const run = sql.runAsync.bind(sql);
  return Object.assign(sql, {
    runAsync: (...statement) => failIfDiskFull().then(() => run(...statement)),
  });
}

// Flipping a switch is like changing a phone's settings and coming back to the app.
const alsoOnSwitch = (subscribe) => (listener) => {
  const stops = [subscribe(listener), switches.subscribe(listener)];
  return () => stops.forEach((stop) => stop());
};

export const services = {
  ...real,
  files,
  pickers,
  hideSplash: () => {},
  google: signInAs(new URLSearchParams(location.search).get('user') || 'demo'),
  billing: createFakeBilling(real.storage, () => switches.get().purchaseOutcome),
  push: createFakePush(),
  reminders: createFakeReminders(() => !switches.get().notificationsDenied),
  secrets: {
    get: real.storage.getItem,
    set: real.storage.setItem,
    remove: real.storage.removeItem,
  },
  server: createServerClient({
    baseURL: __DEV__ ? process.env.EXPO_PUBLIC_API_URL : location.origin,
    adapter: sendUnlessOffline,
  }),
  sqlite: { ...real.sqlite, open: openFillable },
  clock: {
    now: () => Date.now() + switches.get().clockOffset,
    zone: () => switches.get().zone || real.clock.zone(),
  },
  lifecycle: { onForeground: alsoOnSwitch(real.lifecycle.onForeground) },
  photoPicker: { ...real.photoPicker, requestPermission: async () => !switches.get().photosDenied },
};
