import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));
export const CONTENT = path.join(ROOT, 'content');
export const BUILD = path.join(ROOT, 'build');

/** What phones ship as native assets and the server serves to browsers. */
export const ASSETS = path.join(BUILD, 'assets');
export const BUILT_CONTENT = path.join(ASSETS, 'content');
export const BUILT_FONTS = path.join(ASSETS, 'fonts');
export const WEB = path.join(BUILD, 'web');
