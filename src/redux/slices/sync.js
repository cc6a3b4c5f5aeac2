import { createAccountSlice } from './accountSlice';

export const syncSlice = createAccountSlice({
  name: 'sync',
  initialState: {
    isRunning: false,
    failure: null,
    received: 0,
    hasUnshownPull: false,
    // The entitlement under which the server last refused a push.
    pausedUnder: undefined,
    refused: {},
  },
  reducers: {
    syncStarted(state) {
      state.isRunning = true;
    },
    syncEnded(state, { payload: failure = null }) {
      Object.assign(state, { isRunning: false, failure });
    },
    pageReceived(state, { payload: { count, changed } }) {
      state.received += count;
      state.hasUnshownPull ||= changed;
    },
    pullShown(state) {
      state.hasUnshownPull = false;
    },
    pushesPaused(state, { payload: entitlement }) {
      state.pausedUnder = entitlement;
    },
    recordRefused(state, { payload: refusal }) {
      state.refused[refusal.id] = refusal;
    },
    refusalsLifted(state, { payload: ids }) {
      for (const id of ids) delete state.refused[id];
    },
  },
});

export const {
  syncStarted,
  syncEnded,
  pageReceived,
  pullShown,
  pushesPaused,
  recordRefused,
  refusalsLifted,
} = syncSlice.actions;
