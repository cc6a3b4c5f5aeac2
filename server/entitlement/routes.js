import { json, Router } from 'express';
import { object } from 'yup';
import { mayEdit } from '../../core/entitlement.js';
import { requiredText } from '../../core/fields.js';
import { ApiError, bodyOf } from '../errors.js';
import { limitEachUser } from '../limits.js';

// Each one spends some of the quota that a store gives the whole server.
const RECEIPTS_PER_MINUTE = 60;
const RECEIPT = object({ store: requiredText(20), receipt: requiredText(20_000) });

export const requireEntitlement =
  ({ subscriptions }) =>
  async (req, res, next) => {
    if (!mayEdit(await subscriptions.current(req.entitlementRow), Date.now())) {
      throw new ApiError(403, 'entitlement_required', 'Making changes needs a subscription.');
    }
    next();
  };

export const entitlementRoutes = ({ subscriptions }) =>
  Router()
    .get('/', async (req, res) => {
      res.json({ entitlement: await subscriptions.current(req.entitlementRow) });
    })
    .post('/', limitEachUser(RECEIPTS_PER_MINUTE), json(), async (req, res) => {
      res.json({ entitlement: await subscriptions.redeem(req.userId, bodyOf(req, RECEIPT)) });
    });
