import {
  loginSchema,
  refreshSchema,
  registerSchema,
  resetConfirmSchema,
  resetRequestSchema,
} from '@/contract/api';
import type { FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { issueResetCode, resetCodeMail, resetPassword } from '../accounts/password-reset';
import { login, logout, refresh, register } from '../accounts/sign-ins';
import { spendAttempt } from '../accounts/throttle';
import type { Database } from '../db/database';
import { callerOf } from '../http/access';
import { subscriberAddress } from '../http/address';
import type { Outbox } from '../outbox';

export const authRoutes: FastifyPluginAsyncZod<{ database: Database; outbox?: Outbox }> = async (
  app,
  { database, outbox },
) => {
  const open = { config: { access: 'anyone' } } as const;
  const throttled = {
    ...open,
    preHandler: async ({ ip }: Pick<FastifyRequest, 'ip'>) =>
      spendAttempt(database, 'address', subscriberAddress(ip)),
  };

  app.post('/auth/register', { ...throttled, schema: { body: registerSchema } }, ({ body }) =>
    register(database, body),
  );

  app.post('/auth/login', { ...throttled, schema: { body: loginSchema } }, ({ body }) =>
    login(database, body),
  );

  app.post('/auth/refresh', { ...open, schema: { body: refreshSchema } }, ({ body }) =>
    refresh(database, body.refreshToken),
  );

  app.post('/auth/logout', async (request, reply) => {
    await logout(database, callerOf(request));
    return reply.code(204).send();
  });

  app.post(
    '/auth/reset/request',
    { ...throttled, schema: { body: resetRequestSchema } },
    async ({ body: { email } }, reply) => {
      // Without mail, a new code would only undo the one that the operator gave out.
      if (outbox) {
        await spendAttempt(database, 'resetMail', email);
        const code = await issueResetCode(database, email);
        if (code) outbox.post(resetCodeMail(email, code));
      }
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/reset/confirm',
    { ...throttled, schema: { body: resetConfirmSchema } },
    async ({ body }, reply) => {
      await resetPassword(database, body);
      return reply.code(204).send();
    },
  );
};
