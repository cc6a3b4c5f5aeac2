import axios from 'axios';
import { ApiError } from '../errors.js';

export const invalidReceipt = (why) => new ApiError(422, 'invalid_receipt', `This receipt ${why}.`);

/** The reply's body, or null where its status is one of `unknownIf`. */
export async function callStore(request, unknownIf = []) {
  try {
    return (await axios({ timeout: 8_000, ...request })).data;
  } catch (error) {
    if (unknownIf.includes(error.status)) return null;
    // Only the message goes on, since axios's error holds the request with its credentials.
    throw new ApiError(
      503,
      'unavailable',
      "The store isn't answering. Try again shortly.",
      new Error(error.message),
    );
  }
}

const timestamp = (time) => (time ? new Date(time).toISOString() : null);

export function termsOf({ status, plan, isTrial, periodEnd, graceEnd, customerId }) {
  if (!plan) throw invalidReceipt("isn't for a Furlong plan");
  return {
    status: status === 'active' && isTrial ? 'trialing' : status,
    plan,
    trialEndsAt: timestamp(isTrial && periodEnd),
    periodEndsAt: timestamp(periodEnd),
    graceEndsAt: timestamp(status === 'past_due' && graceEnd),
    customerId: customerId?.toLowerCase() ?? null,
  };
}
