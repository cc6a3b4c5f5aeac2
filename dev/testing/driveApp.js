/** Uses the app in a Playwright page as a person would: by what things are and what they are called. */
export function driveApp(page, url) {
  const byRole = (role) => (name) => page.getByRole(role, { name, exact: true });
  const button = byRole('button');
  const startingWith = (text) => new RegExp(`^${text.replace(/[^\w\s]/g, '\\$&')}`);

  const app = {
    page,
    button,
    tab: byRole('tab'),
    choice: (name) => page.getByRole('radio', { name: startingWith(name) }),
    item: (name) => button(startingWith(name)),
    field: (name) => page.getByRole('textbox', { name: startingWith(name) }),
    row: (title) => page.getByRole('checkbox', { name: startingWith(`${title},`) }),
    ring: (title) => page.getByRole('progressbar', { name: title }).first(),
    heading: byRole('heading'),
    text: (text) =>
      page
        .getByText(text)
        .filter({ visible: true })
        .and(page.locator(':not([aria-hidden=true] *)'))
        .first(),
    tap: (name) => button(name).click(),

    flip: (values) => page.evaluate((changed) => window.furlong.switches.set(changed), values),
    /** A day means its noon, UTC. */
    setClock: (time, zone) =>
      app.flip({
        clockOffset: Date.parse(time.includes('T') ? time : `${time}T12:00Z`) - Date.now(),
        ...(zone && { zone }),
      }),

    async open(name) {
      await page.goto(`${url}/?user=${name}`);
      await button(/Google/).waitFor();
    },
    signIn: () => app.tap(/Google/),

    async fill(values) {
      for (const [name, value] of Object.entries(values)) await app.field(name).fill(value);
    },
    async pick(value) {
      await page.getByRole('dialog').locator('input').fill(value);
      await app.tap('Done');
    },
    async fromMenuOf(title, item) {
      await app.tap(`Options for ${title}`);
      await app.tap(item);
    },
    async fromScreenMenu(item) {
      await app.tap('More options');
      await app.tap(item);
    },
    async addPhotos(...buffers) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.tap('Add photo')]);
      await chooser.setFiles(
        buffers.map((buffer) => ({ name: 'picture.jpg', mimeType: 'image/jpeg', buffer })),
      );
    },
    openMilestone: (title) => app.item(`Open ${title}`).first().click(),
    rowTitles: () =>
      page
        .getByRole('checkbox')
        .evaluateAll((rows) => rows.map((row) => row.ariaLabel.split(',')[0])),
  };
  return app;
}
