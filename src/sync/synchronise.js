import { pull } from './pull';
import { pushBatch } from './push';
import { uploadPhotos } from './uploadPhotos';

/**
 * One round of sync. Whatever fails, the queue and the cursor stay as they were, so the round can
 * simply be run again. `round` holds the account's `db`, `api` and `photos`; `mayPush`; `setAside()`,
 * which gives the ids that the server has refused; and `on`, which is told what happens.
 */
export async function synchronise(round) {
  await pull(round);
  if (!round.mayPush) return;

  // An id leaves the queue only when its record comes back, so each push is followed by a pull.
  let sent = null;
  while ((sent = await pushBatch(round, sent))) await pull(round);

  await uploadPhotos(round);
}
