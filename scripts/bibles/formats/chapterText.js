import { strFromU8, unzipSync } from 'fflate';
import { BOOKS } from '../../../rules/books.js';

const CHAPTER_FILE = /\.(\d+)\.(\d+)\.txt$/;

// A verse runs from its number up to the next line that is not indented.
const VERSE = /^(\d+)(?:-(\d+))?(.*(?:\n .*)*)/gm;

/** A zip of `<name>.<book number>.<chapter>.txt` files. */
export const readChapterText = ({ archive }) => {
  const files = unzipSync(archive, {
    filter: ({ name }) => CHAPTER_FILE.test(name),
  });
  const books = BOOKS.map(() => []);
  for (const [name, bytes] of Object.entries(files)) {
    const [, book, chapter] = name.match(CHAPTER_FILE).map(Number);
    books[book - 1][chapter - 1] = [...strFromU8(bytes).matchAll(VERSE)].map(
      ([, verse, lastVerse, text]) => ({
        chapter,
        verse: Number(verse),
        ...(lastVerse && { lastVerse: Number(lastVerse) }),
        text,
      }),
    );
  }
  return Object.fromEntries(
    books.map((chapters, index) => [BOOKS[index], chapters.flat()]),
  );
};
