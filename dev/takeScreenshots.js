import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { sampleAccount } from './data/sampleAccount.js';
import { LAUNCH_OPTIONS, PHONE } from './testing/chromium.js';
import { driveApp } from './testing/driveApp.js';
import { signInOverHttp } from './testing/httpClient.js';
import { BUILT_SITE, startTestServer } from './testing/testServer.js';
import { tourScreens } from './testing/tour.js';

const TODAY = '2027-01-21';
const SCHEMES = { today: 'light', milestone: 'light', visions: 'dark', insights: 'dark' };
const ANIMATIONS_MS = 900;

const server = await startTestServer({ site: BUILT_SITE });
const user = await signInOverHttp(server.url);
await user.pushAll(sampleAccount(TODAY));

const browser = await chromium.launch(LAUNCH_OPTIONS);
const page = await browser.newPage({ ...PHONE, deviceScaleFactor: 1.5 });
const app = driveApp(page, server.url);
await app.open(user.name);
await app.setClock(TODAY);
await app.signIn();

const shots = [];
await tourScreens(app, async (name) => {
  if (!SCHEMES[name]) return;
  await page.emulateMedia({ colorScheme: SCHEMES[name] });
  await page.waitForTimeout(ANIMATIONS_MS);
  shots.push(await page.screenshot({ type: 'jpeg', quality: 100 }));
});
await sharp(shots, { join: { across: shots.length, shim: 24, background: '#dfe4ee' } })
  .jpeg({ quality: 88 })
  .toFile('docs/screens.jpg');

await browser.close();
await server.stop();
