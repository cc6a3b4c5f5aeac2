import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { aVision } from '../dev/data/records.js';
import { requestsTo, signInOverHttp } from '../dev/testing/httpClient.js';
import { spawnServer } from '../dev/testing/serverProcess.js';
import { startTestServer } from '../dev/testing/testServer.js';

// A dev server on the same database provides the session that production has no way to grant here.
const dev = await startTestServer();
after(dev.stop);

async function startProduction(t, env) {
  const server = await spawnServer(['server/index.js'], {
    DATABASE_URL: dev.databaseUrl,
    LOG_LEVEL: 'info',
    ...env,
  });
  t.after(() => server.stop('SIGKILL'));
  return server;
}

test('it won’t start with settings that are wrong, and names each', async (t) => {
  const env = {
    GOOGLE_CLIENT_IDS: '',
    PORT: 'eighty',
    PLAY_PACKAGE_NAME: 'app.furlong',
    PLAY_PRIVATE_KEY: 'secret',
  };
  const { message } = await startProduction(t, env).catch((error) => error);
  for (const name of ['GOOGLE_CLIENT_IDS', 'PORT', 'PLAY_CLIENT_EMAIL', 'PLAY_PRIVATE_KEY'])
    assert.match(message, new RegExp(name));
  assert.doesNotMatch(message, /secret/);
});

test('it refuses dev tokens and dev receipts, and a store that isn’t configured', async (t) => {
  const request = requestsTo(
    (await startProduction(t)).url,
    (await signInOverHttp(dev.url, { receipt: null })).token,
  );
  assert.equal((await request('POST', '/auth/google', { idToken: 'dev:demo' })).status, 401);
  for (const store of ['dev', 'apple', 'play']) {
    assert.equal(
      (await request('POST', '/entitlement', { store, receipt: 'active:yearly' })).status,
      422,
    );
  }
  assert.deepEqual((await request('GET', '/entitlement')).body, { entitlement: null });
});

test('it logs no token or user’s text, and stops cleanly on SIGTERM', async (t) => {
  const server = await startProduction(t);
  const { token } = await signInOverHttp(dev.url);
  await requestsTo(server.url, token)('POST', '/sync', {
    changes: [aVision({ title: 'Private hope' })],
  });
  await requestsTo(server.url, token)('POST', '/sync', '{"Private hope"');
  const { code, output } = await server.stop();
  assert.equal(code, 0);
  assert.match(output, /"path":"\/sync"/);
  assert.ok(!output.includes(token) && !output.includes('Private hope'));
});

test('behind a proxy, each client has its own sign-in limit, whatever it claims to be', async (t) => {
  const request = requestsTo(
    (await startProduction(t, { TRUSTED_PROXIES: '1', SIGN_INS_PER_MINUTE: '1' })).url,
  );
  const statuses = [];
  for (const chain of ['127.0.0.2', '127.0.0.9, 127.0.0.2', '127.0.0.3']) {
    statuses.push(
      (await request('POST', '/auth/google', { idToken: 'x' }, { 'x-forwarded-for': chain }))
        .status,
    );
  }
  assert.deepEqual(statuses, [401, 429, 401]);
});

test('its pages name the operator, as text, under security headers', async (t) => {
  const request = requestsTo((await startProduction(t, { OPERATOR_NAME: 'A <b> & Co' })).url);
  for (const page of ['/terms', '/privacy', '/delete-account']) {
    const { body, headers } = await request('GET', page);
    assert.match(String(body), /A &lt;b&gt; &amp; Co/);
    assert.equal(headers.get('x-content-type-options'), 'nosniff');
  }
});
