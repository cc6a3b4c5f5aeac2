import { mayEdit } from '../../../core/entitlement';
import { synchronise } from '../../sync/synchronise';
import { prompted } from '../events';
import { refreshQueries } from '../queries';
import {
  pageReceived,
  pullShown,
  pushesPaused,
  recordRefused,
  syncEnded,
  syncStarted,
} from '../slices/sync';
import { remember } from './device';
import { refreshEntitlement } from './subscription';
import { reread } from './workingSet';

// A smaller difference may be no more than the time that the reply took.
const CLOCK_TOLERANCE_MS = 2_000;

function listenerFor(dispatch, getState, clock) {
  return {
    async serverTime(serverTime) {
      const clockOffset = serverTime - clock.now();
      if (Math.abs(clockOffset - getState().device.clockOffset) > CLOCK_TOLERANCE_MS)
        await dispatch(remember({ clockOffset }));
    },
    page: (page) => dispatch(pageReceived(page)),
    // Not after each page, since half a pull can hold a child without its parent.
    async caughtUp() {
      if (getState().sync.hasUnshownPull) {
        await dispatch(reread());
        dispatch(pullShown());
        dispatch(refreshQueries('Records'));
      }
      if (!getState().device.hasPulled) await dispatch(remember({ hasPulled: true }));
    },
    refused: ({ id, type, title }, reason) => dispatch(recordRefused({ id, type, title, reason })),
    upload: () => dispatch(refreshQueries('Unsent')),
  };
}

const pauseUnlessRenewed =
  (refusedUnder) =>
  async (dispatch, getState, { clock }) => {
    await dispatch(refreshEntitlement());
    const { entitlement } = getState().session;
    if (entitlement !== refusedUnder && mayEdit(entitlement, clock.now())) return;
    dispatch(pushesPaused(entitlement));
    dispatch(prompted({ kind: 'subscription' }));
  };

/** One round of sync, for the scheduler. Resolves to whether it went through. */
export const attemptSync =
  () =>
  async (anyDispatch, getState, { current, clock }) => {
    const { account } = current;
    // A round can outlive its user's sign-out, and must not speak to the next user's store.
    const dispatch = (action) => current.account === account && anyDispatch(action);

    const { entitlement } = getState().session;

    dispatch(syncStarted());
    try {
      const mayPush = getState().sync.pausedUnder !== entitlement;
      await synchronise({
        ...account,
        mayPush,
        setAside: () => Object.keys(getState().sync.refused),
        on: listenerFor(dispatch, getState, clock),
      });
      if (mayPush) await dispatch(remember({ lastSyncedAt: clock.now() }));
      dispatch(syncEnded());
      return true;
    } catch (error) {
      if (error.code === 'entitlement_required') await dispatch(pauseUnlessRenewed(entitlement));
      if (!error.reason && current.account === account) console.warn(error);
      dispatch(syncEnded(error.reason ?? 'unexpected'));
      return false;
    } finally {
      dispatch(refreshQueries('Unsent'));
    }
  };

export const syncNow =
  () =>
  (dispatch, getState, { current }) =>
    current.account?.syncNow();
