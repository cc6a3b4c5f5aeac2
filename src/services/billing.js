import { Linking } from 'react-native';

const SUBSCRIPTION_PAGES = {
  apple: 'https://apps.apple.com/account/subscriptions/',
  play: 'https://play.google.com/store/account/subscriptions',
};

async function noStore() {
  throw Object.assign(new Error('No store is connected.'), { reason: 'noStore' });
}

/** Billing with no store connected, so it grants nothing. docs/stores.md has an adapter's contract. */
export const billing = {
  plans: noStore,
  purchase: noStore,
  restore: noStore,
  status: async () => null,
  manage: ({ store }) => Linking.openURL(SUBSCRIPTION_PAGES[store]),
};
