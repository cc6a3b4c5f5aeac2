import { test as base, expect } from '@playwright/test';
import { driveApp } from '../dev/testing/driveApp.js';
import { signInOverHttp } from '../dev/testing/httpClient.js';
import { BUILT_SITE, startTestServer } from '../dev/testing/testServer.js';

export const MONDAY = '2027-01-11';

export { expect };

export const expectRing = (app, title, percent) =>
  expect(app.ring(title)).toHaveAttribute('aria-valuenow', String(percent));

// Chromium itself logs each reply that isn't a success.
const isOwnError = (message) =>
  message.type() === 'error' && !message.text().startsWith('Failed to load resource');

export const test = base.extend({
  server: [
    async ({}, use) => {
      const server = await startTestServer({ site: BUILT_SITE });
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  /** A new account, with no subscription, as the server sees it. */
  user: async ({ server }, use) => use(await signInOverHttp(server.url, { receipt: null })),

  /** Gives a new phone at Welcome. A console error on any phone fails the test. */
  newPhone: async ({ browser, server, user }, use) => {
    const errors = [];
    const pages = [];
    await use(async (options) => {
      const page = await (await browser.newContext(options)).newPage();
      pages.push(page);
      page.on('console', (message) => isOwnError(message) && errors.push(message.text()));
      page.on('pageerror', (error) => errors.push(error.message));
      const app = driveApp(page, server.url);
      await app.open(user.name);
      return app;
    });
    expect(errors).toEqual([]);
    await Promise.all(pages.map((page) => page.context().close()));
  },

  /** Gives a phone at Today, on Monday 11 January 2027, signed in to a trial that holds `records`. */
  start: ({ user, newPhone }, use) =>
    use(async (records = [], options) => {
      await user.subscribe('trialing:monthly');
      await user.pushAll(records);
      const app = await newPhone(options);
      await app.setClock(MONDAY);
      await app.signIn();
      await app.page.getByRole('tablist').waitFor();
      return app;
    }),
});
