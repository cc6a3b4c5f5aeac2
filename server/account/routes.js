import { Router } from 'express';
import { deleteUser, lockUser } from './users.js';

export const accountRoutes = ({ db, subscriptions }) =>
  Router().delete('/', async (req, res) => {
    await db.transaction(async (sql) => {
      await lockUser(sql, req.userId);
      await subscriptions.cancel(sql, req.userId);
      await deleteUser(sql, req.userId);
    });
    res.sendStatus(204);
  });
