import { BOOKS } from '../../rules/books.js';
import { chapterCount, chapterRows, placeOf } from '../../rules/scripture.js';

// Stands for a book's last chapter until its text says which that is.
const LAST = Infinity;

const neighbour = (book, step, chapter) => {
  const other = BOOKS[BOOKS.indexOf(book) + step];
  return other && { book: other, chapter };
};

/**
 * The chapter of a book's text that holds a KJV `ref`, or the edition's own
 * `chapter` and `verse`. `start` is the index of the row to open at.
 */
export const pageAt = (text, { ref, selectsVerse, ...own }) => {
  const book = text.id;
  const place = ref ? placeOf(text, ref) : own;
  const chapter = Math.min(place.chapter, chapterCount(text));
  const rows = chapterRows(text, chapter);
  const row = rows.findLast(({ verse }) => verse <= (place.verse ?? 1));
  // A Psalm's numbered title shares the reference of the verse below it.
  const top = ref ? rows.find(other => other.ref === row.ref) : row;
  return {
    book,
    chapter,
    rows,
    start: rows.indexOf(top),
    askedFor: selectsVerse ? row : null,
    previous:
      chapter > 1 ? { book, chapter: chapter - 1 } : neighbour(book, -1, LAST),
    next:
      chapter < chapterCount(text)
        ? { book, chapter: chapter + 1 }
        : neighbour(book, 1, 1),
  };
};
