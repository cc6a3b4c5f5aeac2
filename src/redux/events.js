import { addListener, createAction, isAnyOf } from '@reduxjs/toolkit';

/** The user has left, or been sent to sign in again. Its payload is what Welcome should say, if anything. */
export const signedOut = createAction('signedOut');

/** Something should be put to the user: `{kind, ...details}`. */
export const prompted = createAction('prompted');

/** Calls `effect` after each of the given actions. Dispatching it gives the function that stops that. */
export const whenever = (actions, effect) =>
  addListener({ matcher: isAnyOf(...actions), effect: (action) => effect(action) });
