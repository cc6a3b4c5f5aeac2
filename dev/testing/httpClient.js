import { randomUUID } from 'node:crypto';
import { FormData, request as send } from 'undici';
import { MAX_PUSH_RECORDS } from '../../core/merge.js';

/**
 * Gives `request(method, path, body)`, which resolves to `{status, headers, body}` whatever the
 * status. It avoids `fetch`, which under load costs more than the server does.
 */
export function requestsTo(url, token) {
  return async (method, path, body, extraHeaders) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const reply = await send(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...extraHeaders,
      },
      body: isJson && typeof body !== 'string' ? JSON.stringify(body) : body,
    });
    const headers = new Map(Object.entries(reply.headers));
    const read = headers.get('content-type')?.includes('json')
      ? reply.body.json()
      : reply.body.arrayBuffer().then(Buffer.from);
    return { status: reply.statusCode, headers, body: await read };
  };
}

async function bodyOf(reply) {
  const { status, body } = await reply;
  if (status >= 400)
    throw Object.assign(new Error(body.error.message), { status, code: body.error.code });
  return body;
}

export async function pullAll(api, since) {
  const records = [];
  let page = { cursor: since, more: true };
  while (page.more) {
    page = await api.pull(page.cursor);
    records.push(...page.changes);
  }
  return { records, cursor: page.cursor };
}

/** A user of a dev server, seen from outside the app. They have a trial unless `receipt` says otherwise. */
export async function signInOverHttp(
  url,
  { name = randomUUID(), receipt = 'trialing:monthly' } = {},
) {
  const { token, user } = await bodyOf(
    requestsTo(url)('POST', '/auth/google', { idToken: `dev:${name}` }),
  );
  const request = requestsTo(url, token);
  const client = {
    ...{ name, token, user, request },
    subscribe: (text) => bodyOf(request('POST', '/entitlement', { store: 'dev', receipt: text })),
    push: (changes) => bodyOf(request('POST', '/sync', { changes })),
    pull: (since) =>
      bodyOf(request('GET', since ? `/sync?since=${encodeURIComponent(since)}` : '/sync')),
    async pushAll(records) {
      for (let from = 0; from < records.length; from += MAX_PUSH_RECORDS) {
        const { refused } = await client.push(records.slice(from, from + MAX_PUSH_RECORDS));
        if (refused.length > 0) throw new Error(refused[0].reason);
      }
    },
    living: async (type) =>
      (await pullAll(client)).records.filter((record) => record.type === type && !record.deletedAt),
    upload(id, bytes) {
      const form = new FormData();
      form.append('id', id);
      form.append('photo', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
      return request('POST', '/photos', form);
    },
  };
  if (receipt) await client.subscribe(receipt);
  return client;
}
