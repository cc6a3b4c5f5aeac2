import { randomBytes } from 'node:crypto';
import pg from 'pg';

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://furlong:furlong@localhost/furlong_dev';

const NO_SUCH_DATABASE = '3D000';
const MAKE_ROLE = `sudo -u postgres psql -c "CREATE ROLE furlong LOGIN CREATEDB PASSWORD 'furlong'"`;

function urlOf(name) {
  const url = new URL(DATABASE_URL);
  url.pathname = name;
  return url.href;
}

async function run(statement, url = urlOf('postgres')) {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 5_000 });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

function explainAndStop(error) {
  const { host } = new URL(DATABASE_URL);
  console.error(
    error instanceof pg.DatabaseError
      ? `PostgreSQL at ${host} refused: ${error.message}.\nCreate the role, or set DATABASE_URL to one that may create databases:\n  ${MAKE_ROLE}`
      : `PostgreSQL isn't answering at ${host} (${error.code ?? error.message}).\nStart it, or set DATABASE_URL to where it runs.`,
  );
  process.exit(1);
}

const create = (name) =>
  run(`CREATE DATABASE ${pg.escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE template0`);

export async function ensureDevDatabase() {
  try {
    await run('SELECT 1', DATABASE_URL);
  } catch (error) {
    if (error.code !== NO_SUCH_DATABASE) explainAndStop(error);
    await create(decodeURIComponent(new URL(DATABASE_URL).pathname.slice(1))).catch(explainAndStop);
  }
}

/** An empty database on the same server, for one run of tests or benchmarks. */
export async function createThrowawayDatabase() {
  const name = `furlong_test_${randomBytes(6).toString('hex')}`;
  await create(name).catch(explainAndStop);
  return { url: urlOf(name), drop: () => run(`DROP DATABASE ${name}`) };
}
