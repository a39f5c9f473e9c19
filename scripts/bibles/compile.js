import { cleanBook } from './cleaning/cleanBook.js';
import { readJson } from './files.js';
import { importedFiles } from './folders.js';
import { readChapterText } from './formats/chapterText.js';
import { readKjvPackage } from './formats/kjvPackage.js';
import { readSwordZText } from './formats/swordZText.js';
import { readWebPackage } from './formats/webPackage.js';
import { kjvLengths } from './numbering/lengths.js';
import { numberBook } from './numbering/numberBook.js';

export const IMPORTED = 'imported';

// Each gives `{<book id>: [{chapter, verse, lastVerse?, text}]}`.
const READERS = {
  'kjv-package': readKjvPackage,
  'web-package': readWebPackage,
  'chapter-text': readChapterText,
  'sword-ztext': readSwordZText,
  [IMPORTED]: ({ folders, edition }) =>
    readJson(importedFiles(folders, edition.id).text),
};

const countsOf = source => ({
  numberedEntries: Object.values(source).flat().length,
  chaptersNumberedUnlikeKjv: Object.entries(source).flatMap(([bookId, rows]) =>
    kjvLengths(bookId).filter(
      (length, index) =>
        rows.filter(row => row.chapter === index + 1).length !== length,
    ),
  ).length,
});

/** Cleans and numbers a source's books; `unmatched` names chapters as "EXO 8". */
export const compileBooks = (editionId, source) => {
  const results = Object.entries(source).map(([bookId, rows]) =>
    numberBook(editionId, bookId, cleanBook(editionId, bookId, rows)),
  );
  return {
    books: results.map(({ book }) => book),
    unmatched: results.flatMap(({ book, unmatched }) =>
      unmatched.map(chapter => `${book.id} ${chapter}`),
    ),
  };
};

const faultsOf = (edition, source, unmatched) => [
  ...Object.entries(countsOf(source))
    .filter(([name, count]) => count !== edition[name])
    .map(([name, count]) => `${name} is ${count}, not ${edition[name]}`),
  ...unmatched.map(chapter => `${chapter} is not mapped to the KJV`),
];

/** An edition's books. A built-in one must be just what its record describes. */
export const compileEdition = (edition, { folders, archive }) => {
  const source = READERS[edition.format]({ edition, folders, archive });
  const { books, unmatched } = compileBooks(edition.id, source);
  const faults =
    edition.format === IMPORTED ? [] : faultsOf(edition, source, unmatched);
  if (faults.length > 0) {
    throw new Error(`${edition.id}: ${faults.join('; ')}`);
  }
  return books;
};
