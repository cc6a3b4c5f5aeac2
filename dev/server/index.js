import { parseArgs } from 'node:util';
import { ensureDevDatabase } from './postgres.js';
import { startDevServer } from './startDevServer.js';

const { site } = parseArgs({ options: { site: { type: 'string' } } }).values;

await ensureDevDatabase();
const { port, stop } = await startDevServer({ env: process.env, site });
process.once('SIGTERM', stop).once('SIGINT', stop);
console.log(`${site ? 'Furlong' : 'The API'} is at http://localhost:${port}`);
