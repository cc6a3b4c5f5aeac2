import { daysFrom } from '../../core/days';
import { aGoal, aHabit, aTask, aTick, onWeekdays, timesAWeek } from '../../dev/data/records';
import { startWith } from '../../dev/testing/testDevice';
import { selectAgenda, selectBreak, selectToday } from './selectors/days';
import { selectSettings } from './selectors/plan';
import { addAction, changeAction, moveAction } from './thunks/actions';
import { showDay } from './thunks/calendar';
import { undoEdit } from './thunks/edit';
import { benchItem, restoreItem } from './thunks/items';
import { changeSetting } from './thunks/settings';
import { bringBackAction, endBreak, putOffAction, takeBreak } from './thunks/ticks';

const { vision, milestone, habit, records } = aGoal();

const completionDays = (device) =>
  device
    .records()
    .filter(({ type, date }) => type === 'completion' && date)
    .map(({ date }) => date)
    .sort();

describe('days and zones', () => {
  test('a tick keeps its day through a flight west', async () => {
    const { device } = await startWith(records);
    await device.returnAt('2027-01-12T09:00+09:00', 'Asia/Tokyo');
    await device.tick(habit);
    await device.returnAt('2027-01-11T22:00-10:00', 'Pacific/Honolulu');
    expect([completionDays(device), device.ring(milestone).percent, device.rows()]).toEqual([
      ['2027-01-12'],
      20,
      ['Morning run'],
    ]);
    expect(device.select(selectSettings).timezone).toBe('Pacific/Honolulu');
    await device.returnAt('2027-01-12T08:00-10:00');
    expect(device.rows()).toEqual(['Morning run ✓']);
  });

  test('a tap on yesterday’s screen ticks today', async () => {
    const { device } = await startWith(records);
    await device.tick(habit);
    jest.setSystemTime(new Date('2027-01-12T08:00Z'));
    await device.tick(habit);
    expect([completionDays(device), device.ring(milestone).percent]).toEqual([
      ['2027-01-11', '2027-01-12'],
      40,
    ]);
  });

  test('the day turns by itself at the day-start hour', async () => {
    const { device } = await startWith(records);
    await device.dispatch(changeSetting('dayStartHour', 3));
    await device.returnAt('2027-02-01T02:59:50Z');
    await device.tick(habit);
    expect(
      (
        await device.query('insights', { window: 'month', today: device.select(selectToday) })
      ).bars.at(-1),
    ).toEqual({ day: '2027-01-31', count: 1 });
    await jest.advanceTimersByTimeAsync(11_000);
    expect([device.select(selectToday), device.rows()]).toEqual(['2027-02-01', ['Morning run']]);
  });
});

describe('habits', () => {
  test('a filled week is respected across the new year', async () => {
    const weekly = aHabit(milestone, { repeat: timesAWeek(3), startDate: '2026-12-01' });
    const ticks = ['2026-12-28', '2026-12-31', '2027-01-01'].map((day) =>
      aTick(weekly, milestone, day),
    );
    const { device } = await startWith([vision, milestone, weekly, ...ticks]);
    const rowsByDay = [];
    for (const day of daysFrom('2027-01-01', '2027-01-04')) {
      await device.returnAt(day);
      rowsByDay.push(device.rows());
    }
    expect(rowsByDay).toEqual([['Morning run ✓'], [], [], ['Morning run']]);
  });

  test('a habit is not due before its start or off its weekdays', async () => {
    const later = aHabit(milestone, { startDate: '2027-01-12' });
    const { device } = await startWith([
      vision,
      milestone,
      later,
      aHabit(milestone, { repeat: onWeekdays(2) }),
    ]);
    expect(device.rows()).toEqual([]);
    await device.returnAt('2027-01-12');
    expect(device.rows()).toHaveLength(2);
  });

  test('five days away leave one row for each habit', async () => {
    const { device } = await startWith([
      vision,
      milestone,
      ...Array.from({ length: 6 }, () => aHabit(milestone)),
    ]);
    await device.returnAt('2027-01-16');
    expect(device.rows()).toHaveLength(6);
  });

  test('a rest day can finish, until the week has no days to spare', async () => {
    const { device } = await startWith([
      vision,
      milestone,
      aHabit(milestone, { repeat: timesAWeek(3) }),
    ]);
    await device.returnAt('2027-01-14');
    expect(device.select(selectAgenda).allDone).toBe(true);
    await device.returnAt('2027-01-15');
    expect(device.select(selectAgenda).allDone).toBe(false);
  });

  test('undoing a tick takes back what it added, not what the habit adds now', async () => {
    const { device } = await startWith(records);
    await device.tick(habit);
    await device.dispatch(changeAction(habit, { contribution: 5 }));
    expect(device.ring(milestone).percent).toBe(20);
    await device.tick(habit);
    expect(device.ring(milestone).percent).toBe(0);
  });

  test('twenty-one taps at once leave one completion', async () => {
    const { device } = await startWith(records);
    await Promise.all(Array.from({ length: 21 }, () => device.tick(habit)));
    expect([completionDays(device), device.ring(milestone).percent, device.rows()]).toEqual([
      ['2027-01-11'],
      20,
      ['Morning run ✓'],
    ]);
  });
});

