import { DAY_MS } from '../../core/days.js';
import { mayEdit, OFFLINE_GRACE_MS, willRenew } from '../../core/entitlement.js';
import { isId } from '../../core/fields.js';
import { findUser, lockUser } from '../account/users.js';
import { ApiError } from '../errors.js';
import {
  findEntitlementRow,
  noteCheck,
  retireSubscription,
  saveEntitlement,
} from './entitlements.js';

// A store has:
//   identify(receipt, userId)  the id of the subscription that a receipt proves
//   look(subscriptionId)       {terms, replaces?, unacknowledged?}, or null while nothing is granted
//   acknowledge, cancel        where the store has such a request

const RECHECK_ENDED_MS = 10 * 60_000;
// Play's tokens stop working then, and a returning subscriber brings a new receipt.
const FORGOTTEN_AFTER_MS = 60 * DAY_MS;

const sincePeriodEnd = ({ terms }) => Date.now() - Date.parse(terms.periodEndsAt);

function isStale(row) {
  if (row.terms.status === 'expired' && sincePeriodEnd(row) > FORGOTTEN_AFTER_MS) return false;
  return Date.now() - row.checked_at > (sincePeriodEnd(row) >= 0 ? RECHECK_ENDED_MS : DAY_MS);
}

function present(row) {
  // A store's silence doesn't lock a subscriber out, but nor does it renew them for ever. This is
  // never stored, so the store is still asked.
  const isUnconfirmed = row.terms.status !== 'past_due' && sincePeriodEnd(row) > OFFLINE_GRACE_MS;
  const status = isUnconfirmed ? 'expired' : row.terms.status;
  return { ...row.terms, status, store: row.store, subscriptionId: row.subscription_id };
}

const belongsElsewhere = () =>
  new ApiError(422, 'subscription_in_use', 'This subscription belongs to another Furlong account.');

export function createSubscriptions({ db, stores, jobs, logger }) {
  async function current(row) {
    if (!row) return null;
    if (!isStale(row)) return present(row);
    const answer = await stores
      .get(row.store)
      ?.look(row.subscription_id)
      .catch((err) => logger.warn({ err }, 'store gave no answer'));
    await noteCheck(db, row, answer?.terms);
    return present({ ...row, terms: answer?.terms ?? row.terms });
  }

  /**
   * An old receipt must not displace a running subscription. Nor may any displace one that renews
   * and that we would have to cancel with the account.
   */
  function staysHeld(held, { subscriptionId, replaces, terms }) {
    if ([subscriptionId, replaces].includes(held.subscriptionId) || !mayEdit(held, Date.now()))
      return false;
    return (
      !mayEdit(terms, Date.now()) || (willRenew(held) && Boolean(stores.get(held.store)?.cancel))
    );
  }

  async function bind(sql, userId, subscription) {
    const { store, terms, replaces, unacknowledged } = subscription;
    await lockUser(sql, userId);
    // A buyer who has deleted their account can restore the subscription to a new one.
    const buyerId = terms.customerId;
    if (buyerId !== userId && isId(buyerId) && (await findUser(sql, buyerId)))
      throw belongsElsewhere();

    const held = await findEntitlementRow(sql, userId);
    const grants = mayEdit(terms, Date.now());
    if (held && staysHeld(present(held), subscription)) return held;

    if (grants && replaces) await retireSubscription(sql, store, replaces);
    if (grants && unacknowledged) await jobs.tellStore(sql, 'acknowledge', subscription);
    return saveEntitlement(sql, userId, subscription).catch((error) => {
      throw error.constraint === 'one_account_per_subscription' ? belongsElsewhere() : error;
    });
  }

  async function redeem(userId, { store, receipt }) {
    if (!stores.has(store))
      throw new ApiError(422, 'unknown_store', 'This server takes no receipts from that store.');
    const subscriptionId = await stores.get(store).identify(receipt, userId);
    const answer = await stores.get(store).look(subscriptionId);
    if (!answer)
      throw new ApiError(422, 'purchase_pending', "The store hasn't completed this purchase.");
    return present(
      await db.transaction((sql) => bind(sql, userId, { store, subscriptionId, ...answer })),
    );
  }

  async function cancel(sql, userId) {
    const row = await findEntitlementRow(sql, userId);
    if (stores.get(row?.store)?.cancel) await jobs.tellStore(sql, 'cancel', present(row));
  }

  return { current, redeem, cancel };
}
