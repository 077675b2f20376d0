import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { deleteAccount } from '../accounts/accounts';
import type { Database } from '../db/database';
import { callerOf } from '../http/access';

export const accountRoutes: FastifyPluginAsyncZod<{ database: Database }> = async (
  app,
  { database },
) => {
  app.get('/account', async (request) => callerOf(request).account);

  app.delete('/account', async (request, reply) => {
    const { account } = callerOf(request);
    await deleteAccount(database, account);
    // Whoever restores an older backup needs these lines to delete the accounts again.
    request.log.warn({ accountId: account.id }, 'account deleted');
    return reply.code(204).send();
  });
};
