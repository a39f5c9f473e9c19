import path from 'node:path';
import { BUILT_CONTENT, CONTENT, ROOT } from '../paths.js';

/** Where built books, downloads and stamps, imports and the list of sources are. */
export const foldersOf = ({
  outDir = path.join(BUILT_CONTENT, 'bibles'),
  cacheDir = path.join(ROOT, '.cache', 'bibles'),
  importDir = path.join(ROOT, 'data', 'editions'),
  editionsFile = path.join(CONTENT, 'editions.json'),
} = {}) => ({
  outDir: path.resolve(outDir),
  cacheDir,
  importDir,
  editionsFile,
});

export const bookFile = ({ outDir }, editionId, bookId) =>
  path.join(outDir, editionId, `${bookId}.json`);

/** An imported edition's record, and beside it its text. */
export const importedFiles = ({ importDir }, editionId) => ({
  record: path.join(importDir, `${editionId}.json`),
  text: path.join(importDir, 'text', `${editionId}.json`),
});
