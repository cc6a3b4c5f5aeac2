import { once } from 'node:events';
import { PassThrough } from 'node:stream';
import { Router } from 'express';
import { writeExport } from '../../core/export.js';
import { findUser } from '../account/users.js';
import { limitEachUser } from '../limits.js';
import { exportSource } from './source.js';

const EXPORTS_PER_MINUTE = 20;
const STALL_MS = 20_000;

export const exportRoutes = ({ db, subscriptions }) =>
  Router().get('/', limitEachUser(EXPORTS_PER_MINUTE), async (req, res) => {
    const entitlement = await subscriptions.current(req.entitlementRow);
    const output = new PassThrough();
    output.pipe(res.attachment('furlong.json'));
    const write = (text) =>
      output.write(text) || once(output, 'drain', { signal: AbortSignal.timeout(STALL_MS) });

    await db.transaction(async (sql) => {
      const user = await findUser(sql, req.userId);
      await writeExport({
        source: exportSource(sql, req.userId),
        user,
        entitlement,
        now: Date.now(),
        write,
      });
    }, 'ISOLATION LEVEL REPEATABLE READ READ ONLY');
    output.end();
  });
