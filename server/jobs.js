import PgBoss from 'pg-boss';
import { endIdleSessions } from './auth/sessions.js';
import { sweepPhotos } from './photos/photos.js';

// Waits double from half a minute, so the last try comes after more than a week.
const RETRIES = { retryLimit: 15, retryDelay: 30, retryBackoff: true, retentionDays: 30 };

/** Work that must outlast a request and a restart. The queue lives in the same database. */
export async function startJobs({ config, db, stores, logger }) {
  const boss = new PgBoss({ connectionString: config.databaseUrl, max: 2 });
  boss.on('error', (err) => logger.warn({ err }, 'job queue failed'));

  // Instances that start together take turns, since creating the queues at once can deadlock.
  await db.transaction(async (sql) => {
    await sql.query("SELECT pg_advisory_xact_lock(hashtext('startJobs'))");
    await boss.start();
    await boss.createQueue('tell-store');
    await boss.createQueue('tidy');
  });

  await boss.work('tell-store', async ([{ id, data }]) => {
    await stores.get(data.store)[data.request](data.subscriptionId);
    // A finished job would be archived, and with it the last trace of a deleted account.
    await boss.deleteJob('tell-store', id);
  });

  await boss.work('tidy', async () => {
    await sweepPhotos(db);
    await endIdleSessions(db);
  });
  await boss.schedule('tidy', '0 3 * * *');

  return {
    /** Queues a store's 'acknowledge' or 'cancel', as part of the transaction `sql`. */
    tellStore: (sql, request, { store, subscriptionId }) =>
      boss.send(
        'tell-store',
        { request, store, subscriptionId },
        { ...RETRIES, db: { executeSql: sql.query } },
      ),
    stop: () => boss.stop(),
  };
}
