import { v4 } from 'uuid';
import { DAY_MS, daysFrom } from '../../core/days';
import { isLiving } from '../../core/records';
import { aGoal, aHabit, aMilestone, anEntry, aTick } from '../../dev/data/records';
import { addDevice, startWith } from '../../dev/testing/testDevice';
import { selectAction, selectSettings, selectVision } from '../redux/selectors/plan';
import { selectStage } from '../redux/selectors/stage';
import { changeAction } from '../redux/thunks/actions';
import { undoEdit } from '../redux/thunks/edit';
import { deleteRecord, deleteWithContents } from '../redux/thunks/items';
import { addMilestone, changeMilestone, logProgress } from '../redux/thunks/milestones';
import { saveMoment } from '../redux/thunks/moments';
import { pickPhotos } from '../redux/thunks/photos';
import { changeSetting } from '../redux/thunks/settings';
import { takeBreak } from '../redux/thunks/ticks';
import { saveVision } from '../redux/thunks/visions';

const { vision, milestone, habit, records } = aGoal();
const next = aMilestone(vision, { title: 'Next' });

async function twoDevices(more = []) {
  const { server, account, device: a } = await startWith([...records, next, ...more]);
  const b = await addDevice(server);
  async function syncBoth(first = a) {
    for (const device of [first, first === a ? b : a, first]) await device.sync();
    expect([a.queueLength(), b.queueLength()]).toEqual([0, 0]);
    expect(a.records()).toEqual(b.records());
  }
  await syncBoth();
  return { server, account, a, b, syncBoth, onBoth: (read) => [read(a), read(b)] };
}

const rename = (title) =>
  saveVision(vision.id, { vision, photos: [], notes: [] }, { title, photos: [], notes: [] });
const logReading = (amount, date) =>
  logProgress({ id: v4(), milestoneId: milestone.id, values: { how: 'reading', amount, date } });
const moveHabit = changeAction(habit, { milestoneId: next.id });

test('the same tick on both devices is one tick', async () => {
  const { a, b, syncBoth, onBoth } = await twoDevices();
  await Promise.all([a.tick(habit), b.tick(habit)]);
  await syncBoth();
  expect(onBoth((device) => device.ring(milestone).percent)).toEqual([20, 20]);
});

test('the reading of the later day stands, whichever was logged last', async () => {
  const { a, b, syncBoth, onBoth } = await twoDevices();
  await b.dispatch(logReading(88, '2027-01-06'));
  await a.dispatch(logReading(89, '2027-01-05'));
  await syncBoth();
  expect(onBoth((device) => device.ring(milestone).currentValue)).toEqual([88, 88]);
});

test('a lost reply doubles nothing', async () => {
  const { a, syncBoth, onBoth } = await twoDevices();
  await a.tick(habit);
  a.network = (send, kind) =>
    send().then((reply) => (kind === 'push' ? Promise.reject({ reason: 'timeout' }) : reply));
  await a.sync();
  expect(a.queueLength()).toBe(1);
  a.network = (send) => send();
  await syncBoth();
  expect(onBoth((device) => device.ring(milestone).percent)).toEqual([20, 20]);
});

test('an edit made during a push is sent too', async () => {
  const { a, b, syncBoth } = await twoDevices();
  await a.dispatch(rename('First'));
  const duringPush = jest.fn().mockImplementationOnce(() => a.dispatch(rename('Second')));
  a.network = (send, kind) => send().finally(() => kind === 'push' && duringPush());
  await syncBoth();
  expect(b.select(selectVision, vision.id).title).toBe('Second');
});

test('a week-old edit reaches a device that has synced daily', async () => {
  const { a, b, syncBoth } = await twoDevices();
  a.offline = true;
  await a.tick(habit);
  for (const day of daysFrom('2027-01-12', '2027-01-18')) {
    await b.returnAt(day);
    await b.dispatch(rename(day));
  }
  a.offline = false;
  await syncBoth();
  expect(b.ring(milestone).percent).toBe(20);
});

