import { DAY_MS } from '../core/days.js';
import { aPicture } from '../dev/data/pictures.js';
import { aGoal, aHabit, anEntry, aTick, aVision } from '../dev/data/records.js';
import { expect, expectRing, MONDAY, test } from './fixtures.js';

const { vision, milestone, habit, records } = aGoal();

async function openVision(app) {
  await app.tab('Visions').click();
  await app.item(vision.title).click();
}

async function beginVision(app) {
  await app.tab('Visions').click();
  await app.tap('Create your first vision');
  await app.fill({ Title: 'See the Alps' });
}

test('1. New sign-in', async ({ newPhone }) => {
  const app = await newPhone();
  await app.signIn();
  const inAWeek = () =>
    new Date(Date.now() + 7 * DAY_MS).toLocaleDateString('en-GB', {
      dateStyle: 'long',
      timeZone: 'UTC',
    });
  const before = inAWeek();
  await app.tap('Start free trial');
  await expect(app.heading('Nothing planned today')).toBeVisible();
  await app.tap('Settings');
  await expect(
    app.text(new RegExp(`Trialing · free until (${before}|${inAWeek()})`)),
  ).toBeVisible();
});

test('2. Milestone ring', async ({ start }) => {
  const app = await start([vision]);
  await openVision(app);
  await app.tap('Add milestone');
  await app.fill({ Title: 'Ten runs', Start: '0', Target: '10' });
  await app.tap('Save');
  await app.tap('Add action');
  await app.choice('Habit').click();
  await app.fill({ Title: 'Run', Contribution: '2' });
  await app.tap('Save');
  await expect(app.row('Run')).toBeVisible();
  await app.page.reload();
  await app.row('Run').click();
  await expectRing(app, 'Ten runs', 20);
});

test('3. Undo completion', async ({ start, user }) => {
  const app = await start([...records, aTick(habit, milestone, MONDAY)]);
  await expectRing(app, milestone.title, 20);
  await app.row(habit.title).click();
  await expectRing(app, milestone.title, 0);
  await expect.poll(() => user.living('completion')).toEqual([]);
});

test('4. Invalid milestone', async ({ start }) => {
  const app = await start([vision]);
  await openVision(app);
  await app.tap('Add milestone');
  await app.fill({ Title: 'Stand still', Start: '5', Target: '5' });
  await app.tap('Save');
  await expect(app.text('The target must differ from the start.')).toBeVisible();
  await expect(app.field('Title')).toHaveValue('Stand still');
});

test('5. Benching', async ({ start }) => {
  const app = await start([...records, aTick(habit, milestone, '2027-01-10')]);
  await openVision(app);
  await app.tap('Bench vision');
  await app.tap('Back');
  await app.tab('Today').click();
  await expect(app.heading('Nothing planned today')).toBeVisible();
  await app.tab('Visions').click();
  await app.tab('Benched').click();
  await app.item(vision.title).click();
  await app.tap('Restore');
  await expect(app.text('2 of 10 km · 79 days left')).toBeVisible();
});

test('6. Times per week', async ({ start }) => {
  const app = await start([vision, milestone]);
  await app.tap('Add action');
  await app.fill({ Title: 'Swim' });
  for (const choice of ['Habit', 'Times a week', '3 times a week'])
    await app.choice(choice).click();
  await app.tap('Save');
  for (const [done, next] of ['2027-01-12', '2027-01-13', '2027-01-14'].entries()) {
    await expect(app.row('Swim')).not.toBeChecked();
    await app.row('Swim').click();
    await expect(app.row('Swim')).toContainText(`${done + 1} of 3 this week`);
    await app.setClock(next);
  }
  await expect(app.heading('Nothing planned today')).toBeVisible();
});

test('7. Achievement suggestion', async ({ start, user }) => {
  const app = await start([
    vision,
    milestone,
    { ...habit, contribution: 1 },
    anEntry(milestone, '2027-01-05', { delta: 9 }),
  ]);
  await app.row(habit.title).click();
  await expect(app.heading('Milestone achieved')).toBeVisible();
  await expect(app.button('Undo')).toBeHidden();
  await app.tap('Add to scrapbook');
  await app.tap('Not now');
  await expect(app.ring('Achieved')).toBeVisible();
  await app.tab('Scrapbook').click();
  await expect(app.item(milestone.title)).toContainText('11 January 2027');
  await expect.poll(() => user.living('moment')).toMatchObject([{ milestoneId: milestone.id }]);
});

test('8. Offline editing', async ({ start, user }) => {
  const app = await start();
  await app.page.context().setOffline(true);
  await beginVision(app);
  await app.addPhotos(await aPicture().jpeg().toBuffer());
  await app.tap('Save');
  await expect(app.text('Waiting to upload')).toBeVisible();
  await app.page.context().setOffline(false);
  await expect(app.text(/upload/i)).toBeHidden();
  const [{ storagePath }] = await user.living('photo');
  expect((await user.request('GET', `/${storagePath}`)).status).toBe(200);
});

test('9. Denied photo permission', async ({ start }) => {
  const app = await start();
  await app.flip({ photosDenied: true });
  await beginVision(app);
  await app.tap('Add photo');
  await expect(app.text('Allow photo access in Settings to add images')).toBeVisible();
  await app.tap('Save');
  await expect(app.heading('See the Alps')).toBeVisible();
});

test('10. Expired entitlement', async ({ newPhone, user }) => {
  await user.subscribe('active:yearly');
  await user.pushAll(records);
  await user.subscribe('expired:yearly');
  const app = await newPhone();
  await app.signIn();
  await app.tab('Visions').click();
  await app.tap('Add vision');
  await expect(app.heading('Subscription')).toBeVisible();
  await app.tap('Close');
  await app.item(vision.title).click();
  await expect(app.item(milestone.title)).toBeVisible();
});

test('11. Week insights', async ({ start }) => {
  const habits = ['A', 'B', 'C', 'D'].map((title) => aHabit(milestone, { title, contribution: 1 }));
  const app = await start([
    vision,
    milestone,
    ...habits,
    aTick(habits[0], milestone, '2027-01-10'),
  ]);
  await app.tab('Insights').click();
  await expect(app.heading('Complete an action to see insights')).toBeVisible();
  await app.tab('Today').click();
  for (const { title } of habits) await app.row(title).click();
  await app.tab('Insights').click();
  await expect(app.page.getByLabel('Actions completed: 4')).toBeVisible();
});

test('12. Account deletion', async ({ start }) => {
  const app = await start([...records, aVision()]);
  await app.tap('Settings');
  await app.tap('Delete account');
  await app.tap('Delete my account');
  await expect(app.text('Type DELETE to go on.')).toBeVisible();
  await app.fill({ 'Type DELETE': 'DELETE' });
  await app.tap('Delete my account');
  await expect(app.text('Your account has been deleted.')).toBeVisible();
  await app.signIn();
  await app.tap('Start free trial');
  await app.tab('Visions').click();
  await expect(app.button('Create your first vision')).toBeVisible();
});
