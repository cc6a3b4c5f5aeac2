import cors from 'cors';
import express from 'express';
import { readConfig } from '../../server/config.js';
import { createLogger } from '../../server/logging.js';
import { startServer } from '../../server/start.js';
import { DATABASE_URL } from './postgres.js';
import { createDevStore, verifyDevToken } from './standIns.js';

export const DEV_ENVIRONMENT = {
  DATABASE_URL,
  // Anyone who reaches this server can sign in as anyone.
  HOST: '127.0.0.1',
  LOG_LEVEL: 'warn',
  GOOGLE_CLIENT_IDS: 'none',
  OPERATOR_NAME: 'This development server',
  SUPPORT_EMAIL: 'support@furlong.example',
  SIGN_INS_PER_MINUTE: '100000',
  REQUESTS_PER_MINUTE: '1000000',
};

const LOCAL_PAGES = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/** The real server with stand-in sign-in and store. `site` is a folder to serve beside the API. */
export function startDevServer({ env, site, ...overrides }) {
  const config = readConfig({ ...DEV_ENVIRONMENT, ...env });
  const front = [site ? express.static(site) : cors({ origin: LOCAL_PAGES })];
  return startServer({
    config,
    logger: createLogger(config.logLevel),
    verifyIdToken: verifyDevToken,
    stores: new Map([['dev', createDevStore()]]),
    front,
    ...overrides,
  });
}
