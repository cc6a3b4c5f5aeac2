import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { tombstoneOf } from '../../core/records.js';
import { aGoal, aMoment } from '../../dev/data/records.js';
import { pullAll, requestsTo, signInOverHttp } from '../../dev/testing/httpClient.js';
import { startTestServer } from '../../dev/testing/testServer.js';
import { MAX_RECORDS } from '../limits.js';

const { url, db, stop } = await startTestServer();
after(stop);

test('a request that can’t be read gets a 4xx in the error shape', async () => {
  const { request } = await signInOverHttp(url);
  const replies = await Promise.all([
    request('POST', '/sync', '{"changes": ['),
    request('POST', '/sync', { changes: 'all' }),
    request('POST', '/sync'),
    request('POST', '/sync', { changes: ['x'.repeat(6_000_000)] }),
    request('GET', '/nowhere'),
    requestsTo(url, 'made-up')('GET', '/sync'),
  ]);
  assert.deepEqual(
    replies.map(({ status, body }) => `${status} ${body.error.code}`),
    [
      '400 bad_request',
      '400 bad_request',
      '400 bad_request',
      '413 too_large',
      '404 not_found',
      '401 unauthorized',
    ],
  );
});

test('one user’s ids mean nothing to another', async () => {
  const [owner, stranger] = [await signInOverHttp(url), await signInOverHttp(url)];
  const { vision, records } = aGoal();
  await owner.push(records);
  assert.deepEqual((await stranger.pull()).changes, []);
  await stranger.push([tombstoneOf(vision, Date.now())]);
  assert.deepEqual((await owner.pull()).changes, records);
});

test('a long history comes in pages, each record once', async () => {
  const user = await signInOverHttp(url);
  const moments = Array.from({ length: 5200 }, () => aMoment());
  await user.pushAll(moments);
  assert.equal((await user.pull()).more, true);
  assert.deepEqual((await pullAll(user)).records, moments);
});

test('a cursor from before a restore is recognised, even once its number is in use again', async () => {
  const user = await signInOverHttp(url);
  await user.push([aMoment()]);
  const { cursor } = await user.pull();
  for (const table of ['records', 'pushes'])
    await db.query(`DELETE FROM ${table} WHERE user_id = $1`, [user.user.id]);
  await db.query('UPDATE users SET last_seq = 0 WHERE id = $1', [user.user.id]);
  await user.push([aMoment(), aMoment()]);
  await assert.rejects(user.pull(cursor), { code: 'unknown_cursor' });
});

test('a full account takes edits, but no new records', async () => {
  const user = await signInOverHttp(url);
  const [fits, spills] = [aMoment(), aMoment()];
  await db.query('UPDATE users SET record_count = $2 WHERE id = $1', [
    user.user.id,
    MAX_RECORDS - 1,
  ]);
  assert.deepEqual((await user.push([fits, spills])).refused, [
    { id: spills.id, reason: 'the account is full' },
  ]);
  assert.deepEqual((await user.push([{ ...fits, updatedAt: Date.now() }])).refused, []);
});

test('a lapsed user can pull and export, but not push', async () => {
  const user = await signInOverHttp(url);
  await user.push([aMoment()]);
  await user.subscribe('expired:monthly');
  await assert.rejects(user.push([aMoment()]), { status: 403, code: 'entitlement_required' });
  assert.equal((await user.living('moment')).length, 1);
  assert.equal((await user.request('GET', '/export')).body.moments.length, 1);
});

test('a deeply nested value is refused like any other of the wrong type', async () => {
  const user = await signInOverHttp(url);
  const nested = '['.repeat(20_000) + ']'.repeat(20_000);
  const changes = [aMoment({ title: 'NESTED' }), aMoment()];
  const { body } = await user.request(
    'POST',
    '/sync',
    JSON.stringify({ changes }).replace('"NESTED"', nested),
  );
  assert.deepEqual(body.refused, [{ id: changes[0].id, reason: 'title must be of type string' }]);
  assert.equal((await user.request('POST', '/auth/google', `{"idToken": ${nested}}`)).status, 400);
});
