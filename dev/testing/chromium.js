import which from 'which';

const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium', { nothrow: true });
if (!executablePath)
  throw new Error("Chromium isn't on the PATH. Install it, or set CHROMIUM_PATH.");

export const LAUNCH_OPTIONS = { executablePath };

export const PHONE = { viewport: { width: 390, height: 844 }, locale: 'en-GB', timezoneId: 'UTC' };
