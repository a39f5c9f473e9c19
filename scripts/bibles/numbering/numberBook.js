import { kjvLengths, lengthsOf } from './lengths.js';
import { movesOf, TITLE } from './moves.js';
import { parsePlace, placesOfChapters, placesOfRow } from './places.js';

/** The rows in order, with an empty one for each number up to `lengths` skipped. */
const withoutGaps = (rows, lengths) => {
  const taken = new Set(rows.flatMap(placesOfRow));
  const skipped = placesOfChapters(lengths).filter(place => !taken.has(place));
  return [...rows, ...skipped.map(parsePlace)].sort(
    (a, b) => a.chapter - b.chapter || a.verse - b.verse,
  );
};

const entryOf = row => {
  const { text, title, lastVerse, kjv } = row;
  const isMoved = kjv.join() !== placesOfRow(row).join();
  return text && !title && !lastVerse && !isMoved
    ? text
    : {
        ...(title && { title }),
        ...(text && { text }),
        ...(lastVerse && { lastVerse }),
        ...(isMoved && { kjv }),
      };
};

const pack = (id, rows) => {
  const chapters = lengthsOf(rows).map(() => []);
  rows.forEach(row => chapters[row.chapter - 1].push(entryOf(row)));
  return { id, chapters };
};

/**
 * Matches a book's rows with the KJV's verses. Gives the `book` in the form that
 * rules/scripture.js reads, and the chapters left `unmatched`, in which one side
 * or the other has a verse too many.
 */
export const numberBook = (editionId, bookId, sourceRows) => {
  const present = sourceRows.filter(row => row.text || row.title);
  const lengths = lengthsOf(present);
  const { moves, omitted } = movesOf(editionId, bookId, lengths);
  const inKjv = new Set(placesOfChapters(kjvLengths(bookId)));

  const numbered = row => {
    const places = placesOfRow(row).flatMap(place => moves.get(place) ?? place);
    if (places.every(place => place === TITLE)) {
      const title = [row.title, row.text].filter(Boolean).join('\n');
      return { ...row, title, text: '', kjv: [`${row.chapter}.1`] };
    }
    return { ...row, kjv: [...new Set(places)].filter(at => inKjv.has(at)) };
  };

  const rows = withoutGaps(present, lengths).map(numbered);
  const held = new Set([...omitted, ...rows.flatMap(row => row.kjv)]);
  const missing = [...inKjv].filter(place => !held.has(place)).map(parsePlace);
  const extra = rows.filter(row => row.kjv.length === 0);

  // Verses missing from a chapter's end get rows too, so the reader can say so.
  const padded = withoutGaps(rows, lengthsOf(missing)).map(row =>
    row.kjv ? row : numbered(row),
  );
  const chapters = new Set([...missing, ...extra].map(row => row.chapter));
  return {
    book: pack(bookId, padded),
    unmatched: [...chapters].sort((a, b) => a - b),
  };
};
