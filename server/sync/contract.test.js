import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { isLiving, tombstoneOf } from '../../core/records.js';
import {
  aGoal,
  aMilestone,
  aMoment,
  anEntry,
  aTick,
  aVision,
  stamped,
} from '../../dev/data/records.js';
import { createMemoryAccount } from '../../dev/standIns/memoryServer.js';
import { pullAll, signInOverHttp } from '../../dev/testing/httpClient.js';
import { startTestServer } from '../../dev/testing/testServer.js';

const server = await startTestServer();
after(server.stop);

const { vision, milestone, habit, records } = aGoal();
const other = aMilestone(vision);
const later = (record, fields, by = 1) => ({
  ...record,
  ...fields,
  updatedAt: record.updatedAt + by,
});
const deleted = (record) => tombstoneOf(record, record.updatedAt + 1);

const SERVERS = {
  'the real server': () => signInOverHttp(server.url),
  'the in-memory server': createMemoryAccount,
};

for (const [name, newAccount] of Object.entries(SERVERS)) {
  describe(name, () => {
    async function holding(changes) {
      const account = await newAccount();
      assert.deepEqual((await account.push(changes)).refused, []);
      const all = async () => (await pullAll(account)).records;
      return {
        ...account,
        all,
        copyOf: async ({ id }) => (await all()).find((record) => record.id === id),
      };
    }

    test('returns what was pushed, and after a cursor only what is new', async () => {
      const account = await holding(records);
      const first = await pullAll(account);
      assert.deepEqual(first.records, records);
      const moment = aMoment({
        title: `'); DROP "x" \\ {NULL} 🏃`,
        note: 'two\nlines\u2028',
        updatedAt: 1,
      });
      await account.push([...records, moment]);
      const second = await pullAll(account, first.cursor);
      assert.deepEqual(second.records, [moment]);
      assert.deepEqual(await pullAll(account, second.cursor), {
        records: [],
        cursor: second.cursor,
      });
    });

    test('the later copy wins, and the server’s on a tie', async () => {
      const account = await holding([
        later(vision, { title: 'Newest' }, 2),
        later(vision, { title: 'Newer' }),
      ]);
      await account.push([vision, later(vision, { title: 'Tied' }, 2)]);
      assert.equal((await account.copyOf(vision)).title, 'Newest');
    });

    test('deleting a vision is final, and buries all that is or will be under it', async () => {
      const skip = stamped({ type: 'skip', actionId: habit.id, date: '2027-01-02' });
      const moment = aMoment({ visionId: vision.id });
      const account = await holding([later(vision, {}, 50), milestone, habit, skip, moment]);
      const { cursor } = await pullAll(account);
      await account.push([deleted(vision)]);
      await account.push([
        later(vision, {}, 99),
        anEntry(other, '2027-01-02', { delta: 1 }),
        other,
      ]);
      assert.deepEqual((await account.all()).filter(isLiving), [moment]);
      assert.equal((await pullAll(account, cursor)).records.length, 6);
      const { deletedAt, ...buried } = await account.copyOf(habit);
      assert.deepEqual(buried, { type: 'action', id: habit.id, updatedAt: habit.updatedAt });
    });

    test('any other record can be stated again', async () => {
      const tick = aTick(habit, milestone, '2027-01-11');
      const account = await holding([...records, deleted(tick)]);
      await account.push([later(tick, {}, 2)]);
      assert.ok(isLiving(await account.copyOf(tick)));
    });

    test('a move outlives the old parent’s deletion, in the same request or a later one', async () => {
      const move = later(habit, { milestoneId: other.id });
      for (const requests of [[[deleted(milestone), move]], [[deleted(milestone)], [move]]]) {
        const account = await holding([...records, other]);
        for (const changes of requests) await account.push(changes);
        assert.deepEqual(await account.copyOf(habit), move);
      }
    });

    test('a later copy under a deleted parent gives only its stamp to a living one', async () => {
      const moved = later(habit, { milestoneId: other.id });
      const account = await holding([vision, other, moved, deleted(milestone)]);
      await account.push([later(habit, { title: 'Renamed' }, 9)]);
      assert.deepEqual(await account.copyOf(habit), { ...moved, updatedAt: habit.updatedAt + 9 });
    });

    test('a record whose parent hasn’t arrived is stored', async () => {
      assert.deepEqual(await (await holding([habit])).all(), [habit]);
    });

    test('bad records are refused by name, and hold up no good one', async () => {
      const bad = [
        [null, /type/],
        [7, /type/],
        [aVision({ type: 'constructor' }), /type/],
        [aVision({ id: 'one' }), /UUID/],
        [aVision({ title: 5 }), /title/],
        [aVision({ title: 'x'.repeat(81) }), /80/],
        [aVision({ title: 'a\0' }), /NUL/],
        [aVision({ title: '\ud83d' }), /surrogate/],
        [aVision({ owner: 'me' }), /unknown fields: owner/],
        [aVision({ updatedAt: 1.5 }), /updatedAt/],
        [aVision({ benched: [null] }), /benched/],
        [aMilestone(vision, { deadline: '2027-02-30' }), /deadline/],
        [aMilestone(vision, { targetValue: 0 }), /differ/],
        [anEntry(milestone, '2027-01-01', { delta: 0.0001 }), /decimals/],
        [anEntry(milestone, '2027-01-01', {}), /delta or a reading/],
        [later(habit, { repeat: { type: 'weekdays', days: [] } }), /days/],
        [aMoment({ id: vision.id }), /type vision/],
        [aMilestone(habit), /visionId names a record of type action/],
        [later(milestone, { visionId: aVision().id }), /can't move/],
      ];
      const account = await holding(records);
      const { refused } = await account.push([...bad.map(([record]) => record), other]);
      assert.equal(refused.length, bad.length);
      refused.forEach(({ reason }, index) => assert.match(reason, bad[index][1]));
      assert.deepEqual(await account.all(), [...records, other]);
    });

    test('too many records, and a cursor from elsewhere, are refused whole', async () => {
      const account = await holding(records);
      await assert.rejects(account.push(Array(1001).fill(vision)), { status: 413 });
      for (const cursor of [
        (await pullAll(await holding(records))).cursor,
        '999.x',
        '9'.repeat(40),
        "'\0",
      ]) {
        await assert.rejects(account.pull(cursor), { status: 409, code: 'unknown_cursor' });
      }
    });
  });
}
