import Fastify from 'fastify';
import { createCatalog } from '../rules/catalog.js';
import { MINUTE } from '../rules/dates.js';
import { apiRoutes } from './api.js';
import { createErrorHandler, createMessages } from './http/errors.js';
import { acceptJson } from './http/json.js';
import { Refusal } from './http/refusal.js';
import { webRoutes } from './web/routes.js';

// Enough for any body but a sync's, which has a limit of its own.
const BODY_LIMIT = 8 * 1024;

/** The server, not yet listening. Closing it closes the database too. */
export const createApp = ({
  db,
  content,
  webFolders,
  localMode,
  trustProxy,
  logStream,
}) => {
  const messageOf = createMessages(content.refusals);
  const handleError = createErrorHandler(messageOf);
  const app = Fastify({
    logger: { level: 'warn', stream: logStream },
    bodyLimit: BODY_LIMIT,
    requestTimeout: 2 * MINUTE,
    trustProxy,
    frameworkErrors: handleError,
  });

  app.decorate('db', db);
  app.decorate('catalog', createCatalog(content));
  app.decorate('localMode', localMode);
  app.decorate('messageOf', messageOf);
  app.decorateRequest('caller', null);
  app.addHook('onClose', () => db.destroy());

  acceptJson(app);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((request, reply) =>
    handleError(new Refusal('not_found'), request, reply),
  );
  app.register(apiRoutes, { prefix: '/api' });
  app.register(webRoutes, { folders: webFolders });
  return app;
};
