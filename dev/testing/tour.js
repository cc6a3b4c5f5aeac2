/** Walks through every screen of the sample account, calling `visit(name)` at each. */
export async function tourScreens(app, visit) {
  const stops = {
    today: () => app.row('Pack a lunch').click(),
    amount: () => app.row('Write before work').click(),
    rowMenu: () => app.tap('Cancel').then(() => app.tap('Options for Morning run')),
    actionEditor: () => app.tap('Edit'),
    logSomething: () => app.tap('Close').then(() => app.fromScreenMenu('Log something')),
    arrange: () => app.tap('Back').then(() => app.fromScreenMenu('Arrange')),
    takeBreak: () => app.tap('Back').then(() => app.fromScreenMenu('Take a break')),
    milestone: () => app.tap('Close').then(() => app.openMilestone('Run 150 km')),
    milestoneEditor: () => app.tap('Edit milestone'),
    entryEditor: () =>
      app
        .tap('Close')
        .then(() => app.tap('Log progress'))
        .then(() => app.tap('Save')),
    achieved: () => app.fill({ Amount: '100' }).then(() => app.tap('Save')),
    settings: () =>
      app
        .tap('Not now')
        .then(() => app.tap('Back'))
        .then(() => app.tap('Settings')),
    deleteAccount: () => app.button('Delete account').press('Enter'),
    visions: () => app.page.reload().then(() => app.tab('Visions').click()),
    vision: () => app.item('Run a half marathon').click(),
    visionEditor: () => app.tap('Edit vision'),
    insights: () =>
      app.page
        .reload()
        .then(() => app.tab('Insights').click())
        .then(() => app.tab('Month').click()),
    scrapbook: () => app.tab('Scrapbook').click(),
    momentEditor: () => app.tap('Add moment'),
  };
  for (const [name, goThere] of Object.entries(stops)) {
    await goThere();
    await visit(name);
  }
}
