import { once } from 'node:events';
import { PassThrough } from 'node:stream';
import { Router } from 'express';
import pLimit from 'p-limit';
import { writeExport } from '../../core/export.js';
import { findUser } from '../account/users.js';
import { notSignedIn } from '../errors.js';
import { limitEachUser } from '../limits.js';
import { exportSource } from './source.js';

const EXPORTS_PER_MINUTE = 20;
// Each holds a database connection for as long as its client takes to read it.
const EXPORTS_AT_ONCE = 3;
const STALL_MS = 20_000;

function writerTo(res) {
  const output = new PassThrough();
  output.pipe(res.attachment('furlong.json'));
  return {
    write: (text) =>
      output.write(text) || once(output, 'drain', { signal: AbortSignal.timeout(STALL_MS) }),
    end: () => output.end(),
  };
}

export function exportRoutes({ db, subscriptions }) {
  const inTurn = pLimit(EXPORTS_AT_ONCE);

  return Router().get('/', limitEachUser(EXPORTS_PER_MINUTE), async (req, res) => {
    const entitlement = await subscriptions.current(req.entitlementRow);

    async function send(sql) {
      const user = await findUser(sql, req.userId);
      if (!user) throw notSignedIn();
      const { write, end } = writerTo(res);
      await writeExport({
        source: exportSource(sql, user.id),
        user,
        entitlement,
        now: Date.now(),
        write,
      });
      end();
    }

    await inTurn(
      () => res.closed || db.transaction(send, 'ISOLATION LEVEL REPEATABLE READ READ ONLY'),
    );
  });
}
