import { aGoal, aTask, timesAWeek } from '../../dev/data/records';
import { addDevice, startWith } from '../../dev/testing/testDevice';
import { signOut } from './thunks/account';
import { deleteAction } from './thunks/actions';
import { benchItem } from './thunks/items';
import { changeSetting } from './thunks/settings';
import { putOffAction, toggleAction } from './thunks/ticks';

const { vision, milestone, habit, records } = aGoal({}, { reminderTime: '18:00' });

async function scheduledOn(device) {
  await jest.advanceTimersByTimeAsync(500);
  return device.reminders.scheduled.map(({ at }) => at);
}

const at = (...times) => times.map(Date.parse);

test('the nearest 48 are scheduled, with the action’s and the milestone’s titles', async () => {
  const { device } = await startWith(records);
  expect(await scheduledOn(device)).toHaveLength(48);
  expect(device.reminders.scheduled[0]).toMatchObject({
    at: Date.parse('2027-01-11T18:00Z'),
    title: 'Morning run',
    body: 'Run 10 km',
  });
});

test('a time that the clocks skip moves forward by the gap', async () => {
  const { device } = await startWith(aGoal({}, { reminderTime: '02:30' }).records);
  await device.returnAt('2027-10-02T12:00+10:00', 'Australia/Sydney');
  expect((await scheduledOn(device)).slice(0, 2)).toEqual(
    at('2027-10-03T03:30+11:00', '2027-10-04T02:30+11:00'),
  );
});

test('a time before the day-start hour belongs to the night after its day', async () => {
  const task = aTask(milestone, { dueDate: '2027-01-12', reminderTime: '01:00' });
  const { device } = await startWith([vision, milestone, task]);
  await device.dispatch(changeSetting('dayStartHour', 3));
  expect(await scheduledOn(device)).toEqual(at('2027-01-13T01:00Z'));
});

test('reminders follow the user to a new zone', async () => {
  const { device } = await startWith(aGoal({}, { reminderTime: '08:00' }).records);
  await device.returnAt('2027-01-12T06:00+09:00', 'Asia/Tokyo');
  expect((await scheduledOn(device))[0]).toBe(Date.parse('2027-01-12T08:00+09:00'));
});

test.each([
  ['done', toggleAction(habit.id), at('2027-01-12T18:00Z')],
  ['skipped', putOffAction(habit.id), at('2027-01-12T18:00Z')],
  ['deleted', deleteAction(habit), []],
  ['benched', benchItem(habit), []],
  ['under a benched vision', benchItem(vision), []],
  ['switched off', changeSetting('reminderEnabled', false), []],
  ['signed out', signOut(), []],
])('nothing reminds of what is %s', async (_, change, next) => {
  const { device } = await startWith(records);
  await scheduledOn(device);
  await device.dispatch(change);
  expect((await scheduledOn(device)).slice(0, 1)).toEqual(next);
});

test('a filled week is quiet until Monday', async () => {
  const goal = aGoal({}, { reminderTime: '18:00', repeat: timesAWeek(1) });
  const { device } = await startWith(goal.records);
  await device.tick(goal.habit);
  expect((await scheduledOn(device))[0]).toBe(Date.parse('2027-01-18T18:00Z'));
});

test('a dated task reminds once, however far off', async () => {
  const { device } = await startWith([
    vision,
    milestone,
    aTask(milestone, { dueDate: '2027-12-01', reminderTime: '09:00' }),
  ]);
  expect(await scheduledOn(device)).toEqual(at('2027-12-01T09:00Z'));
});

test('a denied permission turns reminders off on that device alone, until it is given', async () => {
  const { server, device } = await startWith(records);
  const denied = await addDevice(server, { mayNotify: false });
  expect([(await scheduledOn(denied)).length, (await scheduledOn(device)).length]).toEqual([0, 48]);
  denied.mayNotify = true;
  await denied.returnAt('2027-01-11');
  expect(await scheduledOn(denied)).toHaveLength(48);
});
