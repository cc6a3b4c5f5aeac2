import { DAY_MS } from '../../core/days.js';
import { invalidReceipt, termsOf } from '../../server/entitlement/storeCalls.js';
import { TRIAL_DAYS } from '../standIns/billing.js';

/** Takes the ID token `dev:<name>` as the user `<name>`. */
export async function verifyDevToken(idToken) {
  const [, name] = idToken.match(/^dev:(\P{C}{1,100})$/u) ?? [];
  return name ? { sub: idToken, name } : null;
}

const RECEIPT = /^(trialing|active|past_due|cancelled|expired):(monthly|yearly)$/;
const DAYS_TO_RUN = { trialing: TRIAL_DAYS, expired: 0, monthly: 30, yearly: 365 };

/** A store whose receipts are `<status>:<plan>`. It forgets them when the server stops. */
export function createDevStore() {
  const subscriptions = new Map();
  return {
    async identify(receipt, userId) {
      const [, status, plan] = receipt.match(RECEIPT) ?? [];
      if (!status) throw invalidReceipt("isn't <status>:<plan>");
      const held = subscriptions.get(userId)?.terms;
      const keepsPeriod =
        held && (status === held.status || (status === 'cancelled' && held.status !== 'expired'));
      const end = keepsPeriod
        ? held.periodEndsAt
        : Date.now() + (DAYS_TO_RUN[status] ?? DAYS_TO_RUN[plan]) * DAY_MS;
      const isTrial = status === 'trialing';
      subscriptions.set(userId, {
        terms: termsOf({
          status,
          plan,
          isTrial,
          periodEnd: end,
          graceEnd: end,
          customerId: userId,
        }),
      });
      return userId;
    },
    look: async (userId) => subscriptions.get(userId) ?? null,
  };
}
