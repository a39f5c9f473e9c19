import { fileURLToPath } from 'node:url';

const inPackage = folder =>
  fileURLToPath(new URL(`../${folder}`, import.meta.url));

export const CONTENT = inPackage('content');

/** The browser app and its content. Both are served at `/`. */
export const WEB_FOLDERS = ['build/web', 'build/assets'].map(inPackage);
