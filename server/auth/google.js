import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { ApiError } from '../errors.js';

const GOOGLE_KEYS_URL = 'https://www.googleapis.com/oauth2/v3/certs';
const ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

/** Gives a function from an ID token to `{sub, name}`, or to null if Google didn't issue it for us. */
export function createGoogleVerifier({ clientIds, keysUrl = GOOGLE_KEYS_URL }) {
  const keys = createRemoteJWKSet(new URL(keysUrl));
  const keyFor = (header, token) =>
    keys(header, token).catch((error) => {
      if (
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys
      )
        throw error;
      throw new ApiError(503, 'unavailable', "Google isn't answering. Try again shortly.", error);
    });

  return async (idToken) => {
    try {
      const { payload } = await jwtVerify(idToken, keyFor, {
        algorithms: ['RS256'],
        issuer: ISSUERS,
        audience: clientIds,
        requiredClaims: ['sub', 'exp'],
        clockTolerance: 300,
      });
      return { sub: payload.sub, name: payload.name };
    } catch (error) {
      if (error instanceof errors.JOSEError) return null;
      throw error;
    }
  };
}
