import { MAX_PUSH_BYTES, MAX_PUSH_RECORDS } from '../../core/merge';
import { queuedRecords } from '../db/queue';

const MOST_BYTES_PER_CHARACTER = 3;

function fitInRequest(records) {
  let characters = '{"changes":[]}'.length;
  return records.filter((record) => {
    characters += JSON.stringify(record).length + 1;
    return characters * MOST_BYTES_PER_CHARACTER <= MAX_PUSH_BYTES;
  });
}

/** Sends the head of the queue. Gives a note of what it sent, or null when nothing is waiting. */
export async function pushBatch({ db, api, setAside, on }, sentBefore) {
  const queued = await db.run((sql) =>
    queuedRecords(sql, { except: setAside(), limit: MAX_PUSH_RECORDS }),
  );
  if (queued.length === 0) return null;

  const batch = fitInRequest(queued);
  const sent = batch.map(({ id, updatedAt }) => id + updatedAt).join();
  // Failing means backing off, where going on would mean sending the same request without end.
  if (sent === sentBefore)
    throw new Error('The server took these records but did not return them.');

  const { refused } = await api.push(batch);
  const reasons = new Map(refused.map(({ id, reason }) => [id, reason]));
  for (const record of batch) {
    if (reasons.has(record.id)) on.refused(record, reasons.get(record.id));
  }
  return sent;
}
