import fs from 'node:fs';
import { parseRef } from '../../rules/books.js';
import { verseAt } from '../../rules/scripture.js';
import { readJson } from './files.js';
import { bookFile, foldersOf } from './folders.js';

export { buildBibles } from './build.js';
export { listEditions } from './editions.js';

/**
 * A built edition: `book(id)` for rules/scripture.js and `verse(ref)` for a KJV
 * reference. Each gives null for what is not there.
 */
export const openEdition = (editionId, options) => {
  const folders = foldersOf(options);
  const books = new Map();
  const book = bookId => {
    if (!books.has(bookId)) {
      const file = bookFile(folders, editionId, bookId);
      books.set(bookId, fs.existsSync(file) ? readJson(file) : null);
    }
    return books.get(bookId);
  };
  const verse = ref => {
    const found = book(parseRef(ref).book);
    return found && verseAt(found, ref);
  };
  return { book, verse };
};
