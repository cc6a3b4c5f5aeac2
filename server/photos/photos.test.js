import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { MAX_PHOTO_BYTES } from '../../core/photos.js';
import { tombstoneOf } from '../../core/records.js';
import { aPicture } from '../../dev/data/pictures.js';
import { aMoment, aPhoto, aVision } from '../../dev/data/records.js';
import { signInOverHttp } from '../../dev/testing/httpClient.js';
import { startTestServer } from '../../dev/testing/testServer.js';
import { sweepPhotos } from './photos.js';

const { url, db, stop } = await startTestServer();
after(stop);

const jpeg = await aPicture().jpeg().toBuffer();

async function withUploads(count) {
  const user = await signInOverHttp(url);
  const ids = Array.from({ length: count }, () => randomUUID());
  for (const id of ids) await user.upload(id, jpeg);
  return {
    user,
    ids,
    statuses: () =>
      Promise.all(ids.map(async (id) => (await user.request('GET', `/photos/${id}`)).status)),
  };
}

test('a photo is served to its owner alone, and uploading it again changes nothing', async () => {
  const {
    user,
    ids: [id],
  } = await withUploads(1);
  assert.deepEqual((await user.upload(id, jpeg)).body, { storagePath: `photos/${id}` });
  const { body, headers } = await user.request('GET', `/photos/${id}`);
  assert.deepEqual(body, jpeg);
  assert.match(headers.get('cache-control'), /^private/);
  assert.equal((await (await signInOverHttp(url)).request('GET', `/photos/${id}`)).status, 404);
});

test('only a whole JPEG within the limits is taken', async () => {
  const user = await signInOverHttp(url);
  const cases = [
    [Buffer.concat([jpeg], MAX_PHOTO_BYTES), 200],
    [Buffer.concat([jpeg], MAX_PHOTO_BYTES + 1), 413],
    [await aPicture().png().toBuffer(), 415],
    [await aPicture(5000, 5000).jpeg().toBuffer(), 415],
    [jpeg.subarray(0, jpeg.length / 2), 415],
    [Buffer.alloc(0), 415],
  ];
  for (const [bytes, status] of cases)
    assert.equal((await user.upload(randomUUID(), bytes)).status, status);
  assert.equal((await user.upload('../other', jpeg)).status, 400);
  assert.equal((await user.request('POST', '/photos', {})).status, 400);
  await user.subscribe('expired:monthly');
  assert.equal((await user.upload(randomUUID(), jpeg)).status, 403);
});

test('a deleted vision’s photos go at once, and a moment’s stays', async () => {
  const { user, ids, statuses } = await withUploads(3);
  const vision = aVision();
  await user.push([
    vision,
    aPhoto(vision, ids[0]),
    aMoment({ visionId: vision.id, photoPath: `photos/${ids[2]}` }),
  ]);
  await user.push([tombstoneOf(vision, Date.now())]);
  await user.push([aPhoto(vision, ids[1])]);
  assert.deepEqual(await statuses(), [404, 404, 200]);
});

test('a photo goes once nothing has referred to it for 30 days', async () => {
  const { user, ids, statuses } = await withUploads(3);
  const [kept, dropped] = ids.slice(1).map((id) => aMoment({ photoPath: `photos/${id}` }));
  async function sweepAfter(days) {
    await db.query(
      'UPDATE photos SET unreferenced_since = unreferenced_since - make_interval(days => $1)',
      [days],
    );
    await sweepPhotos(db);
    return statuses();
  }
  await user.push([kept, dropped]);
  assert.deepEqual(await sweepAfter(29), [200, 200, 200]);
  await user.push([tombstoneOf(dropped, Date.now())]);
  assert.deepEqual(await sweepAfter(2), [404, 200, 200]);
  assert.deepEqual(await sweepAfter(31), [404, 200, 404]);
});
