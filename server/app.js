import { constants } from 'node:zlib';
import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import { accountRoutes } from './account/routes.js';
import { requireSession, signInRoutes, signOutRoutes } from './auth/routes.js';
import { entitlementRoutes } from './entitlement/routes.js';
import { answerWithError, notFound } from './errors.js';
import { exportRoutes } from './export/routes.js';
import { healthRoutes } from './health/routes.js';
import { installationRoutes } from './installations/routes.js';
import { limitEachAddress, limitEachUser } from './limits.js';
import { logRequests } from './logging.js';
import { pageRoutes } from './pages/routes.js';
import { photoRoutes } from './photos/routes.js';
import { syncRoutes } from './sync/routes.js';

// Records are mostly random ids, so harder compression costs time and saves little.
const QUICK_COMPRESSION = { level: 1, brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } } };

/**
 * `services` is `{config, logger, db, jobs, subscriptions, verifyIdToken}`, and `front` is any
 * middleware that should see a request before the API does.
 */
export function createApp(services, front = []) {
  const { config, logger } = services;
  const signedIn = [requireSession(services), limitEachUser(config.requestsPerMinute)];

  return express()
    .set('trust proxy', config.trustedProxies)
    .disable('etag')
    .use(...front, logRequests(logger), helmet(), compression(QUICK_COMPRESSION))
    .use('/sync', signedIn, syncRoutes(services))
    .use('/photos', signedIn, photoRoutes(services))
    .use('/entitlement', signedIn, entitlementRoutes(services))
    .use('/installations', signedIn, installationRoutes(services))
    .use('/export', signedIn, exportRoutes(services))
    .use('/account', signedIn, accountRoutes(services))
    .use('/auth/session', signedIn, signOutRoutes(services))
    .use('/auth/google', limitEachAddress(config.signInsPerMinute), signInRoutes(services))
    .use('/health', healthRoutes(services))
    .use(pageRoutes(services))
    .use((req, res, next) => next(notFound('There is no such route.')))
    .use(answerWithError);
}
