import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { BOOK_SCENE } from '../../rules/catalog.js';
import { CONTENT } from '../paths.js';

const readJson = (...parts) =>
  JSON.parse(readFileSync(path.join(CONTENT, ...parts), 'utf8'));

/** Every scene, as [id, record]. A book's default has an id like `default-EXO`. */
export const readScenes = () =>
  readdirSync(path.join(CONTENT, 'scenes')).flatMap(file =>
    Object.entries(readJson('scenes', file)).map(([id, record]) => [
      id === BOOK_SCENE ? `${id}-${path.parse(file).name}` : id,
      record,
    ]),
  );

/** Every portrait, as [hero id, record]. */
export const readPortraits = () => Object.entries(readJson('portraits.json'));
