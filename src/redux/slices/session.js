import { createSlice } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { signedOut } from '../events';

const initialState = {
  user: null,
  entitlement: null,
  confirmedAt: 0,
  postedReceipt: null,
  isReceiptWaiting: false,
  notice: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_, { payload }) => ({ ...initialState, ...payload }),
    receiptTried: (state, { payload: isReceiptWaiting }) => ({ ...state, isReceiptWaiting }),
    entitlementConfirmed(state, { payload: { entitlement, ...rest } }) {
      // Sync resumes after a 403 only when this object changes.
      if (!shallowEqual(state.entitlement, entitlement)) state.entitlement = entitlement;
      Object.assign(state, rest);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(signedOut, (_, { payload }) => ({ ...initialState, notice: payload })),
});

export const { signedIn, receiptTried, entitlementConfirmed } = sessionSlice.actions;
