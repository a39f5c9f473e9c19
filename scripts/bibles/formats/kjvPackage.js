import { BOOKS } from '../../../rules/books.js';
import { packageFile, readJson } from '../files.js';

/** The `kjv` package keys its verses as "Genesis 1:1", in Bible order. */
export const readKjvPackage = () => {
  const verses = readJson(packageFile('kjv', 'json', 'verses-1769.json'));
  const books = [];
  for (const [key, text] of Object.entries(verses)) {
    const [chapter, verse] = key.split(' ').at(-1).split(':').map(Number);
    if (chapter === 1 && verse === 1) {
      books.push([]);
    }
    books.at(-1).push({ chapter, verse, text });
  }
  return Object.fromEntries(books.map((rows, index) => [BOOKS[index], rows]));
};
