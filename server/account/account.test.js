import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { aPicture } from '../../dev/data/pictures.js';
import { aPhoto } from '../../dev/data/records.js';
import { sampleAccount } from '../../dev/data/sampleAccount.js';
import { signInOverHttp } from '../../dev/testing/httpClient.js';
import { startTestServer } from '../../dev/testing/testServer.js';

const { url, db, stop } = await startTestServer();
after(stop);

const records = sampleAccount('2027-01-11');

async function userWithEverything() {
  const user = await signInOverHttp(url);
  const photoId = randomUUID();
  await user.pushAll([...records, aPhoto(records[0], photoId)]);
  await user.upload(photoId, await aPicture().jpeg().toBuffer());
  await user.request('PUT', `/installations/${randomUUID()}`, {
    platform: 'ios',
    token: 'push-token',
  });
  return user;
}

async function tablesMentioning(text) {
  const { rows } = await db.query(
    "SELECT schemaname || '.' || tablename AS name FROM pg_tables WHERE schemaname IN ('public', 'pgboss') ORDER BY 1",
  );
  const names = [];
  for (const { name } of rows) {
    if (
      (await db.query(`SELECT FROM ${name} AS whole WHERE strpos(whole::text, $1) > 0`, [text]))
        .rowCount
    )
      names.push(name.split('.')[1]);
  }
  return names;
}

test('deleting an account leaves nothing of it in any table, and all of anyone else', async () => {
  const [user, neighbour] = [await userWithEverything(), await userWithEverything()];
  assert.equal((await user.request('DELETE', '/account')).status, 204);

  assert.deepEqual(
    [await tablesMentioning(user.user.id), await tablesMentioning(user.name)],
    [[], []],
  );
  assert.deepEqual(await tablesMentioning(neighbour.user.id), [
    'entitlements',
    'installations',
    'photos',
    'pushes',
    'records',
    'sessions',
    'users',
  ]);
  await assert.rejects(user.push(records), { status: 401 });
  assert.notEqual((await signInOverHttp(url, user)).user.id, user.user.id);
});

test('pushes that race a deletion leave nothing behind', async () => {
  const user = await signInOverHttp(url);
  const push = (record) => user.request('POST', '/sync', { changes: [record] });
  const replies = await Promise.all([
    ...records.slice(0, 10).map(push),
    user.request('DELETE', '/account'),
    ...records.slice(10, 30).map(push),
  ]);
  assert.ok(replies.every(({ status }) => [200, 204, 401].includes(status)));
  assert.deepEqual(await tablesMentioning(user.user.id), []);
});

test('the export holds the whole account, and no push token', async () => {
  const user = await userWithEverything();
  const { body } = await user.request('GET', '/export');
  const lists = {
    visions: 'vision',
    inspirationNotes: 'note',
    milestones: 'milestone',
    actions: 'action',
    completions: 'completion',
    moments: 'moment',
  };
  for (const [list, type] of Object.entries(lists)) {
    assert.equal(body[list].length, records.filter((record) => record.type === type).length, list);
  }
  assert.equal(body.milestones.find(({ unit }) => unit === 'kg').currentValue, 88.6);
  assert.deepEqual(
    [body.version, body.user.id, body.entitlement.status, body.visionPhotos.length],
    [1, user.user.id, 'trialing', 1],
  );
  assert.doesNotMatch(JSON.stringify(body), /push-token/);
});
