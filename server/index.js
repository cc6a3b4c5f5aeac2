import { createGoogleVerifier } from './auth/google.js';
import { readConfig } from './config.js';
import { createAppleStore } from './entitlement/apple.js';
import { createPlayStore } from './entitlement/play.js';
import { createLogger } from './logging.js';
import { startServer } from './start.js';

try {
  const config = readConfig(process.env);
  const logger = createLogger(config.logLevel);
  const stores = new Map();
  if (config.apple) stores.set('apple', createAppleStore(config.apple));
  if (config.play) stores.set('play', createPlayStore(config.play));

  const { port, stop } = await startServer({
    config,
    logger,
    stores,
    verifyIdToken: createGoogleVerifier(config.google),
  });
  process.once('SIGTERM', stop).once('SIGINT', stop);
  logger.info({ port, stores: [...stores.keys()] }, 'listening');
} catch (error) {
  console.error(["The server can't start:", ...(error.errors ?? [error.message])].join('\n  '));
  process.exit(1);
}
