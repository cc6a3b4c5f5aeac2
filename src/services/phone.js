import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { files } from './files';
import { pickers } from './pickers';
import { portableServices } from './portable';
import { createReminders } from './reminders';
import { secrets } from './secrets';
import { createServerClient } from './server';

/** A phone's own services. The entry adds those that need an outside party: sign-in, Billing and Push. */
export function createPhoneServices(apiUrl) {
  preventAutoHideAsync();
  return {
    ...portableServices,
    files,
    pickers,
    secrets,
    reminders: createReminders(),
    server: createServerClient({ baseURL: apiUrl }),
    hideSplash: () => hide(),
  };
}
