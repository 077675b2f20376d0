import { API_LIMITS, pullQuerySchema, pushSchema } from '@/contract/api';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import type { Database } from '../db/database';
import { callerOf } from '../http/access';
import { pull } from '../sync/pull';
import { push } from '../sync/push';

export const syncRoutes: FastifyPluginAsyncZod<{ database: Database }> = async (
  app,
  { database },
) => {
  const config = { access: 'cloudPlan' } as const;

  app.post(
    '/sync/push',
    { config, bodyLimit: API_LIMITS.pushBytes, schema: { body: pushSchema } },
    (request) => push(database, callerOf(request).account.id, request.body.rows),
  );

  app.get(
    '/sync/pull',
    { config, schema: { querystring: pullQuerySchema } },
    async (request, reply) => {
      const json = await pull(database, callerOf(request), request.query.since ?? null);
      return reply.type('application/json').send(json);
    },
  );
};
