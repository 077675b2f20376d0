import type { FastifyBaseLogger } from 'fastify';

import type { Mail, Mailer } from './mailer';

export interface Outbox {
  post(mail: Mail): void;
  drain(): Promise<unknown>;
}

/** Sends in the background, so that no reply's status or delay shows whether mail went out. */
export function createOutbox(mailer: Mailer, log: FastifyBaseLogger): Outbox {
  const sending = new Set<Promise<void>>();
  return {
    post(mail) {
      const delivery = mailer(mail)
        // A mail server's own words may quote the recipient.
        .catch(({ code, responseCode }) => log.error({ code, responseCode }, 'mail was not sent'))
        .finally(() => sending.delete(delivery));
      sending.add(delivery);
    },
    drain: () => Promise.all(sending),
  };
}
