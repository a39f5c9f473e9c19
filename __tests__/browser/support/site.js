import { ASSETS, WEB } from '../../../scripts/paths.js';
import { startServer } from '../../support/server.js';

/**
 * The real server with the built app, behind a connection that can be spoilt.
 * `requested` lists every address asked for, by the page or its service worker.
 */
export const startSite = async ({ assets = ASSETS, ...options } = {}) => {
  const server = await startServer({ webFolders: [WEB, assets], ...options });
  const http = server.app.server;
  const [serve] = http.listeners('request');
  const requested = [];
  let fault = null;
  let held = null;

  http.removeListener('request', serve);
  http.on('request', async (request, response) => {
    requested.push(request.url);
    await held;
    const hangUp = () => request.socket.destroy();
    // The test's own calls, which stand for another phone, always get through.
    const isBrowser = request.headers['user-agent'] !== 'node';
    if (isBrowser && fault === 'unreachable') {
      hangUp();
      return;
    }
    if (isBrowser && fault === 'lostReplies' && request.url === '/api/sync') {
      response.end = hangUp;
    }
    serve(request, response);
  });

  return {
    ...server,
    requested,

    /** `unreachable`, `lostReplies` (a sync is applied, unanswered) or null. */
    setFault: kind => {
      fault = kind;
    },

    /** Holds every new request until `work` is done. */
    holdDuring: work => (held = work()),

    close: () => {
      const closing = server.close();
      http.closeAllConnections();
      return closing;
    },
  };
};
