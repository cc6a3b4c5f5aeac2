import { daysFrom, weekdayOf } from '../../core/days';
import { aGoal, aTick, onWeekdays, timesAWeek } from '../../dev/data/records';
import { startWith } from '../../dev/testing/testDevice';
import { selectToday } from './selectors/days';
import { changeAction, deleteAction } from './thunks/actions';
import { benchItem, deleteWithContents, restoreItem } from './thunks/items';
import { takeBreak } from './thunks/ticks';

async function withHistory(habitFields, days, milestoneFields = { targetValue: 1000 }) {
  const goal = aGoal(milestoneFields, habitFields);
  const { device } = await startWith([
    ...goal.records,
    ...days.map((day) => aTick(goal.habit, goal.milestone, day)),
  ]);
  async function insights(window, day) {
    if (day) await device.returnAt(day);
    return device.query('insights', { window, today: device.select(selectToday) });
  }
  return { ...goal, device, insights };
}

test('a week and a month each count their own side of the new year', async () => {
  const { insights } = await withHistory({ repeat: timesAWeek(3), startDate: '2026-12-28' }, [
    '2026-12-28',
    '2026-12-31',
    '2027-01-01',
  ]);
  expect(await insights('week', '2027-01-03')).toMatchObject({
    completed: 3,
    rate: { done: 3, due: 3 },
  });
  expect(await insights('month')).toMatchObject({ completed: 1, rate: { done: 1, due: 1 } });
  expect((await insights('allTime')).bars).toEqual([
    { day: '2026-12-01', count: 2 },
    { day: '2027-01-01', count: 1 },
  ]);
});

test('a fourth tick of three a week counts as done, and not in the rate', async () => {
  const { insights, device, milestone } = await withHistory(
    { repeat: timesAWeek(3) },
    daysFrom('2027-01-11', '2027-01-14'),
  );
  expect(await insights('week', '2027-01-14')).toMatchObject({
    completed: 4,
    rate: { percent: 100 },
  });
  expect(device.ring(milestone).currentValue).toBe(8);
});

test('three a week from a Saturday asks for two that week', async () => {
  const { insights } = await withHistory({ repeat: timesAWeek(3), startDate: '2027-01-09' }, [
    '2027-01-09',
    '2027-01-10',
  ]);
  expect((await insights('week', '2027-01-10')).rate).toEqual({ done: 2, due: 2, percent: 100 });
});

test('a new rule applies from the day that it is saved', async () => {
  const dueDays = daysFrom('2027-02-01', '2027-02-28').filter(
    (day) => day >= '2027-02-15' || [1, 3, 5].includes(weekdayOf(day)),
  );
  const { insights, device, habit } = await withHistory(
    { repeat: onWeekdays(1, 3, 5), startDate: '2027-02-01' },
    dueDays,
  );
  await device.returnAt('2027-02-15');
  await device.dispatch(changeAction(habit, { repeat: timesAWeek(2) }));
  await device.dispatch(changeAction(habit, { repeat: { type: 'daily' } }));
  expect((await insights('month', '2027-02-28')).rate).toEqual({ done: 20, due: 20, percent: 100 });
});

test('days on the bench are not due', async () => {
  const days = [...daysFrom('2027-02-01', '2027-02-07'), ...daysFrom('2027-02-22', '2027-02-28')];
  const { insights, device, milestone } = await withHistory({ startDate: '2027-02-01' }, days);
  await device.returnAt('2027-02-08');
  await device.dispatch(benchItem(milestone));
  await device.returnAt('2027-02-22');
  await device.dispatch(restoreItem(milestone));
  expect((await insights('month', '2027-02-28')).rate).toEqual({ done: 14, due: 14, percent: 100 });
});

test('a break leaves no mark, and a tick outranks its skip', async () => {
  const { insights, device } = await withHistory({}, ['2027-01-01', '2027-01-05']);
  expect((await insights('month')).rate).toEqual({ done: 2, due: 11, percent: 18 });
  await device.dispatch(takeBreak({ first: '2027-01-02', last: '2027-01-11' }));
  expect((await insights('month')).rate).toEqual({ done: 2, due: 2, percent: 100 });
  expect((await insights('week')).rate.percent).toBeNull();
});

test('what is benched leaves Week and Month, and stays in All time', async () => {
  const { insights, device, vision } = await withHistory({}, ['2027-01-11'], { targetValue: 2 });
  expect(await insights('week')).toMatchObject({ completed: 1, milestonesFinished: 1 });
  await device.dispatch(benchItem(vision));
  expect(await insights('week')).toMatchObject({ completed: 0, milestonesFinished: 0 });
  expect(await insights('month')).toMatchObject({ completed: 0, rate: { due: 0 } });
  expect(await insights('allTime')).toMatchObject({ completed: 1, milestonesFinished: 1 });
});

test('ticks outlive their action, but not an undo or their milestone', async () => {
  const { insights, device, habit, milestone } = await withHistory({}, [
    '2027-01-10',
    '2027-01-11',
  ]);
  await device.tick(habit);
  await device.dispatch(deleteAction(habit));
  expect(await insights('month')).toMatchObject({ completed: 1, rate: { due: 0 } });
  await device.dispatch(deleteWithContents(milestone));
  expect((await insights('allTime')).completed).toBe(0);
});
