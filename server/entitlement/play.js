import { SignJWT } from 'jose';
import { callStore, invalidReceipt, termsOf } from './storeCalls.js';

const GOOGLE_TOKEN_URL = 'https://oauth2.googleapis.com/token';
const PLAY_ORIGIN = 'https://androidpublisher.googleapis.com';
const UNKNOWN_TOKEN = [400, 404, 410];
const TOKEN_MARGIN_MS = 60_000;

// The states left out are pending ones, which grant nothing.
const STATUS_OF_STATE = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  SUBSCRIPTION_STATE_CANCELED: 'cancelled',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'past_due',
  SUBSCRIPTION_STATE_ON_HOLD: 'expired',
  SUBSCRIPTION_STATE_PAUSED: 'expired',
  SUBSCRIPTION_STATE_EXPIRED: 'expired',
};

function accessTokens({ clientEmail, privateKey, tokenUrl }) {
  let held = { expiresAt: 0 };
  return async () => {
    if (Date.now() < held.expiresAt) return held.token;
    const assertion = await new SignJWT({
      scope: 'https://www.googleapis.com/auth/androidpublisher',
    })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(clientEmail)
      .setAudience(tokenUrl)
      .setIssuedAt()
      .setExpirationTime('1h')
      .sign(privateKey);
    const grant = await callStore({
      method: 'post',
      url: tokenUrl,
      data: new URLSearchParams({
        grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        assertion,
      }),
    });
    held = {
      token: grant.access_token,
      expiresAt: Date.now() + grant.expires_in * 1000 - TOKEN_MARGIN_MS,
    };
    return held.token;
  };
}

/** A receipt is Play's purchase token, which also names the subscription. */
export function createPlayStore({
  plans,
  packageName,
  origin = PLAY_ORIGIN,
  tokenUrl = GOOGLE_TOKEN_URL,
  ...account
}) {
  const accessToken = accessTokens({ ...account, tokenUrl });

  const call = async (method, path, data) =>
    callStore(
      {
        method,
        url: `${origin}/androidpublisher/v3/applications/${packageName}/purchases/${path}`,
        headers: { Authorization: `Bearer ${await accessToken()}` },
        data,
      },
      UNKNOWN_TOKEN,
    );

  async function findPurchase(token) {
    const purchase = await call('get', `subscriptionsv2/tokens/${token}`);
    if (!purchase) throw invalidReceipt('is unknown to Google Play');
    return { purchase, item: purchase.lineItems?.find(({ productId }) => plans.has(productId)) };
  }

  async function identify(receipt) {
    // It goes into an address, so it may hold nothing that could change the path.
    if (!/^[\w-][\w.-]{0,1999}$/.test(receipt)) throw invalidReceipt("isn't a purchase token");
    return receipt;
  }

  async function look(token) {
    const { purchase, item } = await findPurchase(token);
    const status = STATUS_OF_STATE[purchase.subscriptionState];
    if (!status) return null;
    const buyer =
      purchase.externalAccountIdentifiers ??
      purchase.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
    return {
      terms: termsOf({
        status,
        plan: plans.get(item?.productId),
        isTrial: Boolean(item?.offerPhase?.freeTrial),
        periodEnd: item?.expiryTime,
        graceEnd: item?.expiryTime,
        customerId: buyer?.obfuscatedExternalAccountId,
      }),
      replaces: purchase.linkedPurchaseToken,
      unacknowledged: purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
    };
  }

  /** Play refunds a purchase that isn't acknowledged within three days. */
  async function acknowledge(token) {
    const { item } = await findPurchase(token);
    await call('post', `subscriptions/${item.productId}/tokens/${token}:acknowledge`, {});
  }

  const cancel = (token) =>
    call('post', `subscriptionsv2/tokens/${token}:cancel`, {
      cancellationContext: { cancellationType: 'USER_REQUESTED_STOP_RENEWALS' },
    });

  return { identify, look, acknowledge, cancel };
}
