import rateLimit from '@fastify/rate-limit';
import { sql } from 'kysely';
import { authRoutes } from './auth/routes.js';
import { billingRoutes } from './billing/routes.js';
import { Refusal } from './http/refusal.js';
import { reportRoutes } from './reports/routes.js';
import { syncRoutes } from './sync/routes.js';

const HEADERS = {
  'cache-control': 'no-store',
  'x-content-type-options': 'nosniff',
};

/** Everything under /api. A new feature is a folder and a line here. */
export const apiRoutes = async app => {
  app.addHook('onRequest', async (_request, reply) => {
    reply.headers(HEADERS);
  });
  await app.register(rateLimit, {
    global: false,
    errorResponseBuilder: () => new Refusal('too_many_requests'),
  });

  app.get('/health', async () => {
    await sql`select 1`.execute(app.db);
    return { status: 'ok' };
  });
  app.register(authRoutes);
  app.register(syncRoutes);
  app.register(reportRoutes);
  app.register(billingRoutes);
};
