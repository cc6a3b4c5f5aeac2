import { Platform } from 'react-native';

/** Reminders are local and there is no push vendor, so an installation has no token. */
export const push = {
  register: (api, installationId) =>
    api.saveInstallation(installationId, { platform: Platform.OS }),
};
