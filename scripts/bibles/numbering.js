import fs from 'node:fs';
import path from 'node:path';
import { span } from '../../rules/scripture.js';
import { CONTENT } from '../paths.js';
import { readJson } from './files.js';
import { kjvLengths, lengthsOf } from './kjvLengths.js';

const TITLE = 'title';

const tableOf = name => {
  const file = path.join(CONTENT, 'numbering', `${name}.json`);
  return fs.existsSync(file) ? readJson(file) : {};
};

/** "2:1-3, 3:1" as the places 2.1, 2.2, 2.3 and 3.1. */
const placesIn = ranges =>
  ranges.split(',').flatMap(range => {
    const [chapter, first, last = first] = range.split(/[:-]/).map(Number);
    return span(first, last).map(verse => `${chapter}.${verse}`);
  });

const chapterOf = place => parseInt(place, 10);

/** Ranges of one length pair up; otherwise each own verse holds all the KJV's. */
const pairsOf = ([ownRanges, kjvRanges]) => {
  const own = placesIn(ownRanges);
  const kjv = kjvRanges === TITLE ? [TITLE] : placesIn(kjvRanges);
  return own.map((place, index) => [
    place,
    own.length === kjv.length ? [kjv[index]] : kjv,
  ]);
};

const fits = (pattern, lengths) =>
  Object.entries(pattern.lengths).every(
    ([chapter, length]) => (lengths[chapter - 1] ?? 0) === length,
  );

/** Own place to KJV places: the common patterns that fit, then the edition's. */
const movesOf = (editionId, bookId, lengths) => {
  const common = (tableOf('common')[bookId] ?? [])
    .filter(pattern => fits(pattern, lengths))
    .map(pattern => pattern.verses);
  const own = tableOf(editionId)[bookId] ?? {};
  return new Map([...common, own].flatMap(Object.entries).flatMap(pairsOf));
};

const ownPlaces = ({ chapter, verse, lastVerse = verse }) =>
  span(verse, lastVerse).map(number => `${chapter}.${number}`);

const kjvPlaces = bookId =>
  kjvLengths(bookId).flatMap((length, index) =>
    ownPlaces({ chapter: index + 1, verse: 1, lastVerse: length }),
  );

/** The rows with an empty one for each number skipped, up to `lengths`. */
const withoutGaps = (rows, lengths) => {
  const taken = new Set(rows.flatMap(ownPlaces));
  const skipped = lengths
    .flatMap((length, index) =>
      span(1, length).map(verse => ({ chapter: index + 1, verse })),
    )
    .filter(({ chapter, verse }) => !taken.has(`${chapter}.${verse}`));
  return [...rows, ...skipped].sort(
    (a, b) => a.chapter - b.chapter || a.verse - b.verse,
  );
};

/**
 * Gives each row the KJV places that it holds, as `kjv`. `unmatched` lists the
 * chapters where a verse is left over on either side.
 */
export const numberBook = (editionId, bookId, sourceRows) => {
  const present = sourceRows.filter(row => row.text || row.title);
  const lengths = lengthsOf(present);
  const moves = movesOf(editionId, bookId, lengths);
  const inKjv = new Set(kjvPlaces(bookId));

  const numbered = row => {
    const held = ownPlaces(row).flatMap(place => moves.get(place) ?? place);
    if (held.every(place => place === TITLE)) {
      const title = [row.title, row.text].filter(Boolean).join('\n');
      return { ...row, title, text: '', kjv: [`${row.chapter}.1`] };
    }
    return {
      ...row,
      kjv: [...new Set(held)].filter(place => inKjv.has(place)),
    };
  };

  const rows = withoutGaps(present, lengths).map(numbered);
  const held = new Set(rows.flatMap(row => row.kjv));
  const missing = [...inKjv].filter(place => !held.has(place));
  const unmatched = [
    ...missing.map(chapterOf),
    ...rows.filter(row => row.kjv.length === 0).map(row => row.chapter),
  ];

  // Verses missing from a chapter's end get a row too, so the reader can say so.
  const padded = kjvLengths(bookId).map((length, index) =>
    missing.includes(`${index + 1}.${length}`) ? length : 0,
  );
  return {
    rows: withoutGaps(rows, padded).map(row => (row.kjv ? row : numbered(row))),
    unmatched: [...new Set(unmatched)].sort((a, b) => a - b),
  };
};

/** A book in the form that rules/scripture.js reads. */
export const packBook = (id, rows) => {
  const chapters = lengthsOf(rows).map(() => []);
  for (const row of rows) {
    const { text, title, lastVerse, kjv } = row;
    const isMoved = kjv.join() !== ownPlaces(row).join();
    chapters[row.chapter - 1].push(
      text && !title && !lastVerse && !isMoved
        ? text
        : {
            ...(title && { title }),
            ...(text && { text }),
            ...(lastVerse && { lastVerse }),
            ...(isMoved && { kjv }),
          },
    );
  }
  return { id, chapters };
};
