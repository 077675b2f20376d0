import type { FastifyInstance } from 'fastify';

import type { Database } from './db/database';
import { sweepExpired } from './db/sweep';
import type { Outbox } from './outbox';

const SWEEP_EVERY_MS = 10 * 60_000;

/** Node would wait for connections that are kept alive after a reply, or that never asked anything. */
function hangUpAfterLastReply(app: FastifyInstance): void {
  let inFlight = 0;
  let isClosing = false;
  function hangUpIfDone(): void {
    if (isClosing && inFlight === 0) app.server.closeAllConnections();
  }

  app.server.on('request', (_request, response) => {
    inFlight += 1;
    response.once('close', () => {
      inFlight -= 1;
      hangUpIfDone();
    });
  });
  app.addHook('preClose', async () => {
    isClosing = true;
    hangUpIfDone();
  });
}

/** Starts the app's background work, and winds everything down when the app closes. */
export function manageLifetime(app: FastifyInstance, database: Database, outbox?: Outbox): void {
  const sweeper = setInterval(() => {
    sweepExpired(database).catch((err: unknown) => app.log.error({ err }, 'sweep failed'));
  }, SWEEP_EVERY_MS).unref();

  hangUpAfterLastReply(app);
  app.addHook('onClose', async () => {
    clearInterval(sweeper);
    await outbox?.drain();
    await database.close();
  });
}
