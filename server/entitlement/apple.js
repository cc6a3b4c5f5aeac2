import { SignJWT } from 'jose';
import { readSigned } from './appleSignatures.js';
import { callStore, invalidReceipt, termsOf } from './storeCalls.js';

const APPLE_ROOT_CA_G3 = '63343ABFB89A6A03EBB57E9B3F5FA7BE7C4F5C756F3017B3A8C488C3653E9179';
const APPLE_ORIGINS = {
  Production: 'https://api.storekit.apple.com',
  Sandbox: 'https://api.storekit-sandbox.apple.com',
};
const RUNNING = 1;
const IN_GRACE_PERIOD = 4;

function statusOf(status, transaction, renewal) {
  if (transaction.revocationDate) return 'expired';
  if (status === RUNNING) return renewal.autoRenewStatus === 0 ? 'cancelled' : 'active';
  return status === IN_GRACE_PERIOD ? 'past_due' : 'expired';
}

/** Apple has no request that cancels a subscription: only its subscriber can. */
export function createAppleStore({
  plans,
  bundleId,
  issuerId,
  keyId,
  privateKey,
  allowSandbox,
  rootFingerprint = APPLE_ROOT_CA_G3,
  origins = APPLE_ORIGINS,
}) {
  const environments = allowSandbox ? ['Production', 'Sandbox'] : ['Production'];

  const apiToken = () =>
    new SignJWT({ bid: bundleId })
      .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
      .setIssuer(issuerId)
      .setAudience('appstoreconnect-v1')
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(privateKey);

  async function identify(receipt) {
    const transaction = await readSigned(receipt, rootFingerprint);
    if (transaction.bundleId !== bundleId) throw invalidReceipt('is for another app');
    if (!environments.includes(transaction.environment))
      throw invalidReceipt('is from a test store');
    return `${transaction.environment}:${transaction.originalTransactionId}`;
  }

  async function look(subscriptionId) {
    const [environment, originalId] = subscriptionId.split(':');
    const reply = await callStore(
      {
        url: `${origins[environment]}/inApps/v1/subscriptions/${originalId}`,
        headers: { Authorization: `Bearer ${await apiToken()}` },
      },
      [404],
    );
    const last = reply?.data
      .flatMap((group) => group.lastTransactions)
      .find((candidate) => candidate.originalTransactionId === originalId);
    if (!last) throw invalidReceipt('is unknown to the App Store');

    const transaction = await readSigned(last.signedTransactionInfo, rootFingerprint);
    const renewal = await readSigned(last.signedRenewalInfo, rootFingerprint);
    return {
      terms: termsOf({
        status: statusOf(last.status, transaction, renewal),
        plan: plans.get(transaction.productId),
        isTrial: transaction.offerDiscountType === 'FREE_TRIAL',
        periodEnd: transaction.revocationDate ?? transaction.expiresDate,
        graceEnd: renewal.gracePeriodExpiresDate,
        customerId: transaction.appAccountToken,
      }),
    };
  }

  return { identify, look };
}
