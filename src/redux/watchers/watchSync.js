import { createScheduler } from '../../sync/scheduler';
import { whenever } from '../events';
import { recordsEdited } from '../slices/records';
import { entitlementConfirmed } from '../slices/session';
import { refusalsLifted } from '../slices/sync';
import { attemptSync } from '../thunks/sync';

export const watchSync =
  () =>
  (dispatch, getState, { current, lifecycle, network }) => {
    const scheduler = createScheduler(() => dispatch(attemptSync()));
    current.account.syncNow = scheduler.now;
    let { entitlement } = getState().session;

    function afterEdit({ payload: { records } }) {
      const edited = records.map(({ id }) => id).filter((id) => id in getState().sync.refused);
      if (edited.length > 0) dispatch(refusalsLifted(edited));
      scheduler.soon();
    }

    function afterConfirmation() {
      if (entitlement !== getState().session.entitlement) scheduler.now();
      ({ entitlement } = getState().session);
    }

    scheduler.now();
    return [
      scheduler.stop,
      lifecycle.onForeground(scheduler.now),
      network.onConnected(scheduler.now),
      dispatch(whenever([recordsEdited], afterEdit)),
      dispatch(whenever([entitlementConfirmed], afterConfirmation)),
    ];
  };
