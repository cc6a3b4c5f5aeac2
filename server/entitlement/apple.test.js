import assert from 'node:assert/strict';
import { randomInt } from 'node:crypto';
import { after, test } from 'node:test';
import { generateKeyPair, jwtVerify } from 'jose';
import { DAY_MS } from '../../core/days.js';
import { createAppleSigner } from '../../dev/testing/appleSigner.js';
import { signInOverHttp } from '../../dev/testing/httpClient.js';
import { localService } from '../../dev/testing/localService.js';
import { startTestServer } from '../../dev/testing/testServer.js';
import { createAppleStore } from './apple.js';
import { readSigned } from './appleSignatures.js';

const apple = await createAppleSigner();
const apiKey = await generateKeyPair('ES256');
const subscriptions = new Map();

const origin = await localService((app) =>
  app.get('/inApps/v1/subscriptions/:id', async (req, res) => {
    await jwtVerify(req.get('authorization').slice(7), apiKey.publicKey, {
      audience: 'appstoreconnect-v1',
      issuer: 'issuer',
      requiredClaims: ['bid', 'exp'],
    });
    const { status, transaction, renewal, isAway } = subscriptions.get(req.params.id);
    if (isAway) return res.sendStatus(500);
    const signed = {
      signedTransactionInfo: await apple.sign(transaction),
      signedRenewalInfo: await apple.sign(renewal),
    };
    res.json({
      data: [{ lastTransactions: [{ originalTransactionId: req.params.id, status, ...signed }] }],
    });
  }),
);

const store = createAppleStore({
  plans: new Map([['furlong.yearly', 'yearly']]),
  bundleId: 'app.furlong',
  issuerId: 'issuer',
  keyId: 'key',
  privateKey: apiKey.privateKey,
  rootFingerprint: apple.rootFingerprint,
  origins: { Production: origin },
});
const { url, db, stop } = await startTestServer({ stores: new Map([['apple', store]]) });
after(stop);

function buy({ status = 1, renewal = { autoRenewStatus: 1 }, ...fields } = {}) {
  const transaction = {
    bundleId: 'app.furlong',
    environment: 'Production',
    productId: 'furlong.yearly',
    originalTransactionId: String(randomInt(1e12)),
    expiresDate: Date.now() + 7 * DAY_MS,
    ...fields,
  };
  subscriptions.set(transaction.originalTransactionId, { status, transaction, renewal });
  return subscriptions.get(transaction.originalTransactionId);
}

const newUser = () => signInOverHttp(url, { receipt: null });
const outcomeOf = ({ body }) => body.error?.code ?? body.entitlement?.status;
const post = async (user, receipt) =>
  outcomeOf(await user.request('POST', '/entitlement', { store: 'apple', receipt: await receipt }));
const redeem = (user, subscription) => post(user, apple.sign(subscription.transaction));
const statusOf = async (user) => outcomeOf(await user.request('GET', '/entitlement'));

test('Apple’s states become the five statuses', async () => {
  const states = [
    [{ offerDiscountType: 'FREE_TRIAL' }, 'trialing', 200],
    [{ offerType: 1, offerDiscountType: 'PAY_UP_FRONT' }, 'active', 200],
    [{ renewal: { autoRenewStatus: 0 } }, 'cancelled', 200],
    [{ renewal: { autoRenewStatus: 0 }, expiresDate: Date.now() }, 'cancelled', 403],
    [{ status: 4, renewal: { gracePeriodExpiresDate: Date.now() + DAY_MS } }, 'past_due', 200],
    [{ status: 4, renewal: { gracePeriodExpiresDate: Date.now() } }, 'past_due', 403],
    [{ status: 3 }, 'expired', 403],
    [{ revocationDate: Date.now() }, 'expired', 403],
  ];
  for (const [state, ...expected] of states) {
    const user = await newUser();
    assert.deepEqual(
      [
        await redeem(user, buy(state)),
        (await user.request('POST', '/sync', { changes: [] })).status,
      ],
      expected,
    );
  }
});

test('a receipt that Apple didn’t sign, or didn’t sign for Furlong, grants nothing', async () => {
  const [user, forger] = [await newUser(), await createAppleSigner()];
  const { transaction } = buy();
  const receipts = [
    'not a receipt',
    forger.sign(transaction),
    forger.sign(transaction, apple.chain),
    forger.sign(transaction, [forger.chain[0], ...apple.chain.slice(1)]),
    forger.sign(transaction, [...forger.chain.slice(0, 2), apple.chain[2]]),
    apple.sign({ ...transaction, signedDate: Date.now() + 9 * DAY_MS }),
    apple.sign({ ...transaction, bundleId: 'another.app' }),
    apple.sign({ ...transaction, environment: 'Sandbox' }),
    apple.sign(buy({ productId: 'another.product' }).transaction),
  ];
  for (const receipt of receipts) assert.equal(await post(user, receipt), 'invalid_receipt');
  assert.equal(await statusOf(user), undefined);
});

test('a certificate for another purpose signs no receipt', async () => {
  const signer = await createAppleSigner({ leafOid: '1.2.3.4' });
  await assert.rejects(readSigned(await signer.sign({}), signer.rootFingerprint), {
    code: 'invalid_receipt',
  });
});

test('a subscription serves one account, until that account is deleted', async () => {
  const [buyer, stranger] = [await newUser(), await newUser()];
  const [named, unnamed] = [buy({ appAccountToken: buyer.user.id }), buy()];
  assert.equal(await redeem(stranger, named), 'subscription_in_use');
  assert.equal(await redeem(buyer, unnamed), 'active');
  assert.equal(await redeem(stranger, unnamed), 'subscription_in_use');
  await buyer.request('DELETE', '/account');
  assert.equal(await redeem(stranger, named), 'active');
});

test('an old receipt doesn’t displace a running subscription', async () => {
  const user = await newUser();
  await redeem(user, buy());
  assert.equal(await redeem(user, buy({ status: 2 })), 'active');
});

async function statusOnceStale(user, subscription, change) {
  Object.assign(subscription, change);
  await db.query("UPDATE entitlements SET checked_at = now() - interval '2 days'");
  return statusOf(user);
}

test('what is known is checked again once it is stale', async () => {
  const [user, subscription] = [await newUser(), buy()];
  await redeem(user, subscription);
  subscription.status = 5;
  assert.deepEqual(
    [await statusOf(user), await statusOnceStale(user, subscription)],
    ['active', 'expired'],
  );
});

test('Apple’s silence neither renews a subscriber for ever, nor locks one out for good', async () => {
  for (const [daysSinceEnd, whileSilent] of [
    [1, 'active'],
    [90, 'expired'],
  ]) {
    const [user, subscription] = [
      await newUser(),
      buy({ expiresDate: Date.now() - daysSinceEnd * DAY_MS }),
    ];
    await redeem(user, subscription);
    assert.equal(await statusOnceStale(user, subscription, { isAway: true }), whileSilent);
    subscription.transaction.expiresDate = Date.now() + DAY_MS;
    assert.equal(await statusOnceStale(user, subscription, { isAway: false }), 'active');
  }
});
