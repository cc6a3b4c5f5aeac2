import fc from 'fast-check';
import { v4 } from 'uuid';
import { addDays, daysFrom } from '../../core/days';
import { nextMilestoneAfter } from '../../core/milestones';
import { dailyStandings, movesProgress, standingOf } from '../../core/progress';
import { aGoal, aMilestone, anEntry, aTask, aTick } from '../../dev/data/records';
import { addDevice, startWith } from '../../dev/testing/testDevice';
import { queries } from './queries';
import { selectCompletion } from './selectors/days';
import { selectAction, selectActionsOf, selectVisionProgress } from './selectors/plan';
import { addAction, changeAction, copyTaskMonthly, deleteAction } from './thunks/actions';
import { undoEdit } from './thunks/edit';
import { benchItem, deleteRecord, deleteWithContents } from './thunks/items';
import { addMilestone, changeMilestone, logProgress } from './thunks/milestones';
import { addToScrapbook } from './thunks/moments';
import { addToAmount } from './thunks/ticks';

test('a weigh-in records a reading, and undoing it takes the reading away', async () => {
  const { milestone, habit, records } = aGoal(
    { startValue: 92, targetValue: 80, progressMode: 'manual' },
    { asksAmount: true },
  );
  const plain = aTask(milestone);
  const { device } = await startWith([...records, plain]);
  await device.tick(habit, { amount: 89 });
  await device.tick(plain);
  expect(device.ring(milestone).percent).toBe(25);
  await device.tick(habit);
  expect(device.ring(milestone).percent).toBe(0);
});

test('a day’s later reading stands, though the clock went back in between', async () => {
  const { milestone, records } = aGoal();
  const { device } = await startWith(records);
  for (const amount of [3, 5]) {
    await device.dispatch(
      logProgress({
        id: v4(),
        milestoneId: milestone.id,
        values: { how: 'reading', amount, date: '2027-01-11' },
      }),
    );
    device.clockSkew -= 3_600_000;
  }
  expect(device.ring(milestone).currentValue).toBe(5);
});

test('a debt is paid down by a task, copied monthly to the deadline once', async () => {
  const { vision, milestone } = aGoal({ startValue: 5000, targetValue: 0, deadline: '2027-04-30' });
  const payment = aTask(milestone, { contribution: 250, dueDate: '2027-01-31' });
  const { device } = await startWith([vision, milestone, payment]);
  await device.tick(payment);
  expect(device.ring(milestone)).toMatchObject({ currentValue: 4750, percent: 5 });
  await device.dispatch(copyTaskMonthly(payment));
  await device.dispatch(copyTaskMonthly(payment));
  expect(device.select(selectActionsOf, milestone.id).map(({ dueDate }) => dueDate)).toEqual([
    '2027-01-31',
    '2027-02-28',
    '2027-03-31',
    '2027-04-30',
  ]);
});

test('adding more raises the day’s one completion', async () => {
  const { milestone, habit, records } = aGoal();
  const { device } = await startWith(records);
  await device.tick(habit);
  await device.dispatch(addToAmount(device.select(selectCompletion, habit), 0.1));
  expect(device.ring(milestone)).toMatchObject({ currentValue: 2.1, standing: { entryCount: 1 } });
});

test('a target that its tasks add up to is offered to move with them', async () => {
  const { vision, milestone } = aGoal({ targetValue: 2 });
  const [first, second, { id, type, createdAt, updatedAt, ...third }] = [1, 2, 3].map(() =>
    aTask(milestone),
  );
  const { device } = await startWith([vision, milestone, first, second]);
  await device.dispatch(undoEdit(await device.dispatch(addAction(id, third))));
  await device.dispatch(deleteAction(first));
  await device.dispatch(deleteAction(second));
  expect(device.prompts.map(({ targetValue }) => targetValue)).toEqual([3, 1]);
});

test('moving or deleting an action changes no earned progress, and a done task stays put', async () => {
  const { vision, milestone, habit, records } = aGoal();
  const [other, task] = [aMilestone(vision), aTask(milestone)];
  const { device } = await startWith([
    ...records,
    other,
    task,
    aTick(habit, milestone, '2027-01-10'),
    aTick(task, milestone, '2027-01-02'),
  ]);
  await device.dispatch(changeAction(habit, { milestoneId: other.id }));
  await expect(
    device.dispatch(changeAction(task, { milestoneId: other.id })),
  ).rejects.toMatchObject({ reason: 'doneTaskStays' });
  await device.dispatch(undoEdit(await device.dispatch(deleteAction(task))));
  expect(device.rows()).toEqual(['Morning run']);
  await device.dispatch(deleteAction(task));
  expect([device.ring(milestone).currentValue, device.ring(other).currentValue]).toEqual([3, 0]);

  await device.dispatch(deleteWithContents(milestone));
  expect(device.select(selectAction, habit.id).startDate).toBe('2027-01-11');
});

