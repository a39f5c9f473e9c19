/* global caches */
import path from 'node:path';
import { generateSW } from 'workbox-build';

// Workbox copies these functions into the worker as text, so none of them can
// use anything from the surrounding module.

const keepOneVersionOfEachFile = {
  cacheDidUpdate: async ({ cacheName, request }) => {
    const cache = await caches.open(cacheName);
    const copies = await cache.keys(request, { ignoreSearch: true });
    await Promise.all(
      copies
        .filter(copy => copy.url !== request.url)
        .map(copy => cache.delete(copy)),
    );
  },
};

const runtimeCaching = [
  {
    // Online, the page is always the newest build; offline, the stored one.
    urlPattern: ({ request, url }) =>
      request.mode === 'navigate' && !url.pathname.startsWith('/api/'),
    handler: 'NetworkOnly',
    options: { precacheFallback: { fallbackURL: 'index.html' } },
  },
  {
    urlPattern: ({ sameOrigin, url }) =>
      sameOrigin &&
      (url.pathname === '/content/catalog.json' ||
        url.pathname.startsWith('/fonts/')),
    handler: 'NetworkFirst',
    options: { cacheName: 'unversioned', networkTimeoutSeconds: 4 },
  },
  {
    urlPattern: ({ sameOrigin, url }) =>
      sameOrigin &&
      url.pathname.startsWith('/content/') &&
      url.searchParams.has('v'),
    handler: 'CacheFirst',
    options: { cacheName: 'content', plugins: [keepOneVersionOfEachFile] },
  },
];

/** Writes sw.js, which keeps the app in `folder` and its content offline. */
export const writeServiceWorker = async folder => {
  const { warnings } = await generateSW({
    swDest: path.join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The default would skip the icon font, which lies in assets/node_modules.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 16 * 2 ** 20,
    // Leaves "/" to the navigation route. Workbox drops a lone null option.
    directoryIndex: null,
    ignoreURLParametersMatching: [],
    runtimeCaching,
    clientsClaim: true,
    skipWaiting: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  if (warnings.length > 0) {
    throw new Error(warnings.join('\n'));
  }
};
