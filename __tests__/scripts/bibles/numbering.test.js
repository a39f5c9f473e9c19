import { chapterRows, span, verseAt } from '../../../rules/scripture.js';
import { kjvLengths } from '../../../scripts/bibles/numbering/lengths.js';
import { numberBook } from '../../../scripts/bibles/numbering/numberBook.js';

/** A book as long as the KJV's but for some chapters; a verse's text is its place. */
const numbered = (bookId, lengths) => {
  const all = { ...[0, ...kjvLengths(bookId)], ...lengths };
  const rows = Object.entries(all).flatMap(([chapter, length]) =>
    span(1, length).map(verse => ({
      chapter: Number(chapter),
      verse,
      text: `${chapter}:${verse}`,
    })),
  );
  return numberBook('NEW', bookId, rows);
};

test.each([
  ['JON.1.17', { 1: 16, 2: 11 }, '2:1'],
  ['JOL.2.28', { 2: 27, 3: 5, 4: 21 }, '3:1'],
  ['JOL.3.21', { 2: 27, 3: 5, 4: 21 }, '4:21'],
  ['MAL.4.6', { 3: 24, 4: 0 }, '3:24'],
  ['DAN.5.31', { 3: 33, 4: 34, 5: 30, 6: 29 }, '6:1'],
  ['1SA.21.1', { 21: 16, 23: 28, 24: 23 }, '21:2'],
  ['1KI.22.43', { 22: 54 }, '22:43 22:44'],
  ['1CH.12.40', { 12: 41 }, '12:41'],
  ['NUM.26.1', { 25: 19 }, '26:1'],
  ['NEH.7.73', { 7: 72 }, '7:72'],
  ['ISA.64.1', { 63: 19, 64: 11 }, '63:19'],
  ['PSA.3.1', { 3: 9 }, '3:2'],
  ['PSA.51.10', { 51: 21 }, '51:12'],
  ['PSA.13.1', { 12: 9 }, '13:2'],
  ['PSA.13.1', {}, '13:1'],
  ['2CO.13.14', { 13: 13 }, '13:13'],
  ['3JN.1.14', { 1: 15 }, '1:14 1:15'],
  ['REV.13.1', { 12: 18 }, '13:1'],
])('%s, with chapter lengths %j, is %s', (ref, lengths, text) => {
  const { book, unmatched } = numbered(ref.slice(0, 3), lengths);
  expect(verseAt(book, ref).text).toBe(text);
  expect(unmatched).toEqual([]);
});

test('an unknown difference is reported, and its verses stay readable', () => {
  const { book, unmatched } = numbered('RUT', { 1: 23, 4: 21 });
  expect(unmatched).toEqual([1, 4]);
  expect(chapterRows(book, 1).at(-1).text).toBe('1:23');
  expect(chapterRows(book, 4).at(-1)).toEqual({
    verse: 22,
    text: null,
    ref: 'RUT.4.22',
  });
});
