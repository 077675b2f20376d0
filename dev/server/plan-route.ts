import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { changePlan } from '../../server/src/accounts/accounts';
import type { Database } from '../../server/src/db/database';
import { callerOf } from '../../server/src/http/access';

const planChangeSchema = z
  .strictObject({
    proUnlocked: z.boolean(),
    cloudExpiresAt: z.int().min(0).max(Date.UTC(9999, 0)).nullable(),
  })
  .partial()
  .refine((change) => Object.keys(change).length > 0);

/** Stands in for a store telling the server of a purchase, for the signed-in account alone. */
export const planRoute: FastifyPluginAsyncZod<{ database: Database }> = async (app, options) => {
  app.post('/dev/plan', { schema: { body: planChangeSchema } }, async (request, reply) => {
    await changePlan(options.database, callerOf(request).account.email, request.body);
    return reply.code(204).send();
  });
};
