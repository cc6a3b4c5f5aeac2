import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { DEV_ENVIRONMENT } from '../server/startDevServer.js';

/** Runs a server entry as a process of its own, on a free port. Rejects with its output if it won't start. */
export async function spawnServer(args, env) {
  const child = spawn(process.execPath, args, {
    env: { ...process.env, ...DEV_ENVIRONMENT, PORT: '0', ...env },
  });
  const exited = once(child, 'close');
  let output = '';
  const port = await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (text) => {
        output += text;
        const [, found] = String(text).match(/(?:"port":|is at http:\/\/localhost:)(\d+)/) ?? [];
        if (found) resolve(found);
      });
    }
    exited.then(() => reject(new Error(output)));
  });

  return {
    url: `http://127.0.0.1:${port}`,
    pid: child.pid,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      const [code] = await exited;
      return { code, output };
    },
  };
}
