import { v5 } from 'uuid';
import { mayEdit, neededToEdit } from '../../../core/entitlement';
import { prompted } from '../events';
import { entitlementConfirmed, receiptTried } from '../slices/session';

// Enough to recognise a receipt, without keeping it in plain storage.
const fingerprintOf = ({ store, receipt }, userId) => v5(`${store}:${receipt}`, userId);

const postReceipt =
  (proof) =>
  async (dispatch, getState, { current, clock }) => {
    const { api, userId } = current.account;
    try {
      const entitlement = await api.postReceipt(proof);
      dispatch(
        entitlementConfirmed({
          entitlement,
          confirmedAt: clock.now(),
          postedReceipt: fingerprintOf(proof, userId),
          isReceiptWaiting: false,
        }),
      );
    } catch (error) {
      const isRefused = error.status === 422;
      dispatch(receiptTried(!isRefused));
      if (isRefused) throw error;
    }
  };

/** The store remembers a purchase, so a receipt that couldn't be posted is found again here. */
const postNewReceipt =
  () =>
  async (dispatch, getState, { current, billing }) => {
    const { userId } = current.account;
    const proof = await billing.status(userId);
    if (proof && fingerprintOf(proof, userId) !== getState().session.postedReceipt)
      await dispatch(postReceipt(proof));
  };

const fetchEntitlement =
  () =>
  async (dispatch, getState, { current, clock }) => {
    const entitlement = await current.account.api.fetchEntitlement();
    dispatch(entitlementConfirmed({ entitlement, confirmedAt: clock.now() }));
  };

/** Where the store or the server doesn't answer, the last known entitlement stands. */
export const refreshEntitlement = () => async (dispatch) => {
  await Promise.allSettled([dispatch(postNewReceipt())]);
  await Promise.allSettled([dispatch(fetchEntitlement())]);
};

/** The one guard on editing. When the answer is no, the user is shown what it takes. */
export const checkMayEdit =
  () =>
  async (dispatch, getState, { clock }) => {
    const needed = () => neededToEdit(getState().session, clock.now());
    if (needed() === 'connection') await dispatch(refreshEntitlement());
    if (needed()) dispatch(prompted({ kind: needed() }));
    return !needed();
  };

/** Resolves to 'purchased', 'pending' or 'cancelled'. */
export const purchase =
  (plan) =>
  async (dispatch, getState, { current, billing }) => {
    const { outcome, proof } = await billing.purchase(plan, current.account.userId);
    if (outcome === 'purchased') await dispatch(postReceipt(proof));
    return outcome;
  };

/** Resolves to 'restored' or 'nothing'. */
export const restorePurchase =
  () =>
  async (dispatch, getState, { current, billing, clock }) => {
    const proof = await billing.restore(current.account.userId);
    await dispatch(proof ? postReceipt(proof) : fetchEntitlement());
    return mayEdit(getState().session.entitlement, clock.now()) ? 'restored' : 'nothing';
  };

export const manageSubscription =
  () =>
  async (dispatch, getState, { current, billing }) => {
    await billing.manage(getState().session.entitlement, current.account.userId);
    await dispatch(refreshEntitlement());
  };
