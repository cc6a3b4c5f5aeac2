/** The public pages, by path. Both arguments are HTML. */
export const pagesFor = (operator, contact) => ({
  '/terms': {
    title: 'Terms of use',
    body: `
      <p>Furlong is provided by ${operator} for your personal use.</p>
      <h2>Your subscription</h2>
      <p>You subscribe through the App Store or Google Play, at the price shown there. A free trial
      becomes a paid subscription unless you cancel it at least a day before it ends, and a
      subscription renews until you cancel it. Refunds follow the store's rules.</p>
      <p>Without a subscription you can still read and export everything, and delete your account.</p>
      <h2>Your content</h2>
      <p>What you write and the photos that you add stay yours. We store them only to provide Furlong
      to you. Don't store anything unlawful, and don't disrupt the service.</p>
      <h2>Our responsibility</h2>
      <p>We take care to keep Furlong running, but can't promise that it will never be interrupted.
      Nothing here limits your rights as a consumer.</p>
      <p>Questions: ${contact}</p>`,
  },
  '/privacy': {
    title: 'Privacy',
    body: `
      <p>${operator} runs Furlong. It has no ads, no analytics and no tracking.</p>
      <h2>What we keep</h2>
      <ul>
        <li>Your Google account's id and name. We don't ask for your email address.</li>
        <li>Your visions, milestones, actions, progress, moments, photos and settings, so that they
        reach your other devices. Photos carry no location.</li>
        <li>Your subscription's status and the store's reference to it. We never see your card.</li>
        <li>A random id and the platform of each device that you use.</li>
      </ul>
      <h2>Who else sees it</h2>
      <p>Nobody. We ask Apple or Google about your subscription, and tell them nothing else.</p>
      <h2>Your choices</h2>
      <p>In Settings you can export all of your data or <a href="delete-account">delete your account</a>.
      For anything else, write to ${contact}.</p>`,
  },
  '/delete-account': {
    title: 'Delete your account',
    body: `
      <p>In Furlong, open Settings, choose Delete account and type DELETE. Your goals, history,
      photos and devices are removed from the server at once, and from its backups within 30 days.</p>
      <p>A Google Play subscription is cancelled for you. Apple lets only you cancel, so first
      <a href="https://apps.apple.com/account/subscriptions/">cancel it in the App Store</a>.</p>
      <p>If you no longer have the app, write to ${contact} with the order number of your
      subscription, and ${operator} will delete the account within 30 days.</p>`,
  },
});
