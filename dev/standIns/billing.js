export const TRIAL_DAYS = 7;
const PRICES = { monthly: '$3.99', yearly: '$29.99' };

/** A store that gives each user one trial, and keeps its receipts in `storage`. `manage` cancels. */
export function createFakeBilling(storage, nextOutcome = () => 'purchased') {
  const keyOf = (userId) => `dev.receipt.${userId}`;

  async function status(userId) {
    const receipt = await storage.getItem(keyOf(userId));
    return receipt ? { store: 'dev', receipt } : null;
  }

  /** Makes the store say that a subscription is 'trialing', 'active', 'cancelled' or 'expired'. */
  const setStatus = (userId, state, plan = 'monthly') =>
    storage.setItem(keyOf(userId), `${state}:${plan}`);

  return {
    status,
    restore: status,
    setStatus,
    async plans(userId) {
      const trialDays = (await status(userId)) ? 0 : TRIAL_DAYS;
      return Object.entries(PRICES).map(([plan, price]) => ({ plan, price, trialDays }));
    },
    async purchase(plan, userId) {
      const outcome = nextOutcome();
      if (outcome === 'failed') throw new Error('The store refused.');
      if (outcome !== 'purchased') return { outcome };
      await setStatus(userId, (await status(userId)) ? 'active' : 'trialing', plan);
      return { outcome, proof: await status(userId) };
    },
    manage: ({ plan }, userId) => setStatus(userId, 'cancelled', plan),
  };
}
