import { readKjvPackage } from '../formats/kjvPackage.js';

/** The number of each chapter's last verse, from a book's rows. */
export const lengthsOf = rows => {
  const lengths = [];
  for (const { chapter, verse, lastVerse = verse } of rows) {
    lengths[chapter - 1] = lastVerse;
  }
  return Array.from(lengths, length => length ?? 0);
};

let byBook;

/** How many verses each chapter of a book has in the KJV. */
export const kjvLengths = bookId => {
  byBook ??= new Map(
    Object.entries(readKjvPackage()).map(([id, rows]) => [id, lengthsOf(rows)]),
  );
  return byBook.get(bookId);
};
