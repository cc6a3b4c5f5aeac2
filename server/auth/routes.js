import { json, Router } from 'express';
import { object } from 'yup';
import { requiredText } from '../../core/fields.js';
import { tidyLine } from '../../core/text.js';
import { findOrCreateUser } from '../account/users.js';
import { findEntitlementRow } from '../entitlement/entitlements.js';
import { ApiError, bodyOf, notSignedIn } from '../errors.js';
import { endSession, resumeSession, startSession } from './sessions.js';

const SIGN_IN = object({ idToken: requiredText(8192) });

const bearerOf = (req) => req.get('authorization')?.match(/^Bearer (\S+)$/i)?.[1];

export const requireSession =
  ({ db }) =>
  async (req, res, next) => {
    const token = bearerOf(req);
    const session = token && (await resumeSession(db, token));
    if (!session) throw notSignedIn();
    req.userId = session.userId;
    req.entitlementRow = session.entitlementRow;
    res.set('Cache-Control', 'no-store');
    next();
  };

export const signInRoutes = ({ db, verifyIdToken, subscriptions }) =>
  Router().post('/', json(), async (req, res) => {
    const identity = await verifyIdToken(bodyOf(req, SIGN_IN).idToken);
    if (!identity) {
      throw new ApiError(
        401,
        'invalid_token',
        "This ID token has expired, or Google didn't issue it for Furlong.",
      );
    }
    const user = await findOrCreateUser(db, identity.sub, tidyLine(identity.name ?? ''));
    const entitlement = await subscriptions.current(await findEntitlementRow(db, user.id));
    res
      .set('Cache-Control', 'no-store')
      .json({ token: await startSession(db, user.id), user, entitlement });
  });

export const signOutRoutes = ({ db }) =>
  Router().delete('/', async (req, res) => {
    await endSession(db, bearerOf(req));
    res.sendStatus(204);
  });
