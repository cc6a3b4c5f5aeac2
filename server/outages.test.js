import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { after, test } from 'node:test';
import { aMoment } from '../dev/data/records.js';
import { createThrowawayDatabase } from '../dev/server/postgres.js';
import { pullAll, signInOverHttp } from '../dev/testing/httpClient.js';
import { eventually } from '../dev/testing/localService.js';
import { spawnServer } from '../dev/testing/serverProcess.js';

const database = await createThrowawayDatabase();
after(database.drop);

async function startInstance(t, databaseUrl = database.url) {
  const instance = await spawnServer(['dev/server/index.js'], { DATABASE_URL: databaseUrl });
  t.after(() => instance.stop('SIGKILL'));
  return instance;
}

/** Each client pushes until it fails or has sent `most`. */
function pushMany(clients, most) {
  const acknowledged = [];
  const done = Promise.allSettled(
    clients.map(async (client) => {
      for (let sent = 0; sent < most; sent += 1) {
        const moment = aMoment();
        await client.push([moment]);
        acknowledged.push(moment.id);
      }
    }),
  );
  return { acknowledged, done };
}

function assertNoneLost(acknowledged, records) {
  const stored = new Set(records.map(({ id }) => id));
  assert.deepEqual(
    acknowledged.filter((id) => !stored.has(id)),
    [],
  );
}

test('two instances start together, and a reader misses nothing that either commits', async (t) => {
  const instances = await Promise.all([startInstance(t), startInstance(t)]);
  const clients = await Promise.all(
    instances.map(({ url }) => signInOverHttp(url, { name: 'shared' })),
  );
  const { acknowledged, done } = pushMany([...clients, ...clients, ...clients], 40);

  const seen = [];
  let cursor;
  await eventually(async () => {
    const wasFinished = acknowledged.length === 240;
    const pulled = await pullAll(clients[seen.length % 2], cursor);
    seen.push(...pulled.records);
    ({ cursor } = pulled);
    return wasFinished;
  });
  await done;
  assertNoneLost(acknowledged, seen);
});

test('killing the server under load loses nothing that it acknowledged', async (t) => {
  const instance = await startInstance(t);
  const user = await signInOverHttp(instance.url);
  const { acknowledged, done } = pushMany(Array(5).fill(user), 2000);
  await eventually(() => acknowledged.length > 50);
  await instance.stop('SIGKILL');
  await done;
  assertNoneLost(
    acknowledged,
    await (await signInOverHttp((await startInstance(t)).url, user)).living('moment'),
  );
});

test('while PostgreSQL is away the answer is 503, and the server recovers by itself', async (t) => {
  const { hostname, port } = new URL(database.url);
  const links = [];
  let isAway = false;
  const relay = createServer((socket) => {
    if (isAway) return socket.destroy();
    links.push(socket);
    pipeline(socket, connect(port || 5432, hostname), socket, () => {});
  })
    .listen(0, '127.0.0.1')
    .unref();
  await once(relay, 'listening');
  const relayed = Object.assign(new URL(database.url), {
    host: `127.0.0.1:${relay.address().port}`,
  });

  const user = await signInOverHttp((await startInstance(t, relayed.href)).url);
  const { acknowledged, done } = pushMany(Array(5).fill(user), 2000);
  await eventually(() => acknowledged.length > 50);
  isAway = true;
  links.forEach((link) => link.destroy());
  assert.deepEqual(
    (await done).map(({ reason }) => reason.status),
    Array(5).fill(503),
  );
  assert.equal((await user.request('GET', '/health')).status, 503);

  isAway = false;
  assert.equal((await user.request('GET', '/health')).status, 200);
  assertNoneLost(acknowledged, await user.living('moment'));
});
