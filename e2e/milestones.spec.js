import { aGoal, aMilestone, anEntry, aTask } from '../dev/data/records.js';
import { expect, expectRing, test } from './fixtures.js';

const { vision, milestone, habit, records } = aGoal();

async function openThroughVision(app, title) {
  await app.tab('Visions').click();
  await app.item(vision.title).click();
  await app.item(title).click();
}

test('a debt is planned in monthly payments', async ({ start }) => {
  const app = await start([vision]);
  await openThroughVision(app, 'Add milestone');
  await app.fill({ Title: 'Pay off the card', Start: '5,000', Target: '1,2,3', Unit: '€' });
  await app.choice('Year’s end').click();
  await app.tap('Save');
  await expect(app.text('Check the commas')).toBeVisible();
  await expect(app.text('Read as 5000')).toBeVisible();
  await app.fill({ Target: '0' });
  await expect(app.text('Down from 5,000 € to 0 € by 31 Dec: about 430 € a month.')).toBeVisible();
  await app.tap('Save');

  await app.tap('Add action');
  await app.fill({ Title: 'Payment', Contribution: '420' });
  await app.choice('Today').click();
  await app.tap('Save');
  await app.fromMenuOf('Payment', 'Copy monthly to the deadline');
  await expect(app.text('11 tasks added')).toBeVisible();
  await expect(app.text('Your plan gets you there by 11 Dec.')).toBeVisible();
});

test('a plan that falls short says what would close the gap', async ({ start }) => {
  const app = await start([vision, { ...milestone, deadline: '2027-01-12' }, habit]);
  await app.openMilestone(milestone.title);
  await expect(app.text('1 day left')).toBeVisible();
  await expect(
    app.text('Another 6 km would close the gap, and so would carrying on until 15 Jan.'),
  ).toBeVisible();
  await app.tap('Move the date');
  await app.tap('Done');
  await expect(app.text('Your plan gets you there by 15 Jan.')).toBeVisible();
});

test('readings are logged, corrected, deleted and brought back', async ({ start }) => {
  const weight = aMilestone(vision, {
    title: 'Get to 80',
    unit: 'kg',
    startValue: 92,
    targetValue: 80,
    progressMode: 'manual',
  });
  const app = await start([vision, weight]);
  await openThroughVision(app, weight.title);
  await app.tap('Log progress');
  await app.fill({ Reading: '89', Note: 'After the holidays' });
  await app.tap('Save');
  await expectRing(app, weight.title, 25);
  await app.item('Reading').click();
  await app.tap('Correct');
  await app.fill({ Reading: '86' });
  await app.tap('Save');
  await app.item('Reading').click();
  await app.tap('Delete');
  await expectRing(app, weight.title, 0);
  await app.tap('Undo');
  await expectRing(app, weight.title, 50);
  await expect(app.item('Reading')).toContainText('After the holidays');
});

test('a project’s target grows with its tasks, and done ones fold away', async ({ start }) => {
  const site = aMilestone(vision, { title: 'Launch', unit: 'tasks', targetValue: 3 });
  const app = await start([vision, site, ...[...'ABC'].map((title) => aTask(site, { title }))]);
  await app.row('A').click();
  await expect(app.row('A')).toBeChecked();
  await app.openMilestone('Launch');
  await app.tap('Add action');
  await app.fill({ Title: 'D' });
  await app.tap('Save');
  await app.tap('Move the target');
  await expect(app.page.getByRole('status')).toContainText('New target: 4 tasks');
  await expectRing(app, 'Launch', 25);
  await expect.poll(app.rowTitles).toEqual([...'BCD']);
  await app.tap('Done tasks (1)');
  await app.row('A').click();
  await expectRing(app, 'Launch', 0);
});

test('a deadline keeps its day however often it is saved, and a new target shows its effect first', async ({
  start,
}) => {
  const app = await start([...records, anEntry(milestone, '2027-01-05', { delta: 4 })], {
    timezoneId: 'America/Los_Angeles',
  });
  await app.openMilestone(milestone.title);
  await app.tap('Edit milestone');
  await app.item('Deadline').click();
  await app.pick('2027-04-25');
  await app.fill({ Target: '20' });
  await expect(app.text('the ring goes from 40 % to 20 %')).toBeVisible();
  for (const title of ['One', 'Two', 'Three']) {
    await app.tap('Save');
    await expect(app.text('104 days left · 25 Apr')).toBeVisible();
    await app.tap('Edit milestone');
    await app.fill({ Title: title });
  }
  await app.tap('Close');
  await app.tap('Keep editing');
  await expect(app.button('Deadline: 25 April 2027')).toBeVisible();
  await app.tap('Close');
  await app.tap('Discard');
  await expect(app.heading('Two')).toBeVisible();
});

test('past its deadline, a milestone hands its habits to the next, and can then go', async ({
  start,
}) => {
  const app = await start([vision, { ...milestone, deadline: '2027-01-10' }, habit]);
  await app.openMilestone(milestone.title);
  await expect(app.text('Past deadline')).toBeVisible();
  await app.tap('Set the next milestone');
  await app.fill({ Title: 'Again' });
  await app.tap('Save');
  await expect(app.heading('Again')).toBeVisible();
  await app.tap('Back');
  await openThroughVision(app, milestone.title);
  await app.fromScreenMenu('Delete');
  await expect(app.text('its whole log go with it')).toBeVisible();
  await app.tap('Delete');
  await expect(app.text('1 milestone')).toBeVisible();
  await app.page.reload();
  await expect(app.row(habit.title)).toContainText('Again');
});

test('moving an action to another unit asks what it adds there', async ({ start }) => {
  const app = await start([...records, aMilestone(vision, { title: 'Save up', unit: '€' })]);
  await app.openMilestone(milestone.title);
  await app.fromMenuOf(habit.title, 'Move to another milestone');
  await app.item('Save up').click();
  await expect(app.field('Contribution (€)')).toHaveValue('2');
});
