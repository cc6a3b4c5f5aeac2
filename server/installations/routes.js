import { json, Router } from 'express';
import { object } from 'yup';
import { requiredText, text } from '../../core/fields.js';
import { lockUser } from '../account/users.js';
import { bodyOf, tooLarge } from '../errors.js';
import { MAX_INSTALLATIONS } from '../limits.js';

const ID = requiredText(100).label('id');
const INSTALLATION = object({ platform: requiredText(20), token: text(4096).nullable() });

async function saveInstallation(sql, userId, id, { platform, token }) {
  await lockUser(sql, userId);
  const { rowCount } = await sql.query(
    `INSERT INTO installations (user_id, id, platform, token)
     SELECT $1, $2, $3, $4
     WHERE (SELECT count(*) FROM installations WHERE user_id = $1 AND id <> $2) < $5
     ON CONFLICT (user_id, id) DO UPDATE SET platform = excluded.platform, token = excluded.token`,
    [userId, id, platform, token, MAX_INSTALLATIONS],
  );
  if (rowCount === 0)
    throw tooLarge(`An account holds at most ${MAX_INSTALLATIONS} installations.`);
}

export const installationRoutes = ({ db }) =>
  Router().put('/:id', json(), async (req, res) => {
    const id = ID.validateSync(req.params.id);
    const installation = bodyOf(req, INSTALLATION);
    await db.transaction((sql) => saveInstallation(sql, req.userId, id, installation));
    res.sendStatus(204);
  });
