import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { exportJWK, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { requestsTo } from '../../dev/testing/httpClient.js';
import { localService } from '../../dev/testing/localService.js';
import { startTestServer } from '../../dev/testing/testServer.js';
import { createGoogleVerifier } from './google.js';

const google = await generateKeyPair('RS256');
const keys = [{ ...(await exportJWK(google.publicKey)), kid: 'current' }];
const googleUrl = await localService((app) => app.get('/certs', (req, res) => res.json({ keys })));
const verifierAt = (path) =>
  createGoogleVerifier({ clientIds: ['ios', 'android'], keysUrl: googleUrl + path });
const { url, db, stop } = await startTestServer({ verifyIdToken: verifierAt('/certs') });
after(stop);

const claims = {
  iss: 'https://accounts.google.com',
  aud: 'ios',
  sub: '1001',
  exp: Date.now() / 1000 + 600,
};
const tokenWith = (changed, key = google.privateKey, kid = 'current') =>
  new SignJWT({ ...claims, ...changed }).setProtectedHeader({ alg: 'RS256', kid }).sign(key);
const signIn = async (idToken) =>
  requestsTo(url)('POST', '/auth/google', { idToken: await idToken });

test('a Google account is one user, from either platform', async () => {
  const first = await signIn(tokenWith({}));
  const second = await signIn(
    tokenWith({ aud: 'android', iss: 'accounts.google.com', name: 'Given\0 Name' }),
  );
  assert.deepEqual(
    [second.body.user.id, second.body.user.displayName, second.body.entitlement],
    [first.body.user.id, 'Given Name', null],
  );
});

test('a forged, expired or foreign token is refused, and makes no user', async () => {
  const sub = 'refused';
  const replies = await Promise.all(
    [
      tokenWith({ sub }, (await generateKeyPair('RS256')).privateKey),
      tokenWith({ sub }, google.privateKey, 'unknown'),
      tokenWith({ sub, exp: Date.now() / 1000 - 400 }),
      tokenWith({ sub, exp: undefined }),
      tokenWith({ sub, aud: 'another app' }),
      tokenWith({ sub, iss: 'another issuer' }),
      new UnsecuredJWT({ ...claims, sub }).encode(),
    ].map(signIn),
  );
  assert.deepEqual(
    replies.map(({ status }) => status),
    Array(7).fill(401),
  );
  assert.equal((await db.query('SELECT FROM users WHERE google_sub = $1', [sub])).rowCount, 0);
});

test('Google being away is not the user’s fault', async () => {
  await assert.rejects(verifierAt('/missing')(await tokenWith({})), { status: 503 });
});

test('signing out ends that session alone', async () => {
  const [phone, tablet] = await Promise.all(
    [1, 2].map(async () => requestsTo(url, (await signIn(tokenWith({}))).body.token)),
  );
  assert.equal((await phone('DELETE', '/auth/session')).status, 204);
  assert.deepEqual(
    [(await phone('GET', '/sync')).status, (await tablet('GET', '/sync')).status],
    [401, 200],
  );
});
