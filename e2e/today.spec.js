import { aGoal, aHabit, aTask } from '../dev/data/records.js';
import { expect, expectRing, test } from './fixtures.js';

const { vision, milestone, habit, records } = aGoal({ title: 'Run 100 km', targetValue: 100 });
const stretch = aHabit(milestone, { title: 'Stretch', contribution: 0 });

test('a new user gets to a first tick from Today, with the title kept on the way', async ({
  start,
}) => {
  const app = await start();
  await app.tap('Add an action');
  await app.fill({ Title: 'Walk' });
  await app.tap('Save');
  await expect(app.heading('New milestone')).toBeVisible();
  await app.fill({ Title: 'Four walks', Target: '4', Vision: 'Get outside' });
  await app.tap('Save');
  await expect(app.button('Milestone: Four walks')).toBeVisible();
  await app.button('Save').evaluate((save) => [save.click(), save.click()]);
  await app.row('Walk').click();
  await expect(app.row('Walk')).toBeChecked();
  await app.page.reload();
  await expectRing(app, 'Four walks', 25);
  expect(await app.rowTitles()).toEqual(['Walk']);
});

test('an errand takes a title, one tap to add nothing, and Enter', async ({ start }) => {
  const app = await start(records);
  await app.tap('Add action');
  await app.choice('Adds nothing').click();
  await app.fill({ Title: 'Buy milk' });
  await app.field('Title').press('Enter');
  await app.row('Buy milk').press('Space');
  await expect(app.page.getByRole('status')).toContainText('Done: Buy milk');
  await expectRing(app, milestone.title, 0);
});

test('a tick is announced with its effect, and sinks only after a pause', async ({ start }) => {
  const app = await start([...records, stretch]);
  await app.row(habit.title).click();
  await expect(app.page.getByRole('status')).toContainText('Run 100 km: 2 of 100 km');
  expect(await app.rowTitles()).toEqual([habit.title, 'Stretch']);
  await app.tap('Undo');
  await expectRing(app, milestone.title, 0);
  await app.row(habit.title).click();
  await expect.poll(app.rowTitles).toEqual(['Stretch', habit.title]);
});

test('twenty-one quick taps leave the row, the ring and the server agreeing', async ({
  start,
  user,
}) => {
  const app = await start(records);
  await app.row(habit.title).evaluate((row) => Array.from({ length: 21 }, () => row.click()));
  await expect.poll(() => user.living('completion')).toHaveLength(1);
  await expect(app.row(habit.title)).toBeChecked();
  await expectRing(app, milestone.title, 2);
});

test('an amount is typed over the suggestion, added to, changed and removed', async ({ start }) => {
  const app = await start([vision, milestone, { ...habit, asksAmount: true }]);
  async function type(amount, percent) {
    await expect.poll(() => app.page.evaluate(() => String(getSelection()))).toMatch(/^[\d.]+$/);
    await app.page.keyboard.type(`${amount}\n`);
    await expectRing(app, milestone.title, percent);
  }
  await app.row(habit.title).click();
  await type('7,5', 8);
  await expect(app.row(habit.title)).toBeFocused();
  await app.fromMenuOf(habit.title, 'Add more');
  await type('2.5', 10);
  await app.fromMenuOf(habit.title, 'Change amount');
  await type('4', 4);
  await app.fromMenuOf(habit.title, 'Mark as not done');
  await expectRing(app, milestone.title, 0);
});

test('what is put off can be brought back, and a task can be given a day', async ({ start }) => {
  const app = await start([...records, aTask(milestone)]);
  await app.fromMenuOf(habit.title, 'Not today');
  await app.fromMenuOf('Buy shoes', 'Pick a day');
  await app.pick('2027-01-13');
  await expect.poll(app.rowTitles).toEqual([]);
  await app.tap('Not today (1)');
  await app.tap(`Bring back ${habit.title}`);
  await expect.poll(app.rowTitles).toEqual([habit.title]);
  await app.choice('Wednesday 13').click();
  await expect(app.row('Buy shoes')).toBeDisabled();
});

test('an earlier day can be logged, and one tap returns to today', async ({ start }) => {
  const app = await start(records);
  await app.tap('Previous week');
  await app.tap('Log something');
  await app.row(habit.title).click();
  await app.tap('Back');
  await expect(app.row(habit.title)).toBeChecked();
  await app.tap('Back to today');
  await expect(app.row(habit.title)).not.toBeChecked();
  await expectRing(app, milestone.title, 2);
});

test('undated tasks past the first five fold away', async ({ start }) => {
  const app = await start([
    vision,
    milestone,
    ...[...'ABCDEFG'].map((title) => aTask(milestone, { title })),
  ]);
  await expect.poll(app.rowTitles).toEqual([...'ABCDE']);
  await app.tap('2 more tasks');
  await expect.poll(app.rowTitles).toEqual([...'ABCDEFG']);
});

test('an arrangement lasts, and a break rests the habits', async ({ start }) => {
  const app = await start([...records, stretch]);
  await app.fromScreenMenu('Arrange');
  await app.tap('Move Stretch up');
  await expect(app.button('Move Stretch up')).toBeDisabled();
  await app.page.reload();
  await app.fromScreenMenu('Take a break');
  await app.tap('Save');
  await expect(app.text('On a break until 17 Jan')).toBeVisible();
  expect(await app.rowTitles()).toEqual([]);
  await app.tap('End break');
  await expect.poll(app.rowTitles).toEqual(['Stretch', habit.title]);
});

test('the day turns over by itself, at the hour set in Settings', async ({ start }) => {
  const app = await start(records);
  await app.row(habit.title).click();
  await app.tap('Settings');
  await app.item('Day starts at').click();
  await app.choice('3:00').click();
  await app.tap('Back');
  await app.setClock('2027-01-12T02:59:55Z');
  await expect(app.row(habit.title)).toBeChecked();
  await expect(app.text('Tuesday 12 January')).toBeVisible();
  await expect(app.row(habit.title)).not.toBeChecked();
});

test('a write that fails says so, and changes nothing', async ({ start }) => {
  const app = await start(records);
  await app.flip({ diskFull: true });
  await app.row(habit.title).click();
  await expect(app.text('That couldn’t be saved')).toBeVisible();
  await expect(app.row(habit.title)).not.toBeChecked();
});
