import { createSlice } from '@reduxjs/toolkit';
import { signedOut } from '../events';

/** A slice that belongs to the signed-in user, and so is emptied when they leave. */
export const createAccountSlice = (options) =>
  createSlice({
    ...options,
    extraReducers: (builder) => builder.addCase(signedOut, () => options.initialState),
  });
