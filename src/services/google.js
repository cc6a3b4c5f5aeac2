import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';
import pTimeout from 'p-timeout';
import { RequestFailed, TIMEOUT_MS } from './server';

const ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

export const createGoogleSignIn = ({ clientId, redirectUri }) => ({
  /** Null when the user backs out. */
  async requestIdToken() {
    const request = new AuthRequest({
      clientId,
      redirectUri,
      scopes: ['openid', 'profile'],
      prompt: 'select_account',
    });
    const result = await request.promptAsync(ENDPOINTS);
    if (result.type === 'error' && result.params.error !== 'access_denied') throw result.error;
    if (result.type !== 'success') return null;

    const exchange = exchangeCodeAsync(
      {
        clientId,
        redirectUri,
        code: result.params.code,
        extraParams: { code_verifier: request.codeVerifier },
      },
      ENDPOINTS,
    );
    const timeout = { milliseconds: TIMEOUT_MS, message: new RequestFailed({ code: 'timeout' }) };
    return (await pTimeout(exchange, timeout)).idToken;
  },
});
