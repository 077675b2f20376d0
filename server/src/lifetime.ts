import type { FastifyInstance } from 'fastify';
import { setInterval } from 'node:timers';

import type { Database } from './db/database';
import { sweepExpired } from './db/sweep';
import type { Outbox } from './outbox';

const SWEEP_EVERY_MS = 10 * 60_000;

/** Starts the app's background work, and winds everything down when the app closes. */
export function manageLifetime(app: FastifyInstance, database: Database, outbox?: Outbox): void {
  const sweeper = setInterval(() => {
    sweepExpired(database).catch((err: unknown) => app.log.error({ err }, 'sweep failed'));
  }, SWEEP_EVERY_MS).unref();

  let isClosing = false;
  app.addHook('preClose', async () => {
    isClosing = true;
    clearInterval(sweeper);
  });
  // A connection kept alive after its last reply would hold the closing server open.
  app.addHook('onSend', async (_request, reply) => {
    if (isClosing) reply.header('connection', 'close');
  });
  app.addHook('onClose', async () => {
    await outbox?.drain();
    await database.close();
  });
}
