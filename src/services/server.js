import { create } from 'axios';

export const TIMEOUT_MS = 15_000;
const TRANSFER_TIMEOUT_MS = 90_000;

/** A failed request. `code` is the server's; `reason` is what the user can be told. */
export class RequestFailed extends Error {
  constructor({ status, code, message }) {
    super(message);
    this.status = status;
    this.code = code;
    this.reason = status === 429 || status >= 500 ? 'unavailable' : code;
  }
}

function clientWith(options, onFailure) {
  const client = create({ timeout: TIMEOUT_MS, ...options });
  client.interceptors.response.use(
    (response) => response.data,
    ({ response, code, message }) => {
      const unanswered = { code: code === 'ECONNABORTED' ? 'timeout' : 'offline', message };
      const failure = new RequestFailed({
        ...unanswered,
        status: response?.status,
        ...response?.data?.error,
      });
      onFailure?.(failure);
      throw failure;
    },
  );
  return client;
}

/** One user's client. `disconnect` abandons its requests, so that none is answered after sign-out. */
function connect(options, token, onSessionEnded) {
  const headers = { Authorization: `Bearer ${token}` };
  const connection = new AbortController();
  const lasting = clientWith({ ...options, headers });
  const http = clientWith({ ...options, headers, signal: connection.signal }, ({ status }) => {
    if (status === 401) onSessionEnded();
  });
  const transfer = { timeout: TRANSFER_TIMEOUT_MS };

  return {
    push: (changes) => http.post('/sync', { changes }, transfer),
    pull: (since) => http.get('/sync', { ...transfer, params: { since } }),
    uploadPhoto(id, part) {
      const form = new FormData();
      form.append('id', id);
      form.append('photo', part);
      return http.post('/photos', form, transfer);
    },
    photoSource: (path) => ({ uri: http.getUri({ url: path }), headers, cacheKey: path }),
    fetchEntitlement: async () => (await http.get('/entitlement')).entitlement,
    postReceipt: async (proof) => (await http.post('/entitlement', proof)).entitlement,
    saveInstallation: (id, installation) => http.put(`/installations/${id}`, installation),
    endSession: () => lasting.delete('/auth/session'),
    deleteAccount: () => lasting.delete('/account', transfer),
    disconnect: () => connection.abort(),
  };
}

/** `options` are axios's, and hold at least `baseURL`. */
export function createServerClient(options) {
  const http = clientWith(options);
  return {
    signIn: (idToken) => http.post('/auth/google', { idToken }),
    connect: (token, onSessionEnded) => connect(options, token, onSessionEnded),
    pageUrl: (name) => http.getUri({ url: name }),
  };
}
