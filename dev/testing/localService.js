import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import express from 'express';

/** Stands in on loopback for Google or a store. It doesn't keep the process alive. */
export async function localService(addRoutes) {
  const app = express().use(express.json(), express.urlencoded());
  addRoutes(app);
  const server = app.listen(0, '127.0.0.1').unref();
  server.on('connection', (socket) => socket.unref());
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}

export async function eventually(holds) {
  const deadline = Date.now() + 30_000;
  while (!(await holds())) {
    if (Date.now() > deadline) throw new Error(`Never true: ${holds}`);
    await sleep(25);
  }
}
