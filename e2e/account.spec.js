import { readFile } from 'node:fs/promises';
import { DAY_MS } from '../core/days.js';
import { aGoal } from '../dev/data/records.js';
import { sampleAccount } from '../dev/data/sampleAccount.js';
import { expect, expectRing, MONDAY, test } from './fixtures.js';

const { milestone, habit, records } = aGoal();

test('Welcome says when the server can’t be reached, and stays put', async ({ newPhone }) => {
  const app = await newPhone();
  await app.flip({ offline: true });
  await app.signIn();
  await expect(app.page.getByRole('alert')).toContainText('Furlong can’t be reached');
});

test('a purchase can fail, wait, or go through offline and be posted later', async ({
  newPhone,
}) => {
  const app = await newPhone();
  await app.signIn();
  for (const [purchaseOutcome, message] of [
    ['failed', 'didn’t go through'],
    ['pending', 'still approving'],
  ]) {
    await app.flip({ purchaseOutcome });
    await app.tap('Start free trial');
    await expect(app.text(message)).toBeVisible();
  }
  await app.flip({ purchaseOutcome: 'purchased', offline: true });
  await app.tap('Start free trial');
  await expect(app.heading('Your purchase went through')).toBeVisible();
  await app.flip({ offline: false });
  await expect(app.heading('Nothing planned today')).toBeVisible();
});

test('after cancelling, editing works until the period ends, and then meets the Paywall', async ({
  newPhone,
  user,
}) => {
  const app = await newPhone();
  await app.signIn();
  await app.tap('Start free trial');
  await app.tap('Settings');
  await user.pushAll(aGoal({}, { startDate: '2020-01-01' }).records);
  await app.item('Cancel subscription').click();
  await expect(app.text('Cancelled · works until')).toBeVisible();
  await app.tap('Back');

  await app.flip({ clockOffset: 6 * DAY_MS });
  await app.row(habit.title).click();
  await expectRing(app, milestone.title, 20);
  await expect.poll(() => user.living('completion')).toHaveLength(1);
  await app.flip({ clockOffset: 8 * DAY_MS });
  await app.row(habit.title).click();
  await app.tap('Subscribe');
  await app.row(habit.title).click();
  await expectRing(app, milestone.title, 40);
});

test('after three days offline, editing asks for a connection until there is one', async ({
  start,
}) => {
  const app = await start(records);
  await app.flip({ offline: true });
  await app.page.reload();
  await app.setClock('2027-01-15');
  await app.tap('Add action');
  await expect(app.heading('Connect to keep editing')).toBeVisible();
  await app.flip({ offline: false });
  await app.tap('Add action');
  await expect(app.heading('New action')).toBeVisible();
});

test('a 403 opens the Paywall and keeps the edit, which signing out warns of', async ({
  start,
  user,
}) => {
  const app = await start(records);
  await expect.poll(() => user.living('setting')).toHaveLength(1);
  await app.flip({ offline: true });
  await app.row(habit.title).click();
  await user.subscribe('expired:monthly');
  await app.flip({ offline: false });
  await app.tap('Close');
  await expect(app.row(habit.title)).toBeChecked();
  await app.tap('Settings');
  await expect(app.text(/changes? waiting/)).toBeVisible();
  await app.item('Sign out').click();
  await expect(app.heading('Sign out now?')).toBeVisible();
  await app.tap('Sign out');
  await expect(app.button('Sign in with Google')).toBeVisible();
});

test('the device’s export, made offline, is the server’s', async ({ start, user }) => {
  const app = await start(sampleAccount(MONDAY));
  await expect.poll(() => user.living('setting')).toHaveLength(1);
  await app.flip({ offline: true });
  await app.tap('Settings');
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.item('Export as JSON').click(),
  ]);
  const comparable = ({ exportedAt, ...parts }) =>
    Object.entries(parts).map(([name, part]) => [name, Array.isArray(part) ? new Set(part) : part]);
  expect(comparable(JSON.parse(await readFile(await download.path())))).toEqual(
    comparable((await user.request('GET', '/export')).body),
  );
});

test('two phones, one offline for a while, end with the same rings, and an open editor is left alone', async ({
  start,
  user,
}) => {
  const phone = await start(records);
  const tablet = await start();
  await phone.flip({ offline: true });
  for (const app of [phone, tablet]) {
    await app.row(habit.title).click();
    await app.openMilestone(milestone.title);
    await app.tap('Edit milestone');
  }
  await phone.fill({ Title: 'Run further' });
  await tablet.fill({ Target: '20' });
  await tablet.tap('Save');
  await expect.poll(() => user.living('milestone')).toMatchObject([{ targetValue: 20 }]);
  await Promise.all([phone.page.waitForResponse(/sync/), phone.flip({ offline: false })]);
  await phone.tap('Save');
  await expect.poll(() => user.living('milestone')).toMatchObject([{ title: 'Run further' }]);
  await tablet.flip({});
  for (const app of [phone, tablet]) await expectRing(app, 'Run further', 10);
});

test('a reminder is scheduled and opens Today; a denied permission shows the hint', async ({
  start,
}) => {
  const app = await start(records);
  await app.fromMenuOf(habit.title, 'Edit');
  await app.item('Reminder time').click();
  await app.pick('18:30');
  await app.tap('Save');
  await expect
    .poll(() => app.page.evaluate(() => window.furlong.reminders.scheduled[0]?.at))
    .toBe(Date.parse(`${MONDAY}T18:30Z`));
  await app.flip({ notificationsDenied: true });
  await app.tap('Settings');
  await expect(app.page.getByRole('switch', { name: 'Notifications are off' })).not.toBeChecked();
  await app.page.evaluate(() => window.furlong.reminders.press());
  await expect(app.row(habit.title)).toBeVisible();
});
