import { json, Router } from 'express';
import { MAX_PUSH_BYTES, MAX_PUSH_RECORDS } from '../../core/merge.js';
import { requireEntitlement } from '../entitlement/routes.js';
import { badRequest, tooLarge } from '../errors.js';
import { pullAsJson } from './pull.js';
import { push } from './push.js';

export const syncRoutes = (services) =>
  Router()
    .post('/', requireEntitlement(services), json({ limit: MAX_PUSH_BYTES }), async (req, res) => {
      const changes = req.body?.changes;
      if (!Array.isArray(changes))
        throw badRequest('Send {"changes": [...]}, as application/json.');
      if (changes.length > MAX_PUSH_RECORDS)
        throw tooLarge(`Send at most ${MAX_PUSH_RECORDS} changes at a time.`);
      const refused = await services.db.transaction((sql) => push(sql, req.userId, changes));
      res.json({ refused, serverTime: Date.now() });
    })
    .get('/', async (req, res) => {
      res.type('json').send(await pullAsJson(services.db, req.userId, req.query.since));
    });
