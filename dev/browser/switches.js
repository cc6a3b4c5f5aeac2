import { createSignal } from '../standIns/signal';

const KEY = 'dev.switches';
const DEFAULTS = {
  clockOffset: 0,
  zone: '',
  offline: false,
  photosDenied: false,
  notificationsDenied: false,
  diskFull: false,
  purchaseOutcome: 'purchased',
};

const changes = createSignal();
let values = { ...DEFAULTS, ...JSON.parse(localStorage.getItem(KEY)) };

/** What the panel and the browser tests can change about the world. They last across reloads. */
export const switches = {
  get: () => values,
  set(changed) {
    values = { ...values, ...changed };
    localStorage.setItem(KEY, JSON.stringify(values));
    changes.send();
  },
  subscribe: changes.subscribe,
};

export async function failIfDiskFull() {
  if (values.diskFull) throw new Error('The disk is full.');
}
