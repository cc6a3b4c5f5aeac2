import { fileURLToPath } from 'node:url';
import { connect } from '../../server/database.js';
import { createLogger } from '../../server/logging.js';
import { createThrowawayDatabase } from '../server/postgres.js';
import { startDevServer } from '../server/startDevServer.js';

/** Where `npm run build:browser` puts the app. */
export const BUILT_SITE = fileURLToPath(new URL('../browser/dist', import.meta.url));

/** A dev server on a free port, with a database of its own that `stop` drops. */
export async function startTestServer({ env, ...options } = {}) {
  const database = await createThrowawayDatabase();
  const startOn = (PORT) =>
    startDevServer({
      ...options,
      env: { DATABASE_URL: database.url, PORT, LOG_LEVEL: 'silent', ...env },
    });
  let server = await startOn(0);
  const db = connect(database.url, createLogger('silent'));
  return {
    url: `http://127.0.0.1:${server.port}`,
    databaseUrl: database.url,
    db,
    async restart() {
      await server.stop();
      server = await startOn(server.port);
    },
    async stop() {
      await Promise.all([server.stop(), db.close()]);
      await database.drop();
    },
  };
}
