import type { FastifyInstance, FastifyRequest } from 'fastify';

import { Refusal } from '../refusal';

const strictUtf8 = new TextDecoder('utf-8', { fatal: true });

async function parseJson(_request: FastifyRequest, body: Buffer): Promise<unknown> {
  if (body.length === 0) return undefined;
  try {
    return JSON.parse(strictUtf8.decode(body));
  } catch {
    throw new Refusal('invalid_json');
  }
}

/**
 * Fastify's parser would turn broken UTF-8 into other text, and refuse a whole push for one key
 * named `__proto__`. Such a key is harmless here: zod drops it, and `data` is only serialised.
 */
export function acceptOnlyJson(app: FastifyInstance): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'buffer' }, parseJson);
}
