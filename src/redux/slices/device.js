import { createAccountSlice } from './accountSlice';

/** Whether the user's database is open, and the values in it that belong to this device alone. */
export const deviceSlice = createAccountSlice({
  name: 'device',
  initialState: {
    isOpen: false,
    openError: null,
    clockOffset: 0,
    hasPulled: false,
    lastSyncedAt: null,
    lastMilestoneId: null,
    zone: null,
    installationId: null,
    mayNotify: null,
  },
  reducers: {
    accountOpened: (state, { payload }) => ({
      ...state,
      ...payload,
      isOpen: true,
      openError: null,
    }),
    accountFailedToOpen: (state, { payload }) => ({ ...state, openError: payload }),
    remembered: (state, { payload }) => ({ ...state, ...payload }),
  },
});

export const { accountOpened, accountFailedToOpen, remembered } = deviceSlice.actions;
