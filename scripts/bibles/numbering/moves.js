import path from 'node:path';
import { span } from '../../../rules/scripture.js';
import { CONTENT } from '../../paths.js';
import { readJson } from '../files.js';
import { kjvLengths } from './lengths.js';
import { placesOfChapters, placesOfRanges } from './places.js';

/** Stands for the KJV places of a verse that is only a Psalm's title. */
export const TITLE = 'title';

const DIFFERENCES = readJson(
  path.join(CONTENT, 'numbering', 'differences.json'),
);

// The Psalms whose title takes one verse number in the Hebrew, or two.
const SHORT_TITLES = [
  3, 4, 5, 6, 7, 8, 9, 12, 18, 19, 20, 21, 22, 30, 31, 34, 36, 38, 39, 40, 41,
  42, 44, 45, 46, 47, 48, 49, 53, 55, 56, 57, 58, 59, 61, 62, 63, 64, 65, 67,
  68, 69, 70, 75, 76, 77, 80, 81, 83, 84, 85, 88, 89, 92, 102, 108, 140, 142,
];
const LONG_TITLES = [51, 52, 54, 60];

/** Lists of one length pair up; otherwise each own verse holds all the KJV's. */
const paired = (own, kjv) =>
  own.map((place, index) => [
    place,
    own.length === kjv.length ? [kjv[index]] : kjv,
  ]);

const numberedTitles = (own, kjv) =>
  [SHORT_TITLES, LONG_TITLES].flatMap((psalms, index) => {
    const titles = Array(index + 1).fill(TITLE);
    return psalms
      .filter(psalm => own[psalm - 1] === kjv[psalm - 1] + titles.length)
      .flatMap(psalm =>
        paired(placesOfChapters(own, [psalm]), [
          ...titles,
          ...placesOfChapters(kjv, [psalm]),
        ]),
      );
  });

/** Neighbouring chapters that differ but add up keep their verses' order. */
const movedChapterBreaks = (own, kjv) => {
  const surplus = chapter => (own[chapter - 1] ?? 0) - (kjv[chapter - 1] ?? 0);
  const endOfRun = first => {
    let total = 0;
    for (let chapter = first; surplus(chapter) !== 0; chapter += 1) {
      total += surplus(chapter);
      if (total === 0) {
        return chapter;
      }
    }
    return null;
  };
  const moves = [];
  for (let first = 1; first <= kjv.length; first += 1) {
    const last = endOfRun(first);
    if (last) {
      const run = span(first, last);
      moves.push(
        ...paired(placesOfChapters(own, run), placesOfChapters(kjv, run)),
      );
      first = last;
    }
  }
  return moves;
};

const listedMoves = ({ verses }) =>
  Object.entries(verses).flatMap(([own, kjv]) =>
    paired(placesOfRanges(own), kjv === TITLE ? [TITLE] : placesOfRanges(kjv)),
  );

/**
 * How a book with these chapter lengths departs from the KJV: `moves` maps its
 * own places to KJV places, and `omitted` are KJV places it has no number for.
 */
export const movesOf = (editionId, bookId, lengths) => {
  const listed = (DIFFERENCES[bookId] ?? []).filter(
    difference =>
      difference.editions?.includes(editionId) ??
      Object.entries(difference.lengths).every(
        ([chapter, length]) => lengths[chapter - 1] === length,
      ),
  );
  const inferred = bookId === 'PSA' ? numberedTitles : movedChapterBreaks;
  return {
    moves: new Map([
      ...inferred(lengths, kjvLengths(bookId)),
      ...listed.flatMap(listedMoves),
    ]),
    omitted: listed.flatMap(({ omits }) =>
      omits ? placesOfRanges(omits) : [],
    ),
  };
};
