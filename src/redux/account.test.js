import { daysFrom } from '../../core/days';
import { aGoal, aMoment, anEntry, aTask, aTick } from '../../dev/data/records';
import { settle, startWith } from '../../dev/testing/testDevice';
import { selectStage } from './selectors/stage';
import { deleteAccount, signOut } from './thunks/account';
import { exportData } from './thunks/exportData';
import { deleteWithContents } from './thunks/items';
import { refreshEntitlement } from './thunks/subscription';

const { milestone, habit, records } = aGoal();

describe('the subscription', () => {
  test('lasts three days offline; then the app asks for a connection, not for money', async () => {
    const { device } = await startWith(records);
    device.offline = true;
    await device.returnAt('2027-01-14T11:00Z');
    await device.tick(habit);
    await device.returnAt('2027-01-14T13:00Z');
    await expect(device.tick(habit)).rejects.toMatchObject({ reason: 'locked' });
    expect(device.prompts).toEqual([{ kind: 'connection' }]);
    device.offline = false;
    await device.tick(habit);
    expect(device.ring(milestone).percent).toBe(0);
  });

  test('a 403 opens the Paywall once, and keeps the queue until the entitlement changes', async () => {
    const { account, device } = await startWith(records);
    await device.sync();
    await device.tick(habit);
    account.entitlement = { status: 'expired' };
    await device.sync();
    await device.sync();
    expect([device.prompts, device.queueLength()]).toEqual([[{ kind: 'subscription' }], 1]);
    account.entitlement = { status: 'active' };
    await device.returnAt('2027-01-12');
    expect(device.queueLength()).toBe(0);
  });
});

describe('signing out', () => {
  test('keeps unsent edits from the next user, and sends them when the first returns', async () => {
    const { account, device } = await startWith(records);
    await device.tick(habit);
    await device.dispatch(signOut());
    await device.signIn('second');
    await device.sync();
    expect([device.rows(), account.records()]).toEqual([[], records]);
    await device.dispatch(signOut());
    await device.signIn('first');
    expect(account.records()).toContainEqual(expect.objectContaining({ type: 'completion' }));
  });

  test('a 401 leads to sign-in and keeps unsent edits', async () => {
    const { device } = await startWith(records);
    await device.tick(habit);
    device.isSessionOver = true;
    await device.sync();
    await settle();
    expect(device.select(selectStage)).toBe('signedOut');
    await device.signIn();
    expect([device.rows(), device.queueLength()]).toEqual([['Morning run ✓'], 0]);
  });
});

test('a signed-in user starts offline, and registers the installation only once', async () => {
  const { device } = await startWith(records);
  device.offline = true;
  const restarted = await device.restart();
  expect([restarted.select(selectStage), restarted.rows()]).toEqual(['ready', ['Morning run']]);
  restarted.offline = false;
  await restarted.sync();
  expect([device.push.registered.length, restarted.push.registered.length]).toEqual([1, 0]);
});

test('a database from a newer Furlong is left alone', async () => {
  const { device } = await startWith(records);
  [...device.disk.values()][0].pragma('user_version = 99');
  const restarted = await device.restart();
  expect(restarted.select((state) => state.device.openError)).toMatch('newer Furlong');
  expect(restarted.records()).toEqual(expect.arrayContaining(records));
});

test('a failed deletion leaves the account whole, and one that works leaves nothing', async () => {
  const { device } = await startWith(records);
  device.photoFiles.add('a photo');
  device.offline = true;
  await expect(device.dispatch(deleteAccount())).rejects.toMatchObject({ reason: 'offline' });
  expect(device.rows()).toEqual(['Morning run']);
  device.offline = false;
  await device.dispatch(deleteAccount());
  expect([device.select(selectStage), device.disk.size, device.photoFiles.size]).toEqual([
    'signedOut',
    0,
    0,
  ]);
});

describe('the export', () => {
  async function exportOf(device) {
    await device.dispatch(exportData());
    return JSON.parse(device.shared);
  }

  test('works offline, with unsent edits and what is derived, and without what was deleted', async () => {
    const gone = aGoal();
    const task = aTask(milestone);
    const kept = [
      task,
      aTick(task, milestone, '2027-01-02'),
      anEntry(milestone, '2027-01-03', { reading: 8 }),
    ];
    const { device } = await startWith([
      ...records,
      ...kept,
      ...gone.records,
      aMoment({ visionId: gone.vision.id }),
    ]);
    device.offline = true;
    await device.tick(habit);
    await device.dispatch(deleteWithContents(gone.vision));

    expect(await exportOf(device)).toMatchObject({
      version: 1,
      user: { displayName: 'first', timezone: 'UTC', reminderEnabled: true },
      visions: [{ title: 'Feel strong', state: 'active' }],
      milestones: [
        {
          currentValue: 10,
          state: 'achieved',
          achievedAt: expect.stringMatching(/^2027-01-11T12/),
        },
      ],
      progressEntries: [
        { delta: 1, source: 'action' },
        { delta: 7, reading: 8, source: 'manual' },
        { delta: 2 },
      ],
      actions: [{ state: 'active' }, { state: 'done' }],
      completions: [{ date: '2027-01-02' }, { date: '2027-01-11' }],
      moments: [{ title: 'A good day', visionId: null }],
    });
  });

  test('orders a day’s entries together, even across pages', async () => {
    const { account, device } = await startWith(records);
    const days = daysFrom('2024-01-01', '2025-12-31');
    for (const fields of [
      { reading: 5 },
      { delta: 1, backdated: true },
      { delta: 1, backdated: true },
    ]) {
      await account.push(days.map((day) => anEntry(milestone, day, fields)));
    }
    await device.sync();
    const { progressEntries } = await exportOf(device);
    expect(progressEntries.map(({ reading }) => reading)).toEqual(
      days.flatMap(() => [null, null, 5]),
    );
  });
});

test('a deletion whose reply was lost is finished at the next sign-in', async () => {
  const { account, device } = await startWith(records);
  const [oldDatabase] = device.disk.keys();
  device.offline = true;
  await expect(device.dispatch(deleteAccount())).rejects.toBeDefined();
  account.user = { ...account.user, id: aMoment().id };
  await device.dispatch(signOut());
  await device.signIn();
  expect(device.disk.has(oldDatabase)).toBe(false);
});

test('a 403 that arrives after a renewal pauses nothing', async () => {
  const { account, device } = await startWith(records);
  await device.tick(habit);
  account.entitlement = { status: 'expired' };
  device.network = (send) =>
    send().catch(async (refusal) => {
      account.entitlement = { status: 'active', plan: 'yearly' };
      await device.dispatch(refreshEntitlement());
      throw refusal;
    });
  await device.sync();
  expect([device.prompts, device.queueLength()]).toEqual([[], 0]);
});
