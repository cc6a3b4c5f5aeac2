import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { ApiError } from './errors.js';

// SQLSTATE classes: a lost connection, a lack of resources, and a server that is stopping.
const OUTAGE = /^(08|53|57)/;

function rethrow(error) {
  if (error instanceof pg.DatabaseError && !OUTAGE.test(error.code)) throw error;
  throw new ApiError(503, 'unavailable', "The database isn't answering. Try again shortly.", error);
}

const queriesOn = (connection) => ({
  query: (sql, values) => connection.query(sql, values).catch(rethrow),
});

export function connect(connectionString, logger) {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: 5_000,
    // So that a client that stops reading an export can't keep a connection.
    idle_in_transaction_session_timeout: 30_000,
  });
  // Without a listener on both the pool and each client, a dropped connection ends the process.
  const noteLoss = (err) => logger.warn({ err }, 'database connection lost');
  pool.on('error', noteLoss).on('connect', (client) => client.on('error', noteLoss));

  async function transaction(work, mode = '') {
    const client = await pool.connect().catch(rethrow);
    const sql = queriesOn(client);
    let broken;
    try {
      await sql.query(`BEGIN ${mode}`);
      const result = await work(sql);
      await sql.query('COMMIT');
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch((failure) => (broken = failure));
      throw error;
    } finally {
      client.release(broken);
    }
  }

  return { ...queriesOn(pool), transaction, close: () => pool.end() };
}

export function migrate(databaseUrl, logger) {
  return runner({
    databaseUrl,
    dir: fileURLToPath(new URL('migrations', import.meta.url)),
    direction: 'up',
    migrationsTable: 'migrations',
    // Instances that start together take turns.
    advisoryLockMode: 'wait',
    log: (message) => logger.debug(message),
  });
}
