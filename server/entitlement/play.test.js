import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { generateKeyPair, jwtVerify } from 'jose';
import { DAY_MS } from '../../core/days.js';
import { signInOverHttp } from '../../dev/testing/httpClient.js';
import { eventually, localService } from '../../dev/testing/localService.js';
import { startTestServer } from '../../dev/testing/testServer.js';
import { createPlayStore } from './play.js';

const PURCHASES = '/androidpublisher/v3/applications/app.furlong/purchases';
const serviceAccount = await generateKeyPair('RS256');
const purchases = new Map();

const origin = await localService((app) =>
  app
    .post('/token', async (req, res) => {
      await jwtVerify(req.body.assertion, serviceAccount.publicKey, {
        issuer: 'service',
        audience: `${origin}/token`,
        requiredClaims: ['scope'],
      });
      res.json({ access_token: 'granted', expires_in: 3600 });
    })
    .use((req, res, next) =>
      req.get('authorization') === 'Bearer granted' ? next() : res.sendStatus(401),
    )
    .get(`${PURCHASES}/subscriptionsv2/tokens/:token`, ({ params }, res) =>
      purchases.has(params.token) ? res.json(purchases.get(params.token)) : res.sendStatus(400),
    )
    .post(
      `${PURCHASES}/subscriptions/furlong.monthly/tokens/:token\\:acknowledge`,
      ({ params }, res) => {
        purchases.get(params.token).acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
        res.sendStatus(204);
      },
    )
    .post(`${PURCHASES}/subscriptionsv2/tokens/:token\\:cancel`, ({ params, body }, res) => {
      const purchase = purchases.get(params.token);
      if (purchase.isAway) return res.sendStatus(503);
      purchase.cancellation = body.cancellationContext.cancellationType;
      res.json({});
    }),
);

const store = createPlayStore({
  plans: new Map([['furlong.monthly', 'monthly']]),
  packageName: 'app.furlong',
  clientEmail: 'service',
  privateKey: serviceAccount.privateKey,
  origin,
  tokenUrl: `${origin}/token`,
});
const server = await startTestServer({ stores: new Map([['play', store]]) });
after(server.stop);

function buy(state, { offerPhase, ...fields } = {}) {
  const token = randomUUID();
  const item = {
    productId: 'furlong.monthly',
    expiryTime: new Date(Date.now() + DAY_MS).toISOString(),
    offerPhase,
  };
  purchases.set(token, {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    lineItems: [item],
    ...fields,
  });
  return token;
}

async function redeem(receipt) {
  const user = await signInOverHttp(server.url, { receipt: null });
  const { body } = await user.request('POST', '/entitlement', { store: 'play', receipt });
  return { user, outcome: body.error?.code ?? body.entitlement.status };
}

test('Play’s states become the five statuses, and anything else grants nothing', async () => {
  const cases = [
    [buy('ACTIVE', { offerPhase: { freeTrial: {} } }), 'trialing'],
    [buy('ACTIVE'), 'active'],
    [buy('CANCELED'), 'cancelled'],
    [buy('IN_GRACE_PERIOD'), 'past_due'],
    [buy('ON_HOLD'), 'expired'],
    [buy('PENDING'), 'purchase_pending'],
    ['unknown', 'invalid_receipt'],
    [`other/../${buy('ACTIVE')}`, 'invalid_receipt'],
  ];
  for (const [receipt, expected] of cases) assert.equal((await redeem(receipt)).outcome, expected);
});

test('a subscription that replaces another retires it', async () => {
  const old = buy('ACTIVE');
  const { user } = await redeem(old);
  await redeem(buy('ACTIVE', { linkedPurchaseToken: old }));
  assert.equal((await user.request('GET', '/entitlement')).body.entitlement.status, 'expired');
});

test('a new purchase is acknowledged', async () => {
  const token = buy('ACTIVE', { acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING' });
  assert.equal((await redeem(token)).outcome, 'active');
  await eventually(
    () => purchases.get(token).acknowledgementState === 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED',
  );
});

test('deleting the account cancels the subscription, through an outage and a restart', async () => {
  const token = buy('ACTIVE', { isAway: true });
  assert.equal((await (await redeem(token)).user.request('DELETE', '/account')).status, 204);
  const hurry = async () =>
    (
      await server.db.query(
        "UPDATE pgboss.job SET start_after = now() WHERE name = 'tell-store' AND state = 'retry'",
      )
    ).rowCount;
  await eventually(hurry);
  await server.restart();
  purchases.get(token).isAway = false;

  const traces = () =>
    server.db.query("SELECT FROM pgboss.job WHERE data ->> 'subscriptionId' = $1", [token]);
  await eventually(async () => (await hurry()) === 0 && (await traces()).rowCount === 0);
  assert.equal(purchases.get(token).cancellation, 'USER_REQUESTED_STOP_RENEWALS');
});
