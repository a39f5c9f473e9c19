import { createApp } from '../../server/app.js';
import { readContent } from '../../server/content.js';
import { openMemoryDatabase } from '../../server/db/open.js';

/**
 * The real server on an in-memory database and a free loopback port. `content`
 * replaces the real `lessons`, `heroes` or `refusals`; any other option goes to
 * createApp.
 */
export const startServer = async ({
  localMode = true,
  content,
  ...options
} = {}) => {
  const db = await openMemoryDatabase();
  const app = createApp({
    db,
    localMode,
    content: { ...readContent(), ...content },
    webFolders: [],
    ...options,
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return { url, app, db, close: () => app.close() };
};
