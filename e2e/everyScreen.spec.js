import AxeBuilder from '@axe-core/playwright';
import { sampleAccount } from '../dev/data/sampleAccount.js';
import { tourScreens } from '../dev/testing/tour.js';
import { expect, MONDAY, test } from './fixtures.js';

async function seriousFindings(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

async function check({ page }, name) {
  // Polled, since text that is still fading in has too little contrast.
  await expect.poll(() => seriousFindings(page), { message: name }).toEqual([]);
  await expect(page.locator('main'), name).not.toContainText(/NaN|undefined|\{\{/);
}

for (const [colorScheme, width] of [
  ['light', 430],
  ['dark', 320],
]) {
  test(`axe finds nothing serious on any screen: ${colorScheme}, ${width} wide`, async ({
    newPhone,
    start,
  }) => {
    test.slow();
    const options = { colorScheme, viewport: { width, height: 800 } };
    const newcomer = await newPhone(options);
    await check(newcomer, 'welcome');
    await newcomer.signIn();
    await newcomer.button('Start free trial').waitFor();
    await check(newcomer, 'paywall');

    const app = await start(sampleAccount(MONDAY), options);
    await tourScreens(app, (name) => check(app, name));
  });
}

test('words, dates and numbers follow the locale', async ({ start }) => {
  const app = await start(sampleAccount(MONDAY), { locale: 'es-ES' });
  await expect(app.text('lunes, 11 de enero')).toBeVisible();
  await app.item('Abrir First draft').click();
  await expect(app.text('/ 60.000 words')).toBeVisible();
  await expect(app.text('Quedan 110 días')).toBeVisible();
});

test('a crash shows a calm screen with a way back', async ({ start }) => {
  const app = await start(sampleAccount(MONDAY));
  await app.page.evaluate(() => {
    console.error = () => {};
    Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
      construct(Format, [locale, options]) {
        if (options?.month === 'short') throw new Error('Broken on purpose.');
        return new Format(locale, options);
      },
    });
  });
  await app.openMilestone('Run 150 km');
  await expect(app.heading('Something went wrong')).toBeVisible();
  await app.tap('Back to Today');
  await expect(app.row('Morning run')).toBeVisible();
});