describe('other days', () => {
  test('logging yesterday leaves today open', async () => {
    const { device } = await startWith(records);
    await device.tick(habit, { day: '2027-01-10' });
    expect([device.ring(milestone).percent, device.rows()]).toEqual([20, ['Morning run']]);
  });

  test('an earlier day lists only what was done, and a task unticked there is open again', async () => {
    const task = aTask(milestone);
    const { device } = await startWith([...records, task, aTick(task, milestone, '2026-11-03')]);
    await device.dispatch(showDay('2026-11-03'));
    expect(device.rows()).toEqual(['Buy shoes ✓']);
    await device.tick(task, { day: '2026-11-03' });
    await device.dispatch(showDay('2027-01-11'));
    expect(device.rows()).toEqual(['Buy shoes', 'Morning run']);
  });

  test('a later day can’t be ticked', async () => {
    const { device } = await startWith(records);
    await expect(device.tick(habit, { day: '2027-01-12' })).rejects.toMatchObject({
      reason: 'future',
    });
  });
});

describe('putting off', () => {
  test.each([
    ['a habit', aHabit(milestone)],
    ['an undated task', aTask(milestone)],
    ['a dated task', aTask(milestone, { dueDate: '2027-01-05' })],
  ])('%s leaves Today, can be brought back, and returns tomorrow', async (_, action) => {
    const { device } = await startWith([vision, milestone, action]);
    await device.dispatch(putOffAction(action.id));
    expect([device.rows(), device.select(selectAgenda).putOff.length]).toEqual([[], 1]);
    const undo = await device.dispatch(bringBackAction(action.id));
    expect(device.rows()).toEqual([action.title]);
    await device.dispatch(undoEdit(undo));
    expect(device.rows()).toEqual([]);
    await device.returnAt('2027-01-12');
    expect(device.rows()).toEqual([action.title]);
  });

  test('a habit added during a break rests too', async () => {
    const { device } = await startWith(records);
    await device.dispatch(takeBreak({ first: '2027-01-11', last: '2027-01-12' }));
    const added = aHabit(milestone);
    await device.dispatch(addAction(added.id, added));
    expect(device.rows()).toEqual([]);
    await device.returnAt('2027-01-13');
    expect(device.rows()).toHaveLength(2);
  });

  test('a break rests habits but not tasks, and can end early', async () => {
    const { device } = await startWith([...records, aTask(milestone)]);
    await device.dispatch(takeBreak({ first: '2027-01-11', last: '2027-01-24' }));
    await device.returnAt('2027-01-13');
    expect([device.rows(), device.select(selectBreak).last]).toEqual([['Buy shoes'], '2027-01-24']);
    await device.dispatch(endBreak());
    expect([device.rows(), device.select(selectBreak)]).toEqual([
      ['Buy shoes', 'Morning run'],
      null,
    ]);
  });
});

test('restoring a vision brings back just the rows that were there', async () => {
  const other = aHabit(milestone, { title: 'Stretch' });
  const { device } = await startWith([...records, other]);
  await device.dispatch(benchItem(habit));
  await device.dispatch(benchItem(vision));
  expect(device.rows()).toEqual([]);
  await device.dispatch(restoreItem(vision));
  expect(device.rows()).toEqual(['Stretch']);
});

test('an arrangement lasts, even of rows that shared a place', async () => {
  const [first, second, third] = ['A', 'B', 'C'].map((title) => aHabit(milestone, { title }));
  const { device } = await startWith([vision, milestone, first, second, third]);
  await device.dispatch(moveAction(third.id, -1));
  expect((await device.restart()).rows()).toEqual(['A', 'C', 'B']);
});
