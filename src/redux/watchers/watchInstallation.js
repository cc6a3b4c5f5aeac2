import { whenever } from '../events';
import { syncEnded } from '../slices/sync';
import { remember } from '../thunks/device';

/** Registers this installation with the server, trying again after each sync until that works. */
export const watchInstallation =
  () =>
  (dispatch, getState, { current, push, newId }) => {
    if (getState().device.installationId) return [];
    const { api } = current.account;
    const installationId = newId();

    async function register() {
      await push.register(api, installationId);
      await dispatch(remember({ installationId }));
      stop();
    }

    const stop = dispatch(
      whenever([syncEnded], ({ payload: failure }) => failure || register().catch(() => {})),
    );
    return [stop];
  };
