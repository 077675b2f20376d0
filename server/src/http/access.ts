import type { FastifyInstance, FastifyRequest } from 'fastify';

import { type Caller, findCaller } from '../accounts/caller';
import type { Database } from '../db/database';
import { Refusal } from '../refusal';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. Left out, it is any account that is signed in. */
    access?: 'anyone' | 'cloudPlan';
  }
  interface FastifyRequest {
    caller: Caller | undefined;
  }
}

export function callerOf({ caller }: Pick<FastifyRequest, 'caller'>): Caller {
  if (!caller) throw new Refusal('unauthorized');
  return caller;
}

/** Checks the token and the plan of every request, before its body is read. */
export function guardRoutes(app: FastifyInstance, database: Database): void {
  app.decorateRequest('caller');
  app.addHook('preParsing', async (request) => {
    if (request.is404) throw new Refusal('not_found');
    const { access } = request.routeOptions.config;
    if (access === 'anyone') return;

    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (token) request.caller = await findCaller(database, token);
    const { account, serverTime } = callerOf(request);
    if (access === 'cloudPlan' && (account.cloudExpiresAt ?? 0) <= serverTime) {
      throw new Refusal('plan_inactive');
    }
  });
}