test('a fresh install overwrites nothing, and shows nothing until it has everything', async () => {
  const { server, account, device } = await startWith(records, { pageSize: 2 });
  await device.dispatch(changeSetting('dayStartHour', 4));
  await device.sync();
  const before = account.records();

  let pages = 0;
  const losingSecondPage = (send, kind) =>
    kind === 'pull' && (pages += 1) === 2 ? Promise.reject({ reason: 'offline' }) : send();
  const fresh = await addDevice(server, { zone: 'Asia/Tokyo', network: losingSecondPage });
  expect(fresh.select(selectStage)).toBe('opening');
  await fresh.sync();
  await fresh.sync();
  expect([fresh.select(selectStage), fresh.rows()]).toEqual(['ready', ['Morning run']]);
  expect(fresh.select(selectSettings)).toMatchObject({ dayStartHour: 4, timezone: 'UTC' });
  expect(account.records()).toEqual(before);
});

test.each([
  ['a', 'a'],
  ['a', 'b'],
  ['b', 'a'],
  ['b', 'b'],
])(
  'a habit that a moved survives when %s deletes its old milestone and %s syncs first',
  async (deleter, first) => {
    const devices = await twoDevices();
    await devices.a.dispatch(moveHabit);
    await devices[deleter].dispatch(deleteWithContents(milestone));
    await devices.syncBoth(devices[first]);
    expect(devices.onBoth((device) => device.rows())).toEqual([['Morning run'], ['Morning run']]);
  },
);

test('a late rename doesn’t take a habit back into a deleted milestone', async () => {
  const { a, b, syncBoth } = await twoDevices();
  await a.dispatch(moveHabit);
  await a.dispatch(deleteWithContents(milestone));
  await a.sync();
  await b.dispatch(changeAction(habit, { title: 'Jog' }));
  await syncBoth(b);
  expect(b.select(selectAction, habit.id).milestoneId).toBe(next.id);
});

test('a tick that is undone, moved and made again counts once, on the new milestone', async () => {
  const { a, b, syncBoth } = await twoDevices([aTick(habit, milestone, '2027-01-11')]);
  await a.tick(habit);
  await a.dispatch(moveHabit);
  await a.tick(habit);
  await syncBoth();
  expect([b.ring(milestone).percent, b.ring(next).percent]).toEqual([0, 20]);
});

test('Undo brings back an entry whose deletion has synced', async () => {
  const entry = anEntry(milestone, '2027-01-05', { delta: 3 });
  const { a, syncBoth, onBoth } = await twoDevices([entry]);
  const undo = await a.dispatch(deleteRecord(entry));
  await syncBoth();
  await a.dispatch(undoEdit(undo));
  await syncBoth();
  expect(onBoth((device) => device.ring(milestone).percent)).toEqual([30, 30]);
});

test('a deleted vision stays deleted, with all that was added to it since', async () => {
  const { account, a, b, syncBoth } = await twoDevices();
  await a.dispatch(deleteWithContents(vision));
  await a.sync();
  await b.dispatch(rename('Later'));
  const added = aMilestone(vision);
  await b.dispatch(addMilestone(added.id, added));
  await syncBoth(b);
  expect(
    account
      .records()
      .filter(isLiving)
      .map(({ type }) => type),
  ).toEqual(['setting']);
  expect(b.select(selectVision, vision.id)).toBeUndefined();
});

test('a rename wins over one from a clock that was a year ahead', async () => {
  const { account, b, syncBoth, onBoth } = await twoDevices();
  await account.push([
    { ...vision, title: 'From next year', updatedAt: Date.now() + 365 * DAY_MS },
  ]);
  await b.sync();
  await b.dispatch(rename('From now'));
  await syncBoth(b);
  expect(onBoth((device) => device.select(selectVision, vision.id).title)).toEqual([
    'From now',
    'From now',
  ]);
});

test('a clock that is wrong is corrected by the server’s', async () => {
  const { a, b, syncBoth } = await twoDevices();
  a.clockSkew = 3_600_000;
  await a.sync();
  await a.dispatch(rename('Earlier'));
  jest.setSystemTime(Date.now() + 60_000);
  await b.dispatch(rename('Later'));
  await syncBoth();
  expect(a.select(selectVision, vision.id).title).toBe('Later');
});

