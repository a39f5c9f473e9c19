const urlOf = (path, version) =>
  `/content/${path}${version ? `?v=${version}` : ''}`;

/** A file of built content, parsed. With a version, it is fetched only once. */
export const readAsset = async (path, version) => {
  const response = await fetch(urlOf(path, version));
  if (!response.ok) {
    throw new Error(`Could not load ${path}: HTTP ${response.status}`);
  }
  return response.json();
};

/** Whether the worker serves this page, which a forced reload rules out. */
const startWorker = async workers => {
  const takeover = new Promise(resolve =>
    workers.addEventListener('controllerchange', resolve, { once: true }),
  );
  const { active } = await workers.register('/sw.js');
  if (!workers.controller && active?.state !== 'activated') {
    await takeover;
  }
  return Boolean(workers.controller);
};

const loadedFonts = async () => {
  await document.fonts.ready;
  return performance
    .getEntriesByType('resource')
    .map(entry => new URL(entry.name).pathname)
    .filter(pathname => pathname.startsWith('/fonts/'));
};

/**
 * Has the service worker store the app, these files and the fonts in use.
 * It does its best and never throws: online, the app works without it.
 */
export const keepOffline = async (paths, version) => {
  const workers = navigator.serviceWorker;
  if (!workers || !(await startWorker(workers).catch(() => false))) {
    return;
  }
  const urls = new Set([
    urlOf('catalog.json'),
    ...paths.map(path => urlOf(path, version)),
    ...(await loadedFonts()),
  ]);
  await Promise.allSettled(
    [...urls].map(async url => (await fetch(url)).arrayBuffer()),
  );
};
