import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { CONTENT } from '../paths.js';

const readJson = (...parts) =>
  JSON.parse(readFileSync(path.join(CONTENT, ...parts), 'utf8'));

/** Every book's scenes, as [id, record]. */
export const readScenes = () =>
  readdirSync(path.join(CONTENT, 'scenes')).flatMap(file =>
    Object.entries(readJson('scenes', file)),
  );

/** Every portrait, as [hero id, record]. */
export const readPortraits = () => Object.entries(readJson('portraits.json'));
