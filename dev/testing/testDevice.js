import { v4 } from 'uuid';
import { mayEdit } from '../../core/entitlement';
import { databaseNameOf } from '../../src/db/connection';
import { prompted, whenever } from '../../src/redux/events';
import { queries } from '../../src/redux/queries';
import { selectAgenda } from '../../src/redux/selectors/days';
import { selectMilestoneView } from '../../src/redux/selectors/plan';
import { createStore } from '../../src/redux/store';
import { signIn } from '../../src/redux/thunks/account';
import { syncNow } from '../../src/redux/thunks/sync';
import { toggleAction } from '../../src/redux/thunks/ticks';
import { createMemoryServer } from '../standIns/memoryServer';
import { createFakePush } from '../standIns/push';
import { createFakeReminders } from '../standIns/reminders';
import { createSignal } from '../standIns/signal';
import { sqliteOn } from './sqlite';

// The whole app below its screens, on real SQLite. Tests that use it run on Jest's fake timers.

/** Lets promises finish, and the session be stored, without reaching the app's own timers. */
export const settle = () => jest.advanceTimersByTimeAsync(10);

function memoryStorage() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async (key) => values.delete(key),
  };
}

function clientOf(server, device) {
  function connect(name, onSessionEnded) {
    const account = server.accountOf(name);
    const route = (kind, answer) => async (argument) => {
      if (device.offline) throw server.refusal(undefined, 'offline');
      if (!device.isSessionOver) return device.network(() => answer(argument), kind);
      onSessionEnded();
      throw server.refusal(401, 'unauthorized');
    };
    return {
      pull: route('pull', account.pull),
      push: route('push', (changes) =>
        mayEdit(account.entitlement, Date.now())
          ? account.push(changes)
          : Promise.reject(server.refusal(403, 'entitlement_required')),
      ),
      uploadPhoto: route('upload', async (id) => account.photos.add(id)),
      fetchEntitlement: route('entitlement', async () => ({ ...account.entitlement })),
      deleteAccount: route('deleteAccount', async () => {}),
      endSession: async () => {},
      disconnect: () => {},
    };
  }
  return {
    connect,
    async signIn(name) {
      const { user, entitlement } = server.accountOf(name);
      device.isSessionOver = false;
      return { token: name, user, entitlement };
    },
  };
}

function servicesOf(server, device) {
  const { storage, photoFiles } = device;
  const photos = {
    keep: async (id) => photoFiles.add(id),
    uriOf: async (id) => (photoFiles.has(id) ? id : null),
    formPartOf: async (id) => id,
    remove: async (id) => photoFiles.delete(id),
    removeAll: async () => photoFiles.clear(),
  };
  return {
    storage,
    secrets: { get: storage.getItem, set: storage.setItem, remove: storage.removeItem },
    sqlite: sqliteOn(device.disk, () => device.beforeWrite()),
    server: clientOf(server, device),
    google: { requestIdToken: async () => device.user },
    billing: { status: async () => null },
    push: device.push,
    reminders: device.reminders,
    photoPicker: { requestPermission: async () => true, pick: async () => ['picked'] },
    images: { saveAsJpeg: async (uri) => uri, clearCache: async () => {} },
    files: {
      photosOf: () => photos,
      sizeOf: async () => 1,
      removeExports: async () => {},
      async shareJson(name, fill) {
        device.shared = '';
        await fill((text) => (device.shared += text));
      },
    },
    clock: { now: () => Date.now() + device.clockSkew, zone: () => device.zone },
    lifecycle: { onForeground: device.foreground.subscribe },
    network: { onConnected: createSignal().subscribe },
    newId: v4,
  };
}

async function launch(server, hardware) {
  const prompts = [];
  const device = {
    ...hardware,
    prompts,
    foreground: createSignal(),
    push: createFakePush(),
    reminders: createFakeReminders(() => device.mayNotify),
  };
  const { dispatch, getState } = createStore(servicesOf(server, device));
  dispatch(whenever([prompted], ({ payload }) => prompts.push(payload)));
  await settle();

  const stored = (condition) =>
    device.disk
      .get(databaseNameOf(server.accountOf(device.user).user.id))
      .prepare(`SELECT body FROM records WHERE ${condition} ORDER BY id`)
      .pluck()
      .all();

  return Object.assign(device, {
    dispatch,
    select: (selector, ...rest) => selector(getState(), ...rest),
    query: (name, argument) =>
      dispatch(
        queries.endpoints[name].initiate(argument, { forceRefetch: true, subscribe: false }),
      ).unwrap(),
    records: () => Array.from(stored('true'), (body) => JSON.parse(body)),
    queueLength: () => stored('queued').length,
    ring: (milestone) => selectMilestoneView(getState(), milestone.id),
    rows() {
      const { datedTasks, undatedTasks, habits, done } = selectAgenda(getState());
      return [...datedTasks, ...undatedTasks, ...habits].map((action) =>
        done.includes(action) ? `${action.title} ✓` : action.title,
      );
    },
    tick: (action, options) => dispatch(toggleAction(action.id, options)),
    sync: () => dispatch(syncNow()).then(settle),
    async signIn(user = device.user) {
      device.user = user;
      await dispatch(signIn());
      await settle();
    },
    /** Returns to the app at another time. A day means its noon, UTC. */
    async returnAt(time, zone = device.zone) {
      jest.setSystemTime(new Date(time.includes('T') ? time : `${time}T12:00Z`));
      device.zone = zone;
      device.foreground.send();
      await settle();
    },
    /** Kills the app, and gives the one that starts in its place. */
    restart() {
      const kept = Object.fromEntries(Object.keys(hardware).map((key) => [key, device[key]]));
      device.offline = true;
      return launch(server, kept);
    },
  });
}

/** A new phone, signed in. Tests change its fields to change its circumstances. */
export async function addDevice(server, circumstances) {
  const device = await launch(server, {
    user: 'first',
    zone: 'UTC',
    clockSkew: 0,
    offline: false,
    mayNotify: true,
    network: (send) => send(),
    beforeWrite: () => {},
    disk: new Map(),
    storage: memoryStorage(),
    photoFiles: new Set(),
    ...circumstances,
  });
  await device.signIn();
  return device;
}

/** An account that holds `records`, and a device on it, at noon on Monday 11 January 2027. */
export async function startWith(records, serverOptions) {
  jest.useFakeTimers({ now: new Date('2027-01-11T12:00Z') });
  const server = createMemoryServer({ now: () => Date.now(), ...serverOptions });
  const account = server.accountOf('first');
  expect((await account.push(records)).refused).toEqual([]);
  return { server, account, device: await addDevice(server) };
}
