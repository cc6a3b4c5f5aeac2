import concurrently from 'concurrently';
import { ensureDevDatabase } from './server/postgres.js';

const isPhone = process.argv[2] === 'phone';
const PORT = process.env.PORT ?? '8081';
const API_PORT = process.env.API_PORT ?? '3000';

if (isPhone && !process.env.EXPO_PUBLIC_API_URL) {
  console.error(
    'Set EXPO_PUBLIC_API_URL and HOST to an address that the phone can reach: see docs/stores.md.',
  );
  process.exit(1);
}
await ensureDevDatabase();

const app = {
  name: 'app',
  command: isPhone
    ? `expo start dev/phone --dev-client --port ${PORT}`
    : `expo start dev/browser --web --port ${PORT}`,
  env: {
    EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? `http://localhost:${API_PORT}`,
    // These keep Expo's command line off the network.
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    BROWSER: 'none',
  },
};
const api = { name: 'api', command: 'node dev/server/index.js', env: { PORT: API_PORT } };

if (!isPhone)
  console.log(
    `\n  Open http://localhost:${PORT} in Chromium. The first build takes about a minute.\n`,
  );
await concurrently([api, app], { killOthersOn: ['failure', 'success'] }).result.catch(
  () => (process.exitCode = 1),
);
