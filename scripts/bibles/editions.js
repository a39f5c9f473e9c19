import fs from 'node:fs';
import path from 'node:path';
import { BOOKS } from '../../rules/books.js';
import { namesIn, readJson } from './files.js';
import { bookFile, foldersOf } from './folders.js';

/** Every edition's record. An import takes the place of its licensed namesake. */
export const allEditions = ({ editionsFile, importDir }) => {
  const imported = namesIn(importDir)
    .filter(name => name.endsWith('.json'))
    .map(name => readJson(path.join(importDir, name)));
  const records = [...readJson(editionsFile), ...imported];
  return [...new Map(records.map(record => [record.id, record])).values()];
};

export const builtBooks = (folders, editionId) =>
  BOOKS.filter(book => fs.existsSync(bookFile(folders, editionId, book)));

/** The catalog's `editions`: what is known, and which books of each are built. */
export const listEditions = options => {
  const folders = foldersOf(options);
  return allEditions(folders).map(edition => {
    const { id, language, name, rights, url, licensed } = edition;
    const books = builtBooks(folders, id);
    return {
      id,
      language,
      name,
      rights,
      source: url ?? null,
      installed: books.length > 0,
      ...(licensed && { licensed }),
      books,
    };
  });
};
