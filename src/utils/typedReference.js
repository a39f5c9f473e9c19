import { chapterCount, chapterRows } from '../../rules/scripture.js';
import { bookSearches } from './bookSearch';

const HAN_DIGITS = '零一二三四五六七八九';
const HAN_UNITS = { 十: 10, 百: 100 };
const HAN_NUMBER = /[零一二三四五六七八九十百]+(?=[章篇節节])/g;

const hanValue = numeral =>
  numeral.match(/[^零十百]?[十百]|./g).reduce((sum, part) => {
    const digit = HAN_DIGITS.indexOf(part[0]);
    const unit = HAN_UNITS[part.slice(-1)] ?? 1;
    return sum + (digit < 0 ? 1 : digit) * unit;
  }, 0);

const CHAPTER = /(\d+)(?!\d)\s*[章篇장편節节절]?/;
const VERSE = /[\s:.,、。vの第제]*(?:(\d+)\s*(?:[節节절ab]|ff?)?)?/;
// A range or a list opens at its start, so its other numbers go unread.
const MORE = /(?:\s*(?:[-‐–—−~〜ー至到,.;、]|から|부터)[^a-z]*)?[\s。]*/;
const NUMBERS = new RegExp(
  `^${CHAPTER.source}${VERSE.source}${MORE.source}$`,
  'i',
);

/** Each way to cut a text into a name and numbers: a name may hold digits too. */
const readingsOf = text =>
  [
    ...[...text.matchAll(/\d+/g)].flatMap(({ index }) => {
      const [, chapter, verse] = NUMBERS.exec(text.slice(index)) ?? [];
      return chapter
        ? {
            name: text.slice(0, index).replace(/[\s第제]+$/, ''),
            chapter: Number(chapter),
            verse: verse && Number(verse),
          }
        : [];
    }),
    { name: text, chapter: 1 },
  ].filter(({ name }) => /\p{L}/u.test(name));

/**
 * What was typed as `{book, chapter, verse?}`, or else `{problem, name?}`.
 * See bookSearches for `bookNames` and `languages`.
 */
export const readReference = (typed, bookNames, languages) => {
  const readings = readingsOf(
    typed.normalize('NFKC').trim().replace(HAN_NUMBER, hanValue),
  );
  if (readings.length === 0) {
    return { problem: 'unreadable' };
  }
  const searches = bookSearches(bookNames, languages);
  for (const search of searches) {
    for (const { name, ...numbers } of readings) {
      const books = search(name);
      if (books.length === 1) {
        return { book: books[0], ...numbers };
      }
    }
  }
  const [{ name }] = readings;
  if (searches.some(search => search(name).length > 1)) {
    return { problem: 'manyBooks', name };
  }
  // Digits after a word are numbers that could not be read.
  return /\p{L}.*\d/u.test(name)
    ? { problem: 'unreadable' }
    : { problem: 'unknownBook', name };
};

/**
 * Checks a read reference against an edition's book, in its own numbers. Gives
 * `{book, chapter, verse?}`, with a `problem` and the `last` number if it is not there.
 */
export const checkReference = (reference, text) => {
  const chapters = chapterCount(text);
  // "Jude 5" is a verse, as Jude has one chapter.
  const namesVerse =
    chapters === 1 && reference.verse === undefined && reference.chapter > 1;
  const place = namesVerse
    ? { ...reference, chapter: 1, verse: reference.chapter }
    : reference;
  const lastRow = chapterRows(text, place.chapter).pop();
  if (!lastRow) {
    return { ...place, problem: 'noChapter', last: chapters };
  }
  const last = lastRow.lastVerse ?? lastRow.verse;
  return place.verse < 1 || place.verse > last
    ? { ...place, problem: 'noVerse', last }
    : place;
};