test('a benched milestone is left out of its vision’s ring', async () => {
  const { vision, milestone, records } = aGoal();
  const other = aMilestone(vision);
  const { device } = await startWith([
    ...records,
    other,
    anEntry(milestone, '2027-01-02', { delta: 8 }),
  ]);
  expect(device.select(selectVisionProgress, vision.id)).toEqual({
    milestoneCount: 2,
    percent: 40,
  });
  await device.dispatch(benchItem(other));
  expect(device.select(selectVisionProgress, vision.id)).toEqual({
    milestoneCount: 1,
    percent: 80,
  });
});

describe('achieving', () => {
  test('is celebrated where it was done, never after a sync, and makes one moment', async () => {
    const { milestone, habit, records } = aGoal({ targetValue: 2 });
    const { server, device } = await startWith(records);
    const other = await addDevice(server);
    await device.tick(habit);
    await Promise.all([1, 2].map(() => device.dispatch(addToScrapbook(milestone.id))));
    await device.sync();
    await other.sync();
    expect([device.prompts, other.prompts]).toEqual([
      [{ kind: 'achieved', milestoneId: milestone.id }],
      [],
    ]);
    expect(other.ring(milestone).achieved).toBe(true);
    expect(other.records().filter(({ type }) => type === 'moment')).toHaveLength(1);
  });

  test('the next milestone starts from the last reading and takes the habits', async () => {
    const { milestone, habit, records } = aGoal(
      { startValue: 92, targetValue: 88, progressMode: 'manual' },
      { asksAmount: true },
    );
    const { device } = await startWith(records);
    await device.tick(habit, { amount: 87.5 });
    const next = {
      id: v4(),
      title: 'Next',
      ...nextMilestoneAfter(milestone, device.ring(milestone).standing, '2027-01-11'),
    };
    await device.dispatch(addMilestone(next.id, { ...next, targetValue: 83.5 }, milestone.id));
    expect(device.ring(next).milestone).toMatchObject({ startValue: 87.5, targetValue: 83.5 });
    expect(device.select(selectAction, habit.id).milestoneId).toBe(next.id);
  });
});

test('the log pages through every entry once, newest first', async () => {
  const { milestone, records } = aGoal();
  const entries = daysFrom('2026-12-01', '2026-12-20').flatMap((day) =>
    [1, 2, 3].map((delta) => anEntry(milestone, day, { delta })),
  );
  const { device } = await startWith([...records, ...entries]);
  let log = await device.dispatch(queries.endpoints.log.initiate(milestone.id));
  while (log.hasNextPage)
    log = await device.dispatch(
      queries.endpoints.log.initiate(milestone.id, { direction: 'forward' }),
    );
  expect(log.data.pages.flat().map(({ entry }) => entry)).toEqual(entries.reverse());
});

test('stored standings equal core’s after any sequence of ticks, undos, entries and edits', async () => {
  const day = fc.nat(6).map((back) => addDays('2027-01-11', -back));
  const amount = fc.integer({ min: 1, max: 9000 }).map((thousandths) => thousandths / 1000);
  const step = fc.record({
    kind: fc.constantFrom(
      'tick',
      'add',
      'subtract',
      'reading',
      'remove',
      'redate',
      'undo',
      'startValue',
      'targetValue',
    ),
    day,
    amount,
  });

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 25 }), async (steps) => {
      const { milestone, habit, records } = aGoal();
      const { device } = await startWith(records);
      const entries = () => device.records().filter(movesProgress);
      let undo = [];

      for (const { kind, day: date, amount: value } of steps) {
        const original = entries().find(({ type }) => type === 'entry');
        const log = (how, entry) =>
          logProgress({
            original: entry,
            id: v4(),
            milestoneId: milestone.id,
            values: { how, amount: value, date },
          });
        const edits = {
          undo: undoEdit(undo),
          remove: original && deleteRecord(original),
          redate: log('add', original),
          startValue: changeMilestone(milestone, { startValue: -value }),
          targetValue: changeMilestone(milestone, { targetValue: value }),
        };
        undo = await (kind === 'tick'
          ? device.tick(habit, { day: date })
          : device.dispatch(edits[kind] ?? log(kind)));
        expect(device.ring(milestone).standing).toEqual(
          standingOf(device.ring(milestone).milestone, entries()),
        );
      }

      const { samples } = await device.query('milestoneHistory', milestone.id);
      const byDay = new Map(samples.map((standing) => [standing.day, standing]));
      expect([...byDay.values()]).toEqual(
        dailyStandings(device.ring(milestone).milestone, entries()),
      );
    }),
    { seed: 5, numRuns: 30 },
  );
});
