import fs from 'node:fs';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';

const HEADERS = {
  contentSecurityPolicy: {
    directives: {
      scriptSrc: ["'self'"],
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'data:', 'blob:'],
      fontSrc: ["'self'", 'data:'],
      connectSrc: ["'self'", 'data:', 'blob:'],
      upgradeInsecureRequests: null,
    },
  },
  // These three need HTTPS, and the app also runs over plain HTTP on a LAN.
  strictTransportSecurity: false,
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
};

// How Expo names its files: `index-<hash>.js`, `icon.<hash>@2x.png`.
const HASHED_FILE = /[.-][\da-f]{32}(@\dx)?\.\w+$/;

const neverChanges = ({ params, query }) =>
  HASHED_FILE.test(params['*']) ||
  (params['*'].startsWith('content/') && Boolean(query.v));

const setCaching = async (request, reply) => {
  const keep = reply.statusCode < 400 && neverChanges(request);
  reply.header(
    'cache-control',
    keep ? 'public, max-age=31536000, immutable' : 'no-cache',
  );
};

/** Serves the browser app at `/` from those of `folders` that have been built. */
export const webRoutes = async (app, { folders }) => {
  const root = folders.filter(folder => fs.existsSync(folder));
  if (root.length > 0) {
    await app.register(helmet, HEADERS);
    app.addHook('onSend', setCaching);
    await app.register(fastifyStatic, { root, dotfiles: 'ignore' });
  }
};
