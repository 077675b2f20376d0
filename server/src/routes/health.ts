import { sql } from 'drizzle-orm';
import type { FastifyPluginAsync } from 'fastify';

import type { Database } from '../db/database';

export const healthRoute: FastifyPluginAsync<{ database: Database }> = async (app, options) => {
  app.get('/health', { config: { access: 'anyone', rateLimit: false } }, async () => {
    await options.database.run((db) => db.execute(sql`select 1`));
    return { status: 'ok' };
  });
};
