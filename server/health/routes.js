import { Router } from 'express';

export const healthRoutes = ({ db }) =>
  Router().get('/', async (req, res) => {
    await db.query('SELECT 1');
    res.json({ status: 'ok' });
  });
