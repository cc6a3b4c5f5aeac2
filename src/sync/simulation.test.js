import fc from 'fast-check';
import { NIL, v5 } from 'uuid';
import { patch, put } from '../../core/changes';
import { addDays } from '../../core/days';
import { completionId } from '../../core/ids';
import { movesProgress, standingOf } from '../../core/progress';
import { isLiving, parentIdOf } from '../../core/records';
import { compareText } from '../../core/text';
import { aHabit, aMilestone, anEntry, aVision } from '../../dev/data/records';
import { addDevice, startWith } from '../../dev/testing/testDevice';
import { selectCompletion } from '../redux/selectors/days';
import { selectActionList, selectMilestoneList, selectVisionList } from '../redux/selectors/plan';
import { changeAction, deleteAction } from '../redux/thunks/actions';
import { edit } from '../redux/thunks/edit';
import { deleteWithContents } from '../redux/thunks/items';
import { putOffAction } from '../redux/thunks/ticks';

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEEDS = Number(process.env.SIMULATION_SEEDS ?? 8);
const STEPS = 200;

function diceFor(seed) {
  const rolls = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 20 * STEPS });
  const below = (limit) => rolls.pop() % limit;
  return {
    below,
    pick: (items) => items[below(items.length)],
    id: () => v5(String(rolls.pop()), NIL),
  };
}

/** Loses requests and replies, and keeps some requests to deliver late, again or for the first time. */
const badNetwork = (dice, late) => async (send, kind) => {
  const fate = dice.pick(['lost', 'replyLost', 'late', 'repeated', ...Array(12).fill('fine')]);
  if (kind === 'push' && (fate === 'late' || fate === 'repeated')) late.push(send);
  const reply = fate === 'lost' || fate === 'late' ? null : await send();
  if (!reply || fate === 'replyLost') throw { reason: 'timeout' };
  return reply;
};

/** What a user might do on a device, noted in the ledger. Ticks and syncs are the most common. */
function choicesOn(device, dice, ledger) {
  const [vision, milestone, habit] = [selectVisionList, selectMilestoneList, selectActionList].map(
    (list) => dice.pick(device.select(list)),
  );
  const save = (change) => device.dispatch(edit(() => [change]));
  const deleteItem = (item) =>
    device.dispatch(deleteWithContents(item)).then(() => ledger.deleted.add(item.id));

  async function tick() {
    const day = addDays('2027-01-11', -dice.below(7));
    const id = completionId(habit, day);
    if (device.select(selectCompletion, habit, day)) ledger.deleted.add(id);
    else
      ledger.ticks.push([id, habit.milestoneId, device.ring({ id: habit.milestoneId }).vision.id]);
    await device.tick(habit, { day });
  }

  return [
    [1, () => save(put(aVision({ id: dice.id() })))],
    [vision && 3, () => save(put(aMilestone(vision, { id: dice.id() })))],
    [
      vision && 2,
      () =>
        save(patch(dice.pick([vision, milestone ?? vision]), { title: `Name ${dice.below(99)}` })),
    ],
    [vision && dice.below(8) === 0, () => deleteItem(vision)],
    [milestone && dice.below(2), () => deleteItem(milestone)],
    [milestone && 4, () => save(put(aHabit(milestone, { id: dice.id() })))],
    [
      milestone && 1,
      () => save(put(anEntry(milestone, '2027-01-08', { id: dice.id(), reading: dice.below(9) }))),
    ],
    [habit && 14, tick],
    [habit && 3, () => device.dispatch(changeAction(habit, { milestoneId: milestone.id }))],
    [habit && 2, () => device.dispatch(changeAction(habit, { contribution: 1 + dice.below(5) }))],
    [habit && 1, () => device.dispatch(putOffAction(habit.id))],
    [habit && 1, () => device.dispatch(deleteAction(habit))],
    [12, device.sync],
  ];
}

async function simulate(seed) {
  const dice = diceFor(seed);
  const { server, account, device: first } = await startWith([], { pageSize: 15 });
  const devices = [first, await addDevice(server), await addDevice(server)];
  const ledger = { ticks: [], deleted: new Set() };
  const late = [];
  let restore = account.backUp();
  for (const device of devices) device.network = badNetwork(dice, late);

  for (let step = 0; step < STEPS; step += 1) {
    // The app's own timers are dropped, so that the dice alone decide when a device syncs.
    const now = Date.now() + dice.pick([0, 1, 5_000]);
    jest.clearAllTimers();
    jest.setSystemTime(now);

    const index = dice.below(devices.length);
    const choices = [
      ...choicesOn(devices[index], dice, ledger),
      [2, () => late.splice(dice.below(late.length || 1), 1)[0]?.()],
      [1, () => (devices[index].clockSkew = (dice.below(9) - 4) * 3_600_000)],
      [1, async () => (devices[index] = await devices[index].restart())],
      [1, () => (dice.below(2) ? (restore = account.backUp()) : restore())],
    ];
    const chosen = dice.pick(
      choices.flatMap(([weight, act]) => Array(Number(weight ?? 0)).fill(act)),
    );
    // Half a pull can have deleted what the screen still shows.
    await Promise.resolve(chosen()).catch((error) =>
      expect(error).toMatchObject({ reason: 'gone' }),
    );
  }

  for (const device of [...devices, ...devices]) {
    device.network = (send) => send();
    await device.sync();
  }
  return { devices, ledger, onServer: account.records().sort((a, b) => compareText(a.id, b.id)) };
}

test.each(Array.from({ length: SEEDS }, (_, index) => FIRST_SEED + index))(
  'three devices end equal and lose no tick: seed %d',
  async (seed) => {
    const { devices, ledger, onServer } = await simulate(seed);
    const living = onServer.filter(isLiving);
    const livingIds = new Set(living.map(({ id }) => id));
    const wasDeleted = (id) => ledger.deleted.has(id);

    const doomed = new Set(ledger.ticks.filter((ids) => ids.some(wasDeleted)).map(([id]) => id));
    const lostTicks = ledger.ticks.filter(([id]) => !doomed.has(id) && !livingIds.has(id));
    const orphans = living.filter(
      (record) => parentIdOf(record) && !livingIds.has(parentIdOf(record)),
    );
    const revived = living.filter(({ type, id }) => type !== 'completion' && wasDeleted(id));
    expect({ lostTicks, orphans, revived }).toEqual({ lostTicks: [], orphans: [], revived: [] });

    for (const device of devices) {
      expect(device.queueLength()).toBe(0);
      expect(device.records()).toEqual(onServer);
      for (const milestone of living.filter(({ type }) => type === 'milestone')) {
        const entries = living.filter(
          (record) => record.milestoneId === milestone.id && movesProgress(record),
        );
        expect(device.ring(milestone).standing).toEqual(standingOf(milestone, entries));
      }
    }
  },
);
