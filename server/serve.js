import { createApp } from './app.js';
import { readContent } from './content.js';
import { openDatabase } from './db/open.js';
import { OperatorError, reportOperatorError } from './operatorError.js';
import { WEB_FOLDERS } from './paths.js';
import { readSettings } from './settings.js';

const SIGNALS = ['SIGINT', 'SIGTERM'];

// How long requests in flight may take to finish once the server is told to stop.
const CLOSING_TIME = 3000;

const listen = async (app, { host, port }) => {
  await app.ready();
  try {
    return await app.listen({ host, port });
  } catch (error) {
    await app.close();
    throw new OperatorError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is taken. Stop what is using it, or set PORT to another.`
        : `Cannot listen on ${host} port ${port} (${error.code}). Check HOST and PORT.`,
    );
  }
};

const start = async env => {
  const settings = readSettings(env);
  const app = createApp({
    ...settings,
    content: readContent(),
    db: await openDatabase(settings.dataDir),
    webFolders: WEB_FOLDERS,
  });
  const url = await listen(app, settings);

  const close = async () => {
    const cutOff = setTimeout(
      () => app.server.closeAllConnections(),
      CLOSING_TIME,
    );
    await app.close();
    clearTimeout(cutOff);
    SIGNALS.forEach(signal => process.off(signal, close));
  };
  // Not `once`: under npm, one Ctrl-C arrives twice.
  SIGNALS.forEach(signal => process.on(signal, close));

  console.log(`Lampstep is running at ${url}`);
  if (settings.localMode) {
    console.log('Local mode is on: purchases are free.');
  }
  return { url, close };
};

/**
 * Starts the server and gives `{url, close}`. When a setting, the data folder or
 * the port stops it, it prints one line, fails the process and gives nothing.
 */
export const serve = env => start(env).catch(reportOperatorError);