test('an editor saves only what its user touched', async () => {
  const { a, b, syncBoth } = await twoDevices();
  await b.dispatch(changeMilestone(milestone, { targetValue: 50 }));
  await syncBoth(b);
  await a.dispatch(
    changeMilestone(milestone, { title: 'Renamed', targetValue: milestone.targetValue }),
  );
  expect(a.ring(milestone).milestone).toMatchObject({ title: 'Renamed', targetValue: 50 });
});

test('after the server is restored, devices send their work and photos again', async () => {
  const { account, a, b, syncBoth, onBoth } = await twoDevices();
  const restore = account.backUp();
  await a.tick(habit);
  await a.dispatch(
    pickPhotos(1, (photoPath) =>
      a.dispatch(saveMoment(v4(), null, { title: 'Finish', occurredOn: '2027-01-11', photoPath })),
    ),
  );
  await b.tick(habit, { day: '2027-01-10' });
  await syncBoth();
  restore();
  account.photos.clear();
  await syncBoth();
  expect(account.records()).toEqual(expect.arrayContaining(a.records()));
  expect([account.photos.size, ...onBoth((device) => device.ring(milestone).percent)]).toEqual([
    1, 40, 40,
  ]);
});

test('a photo that was never saved is neither uploaded nor kept', async () => {
  const { account, device } = await startWith(records);
  await device.dispatch(pickPhotos(1, () => {}));
  await device.sync();
  await device.restart();
  expect([account.photos.size, device.photoFiles.size]).toEqual([0, 0]);
});

test('a refused record is set aside, with its reason, and holds nothing up', async () => {
  const { a, b } = await twoDevices();
  await a.dispatch(rename('Refused'));
  a.network = async (send, kind) =>
    kind === 'push' ? { refused: [{ id: vision.id, reason: 'no' }] } : send();
  await a.sync();
  a.network = (send) => send();
  await a.tick(habit);
  await a.sync();
  await b.sync();
  expect(a.select((state) => Object.values(state.sync.refused))).toMatchObject([
    { title: 'Refused', reason: 'no' },
  ]);
  expect([a.queueLength(), b.ring(milestone).percent]).toEqual([1, 20]);
  await a.dispatch(rename('Edited'));
  await a.sync();
  expect(a.queueLength()).toBe(0);
});

test('a queue longer than a request goes in several', async () => {
  const { a, syncBoth } = await twoDevices(Array.from({ length: 19 }, () => aHabit(milestone)));
  await a.dispatch(takeBreak({ first: '2027-01-01', last: '2027-03-01' }));
  expect(a.queueLength()).toBe(1200);
  await syncBoth();
});

test('sync follows an edit by itself, and backs off while it fails', async () => {
  const { a } = await twoDevices();
  await a.tick(habit);
  await jest.advanceTimersByTimeAsync(1_100);
  expect(a.queueLength()).toBe(0);

  a.network = jest.fn().mockRejectedValue({ reason: 'unavailable' });
  await a.tick(habit);
  await jest.advanceTimersByTimeAsync(4 * 60_000);
  expect(a.network.mock.calls.length).toBeGreaterThanOrEqual(6);
  expect(a.network.mock.calls.length).toBeLessThanOrEqual(9);
  a.network = (send) => send();
  await jest.advanceTimersByTimeAsync(5 * 60_000);
  expect(a.queueLength()).toBe(0);
});

test('a habit that moved keeps its break when its old milestone is deleted elsewhere', async () => {
  const { a, b, syncBoth, onBoth } = await twoDevices();
  await a.dispatch(takeBreak({ first: '2027-01-11', last: '2027-01-17' }));
  await syncBoth();
  await a.dispatch(moveHabit);
  await b.dispatch(deleteWithContents(milestone));
  await syncBoth(b);
  expect(onBoth((device) => device.rows())).toEqual([[], []]);
  expect(b.select(selectAction, habit.id).milestoneId).toBe(next.id);
});

test('saving an action that another device has just deleted states it again', async () => {
  const { a, b, syncBoth } = await twoDevices();
  await b.dispatch(deleteRecord(habit));
  await syncBoth(b);
  await a.dispatch(changeAction(habit, { title: 'Jog' }));
  await syncBoth();
  expect(b.rows()).toEqual(['Jog']);
});
