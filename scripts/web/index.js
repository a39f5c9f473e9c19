import fs from 'node:fs/promises';
import path from 'node:path';
import { runExpo } from '../expo.js';
import { WEB } from '../paths.js';
import { whenStale } from '../whenStale.js';

const INPUTS = [
  'app.json',
  'babel.config.cjs',
  'content/startFailure.json',
  'index.js',
  'metro.config.cjs',
  'package-lock.json',
  'public',
  'rules',
  'scripts/web',
  'src',
];

const exportApp = async folder => {
  await runExpo(['export', '--platform', 'web', '--output-dir', folder]);
  // Workbox is slow to load, and most starts rebuild nothing.
  const { writeServiceWorker } = await import('./serviceWorker.js');
  await writeServiceWorker(folder);
};

/** Builds the browser app into build/web when its sources have changed. */
export const buildWeb = ({ log }) =>
  whenStale(
    { name: 'web', inputs: INPUTS, outputs: [path.join(WEB, 'sw.js')] },
    async () => {
      log('Building the browser app…');
      // Built aside, so that a failed build leaves the last good one in place.
      const draft = `${WEB}-${process.pid}`;
      try {
        await exportApp(draft);
        await fs.rm(WEB, { recursive: true, force: true });
        await fs.rename(draft, WEB);
      } finally {
        await fs.rm(draft, { recursive: true, force: true });
      }
    },
  );
