import { DAY_MS } from './days.js';

export const OFFLINE_GRACE_MS = 3 * DAY_MS;

const isAhead = (timestamp, now) => Date.parse(timestamp) > now;

export function mayEdit(entitlement, now) {
  switch (entitlement?.status) {
    case 'trialing':
    case 'active':
      return true;
    case 'cancelled':
      return isAhead(entitlement.periodEndsAt, now);
    case 'past_due':
      return isAhead(entitlement.graceEndsAt, now);
    default:
      return false;
  }
}

export const willRenew = (entitlement) =>
  ['trialing', 'active', 'past_due'].includes(entitlement?.status);

/** What a device needs before it can edit: a 'connection', a 'subscription', or nothing. */
export function neededToEdit({ entitlement, confirmedAt }, now) {
  // What the device knows may be out of date by now, so it is no reason to ask for money.
  if (now - confirmedAt > OFFLINE_GRACE_MS) return 'connection';
  return mayEdit(entitlement, now) ? null : 'subscription';
}
