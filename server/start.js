import { once } from 'node:events';
import { createServer } from 'node:http';
import { createApp } from './app.js';
import { connect, migrate } from './database.js';
import { createSubscriptions } from './entitlement/subscriptions.js';
import { startJobs } from './jobs.js';

const STOP_GRACE_MS = 10_000;

/** Migrates the database and serves the API. */
export async function startServer({ config, logger, verifyIdToken, stores, front }) {
  await migrate(config.databaseUrl, logger);
  const db = connect(config.databaseUrl, logger);
  const jobs = await startJobs({ config, db, stores, logger });
  const subscriptions = createSubscriptions({ db, stores, jobs, logger });

  const server = createServer(
    createApp({ config, logger, db, jobs, subscriptions, verifyIdToken }, front),
  );
  await once(server.listen(config.port, config.host), 'listening');

  async function stop() {
    const cutOff = setTimeout(() => server.closeAllConnections(), STOP_GRACE_MS);
    await Promise.all([once(server.close(), 'close'), jobs.stop()]);
    clearTimeout(cutOff);
    await db.close();
  }

  return { port: server.address().port, stop };
}
