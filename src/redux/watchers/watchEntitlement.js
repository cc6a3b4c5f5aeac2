import { refreshEntitlement } from '../thunks/subscription';

const EVERY_MS = 15 * 60_000;

export const watchEntitlement =
  () =>
  (dispatch, getState, { lifecycle, network }) => {
    const refresh = () => dispatch(refreshEntitlement());
    const timer = setInterval(refresh, EVERY_MS);
    refresh();
    return [
      () => clearInterval(timer),
      lifecycle.onForeground(refresh),
      network.onConnected(refresh),
    ];
  };
