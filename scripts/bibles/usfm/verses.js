import { span } from '../../../rules/scripture.js';
import { tidy } from '../cleaning/text.js';
import { faultAt } from './tokens.js';

const MOST_CHAPTERS = 151;
const MOST_VERSES = 200;

const CHAPTER_NUMBER = /^\s*(\d+)(?:\s|$)/;

// "7", the joined "7-8", or a part such as "7b".
const VERSE_NUMBER = /^\s*(\d+)([a-z])?(?:[-–,](\d+)[a-z]?)?(?:\s|$)/;

const wordsOf = text =>
  text
    .replace(/\n|\/\//g, ' ')
    .replace(/~/g, '\u00a0')
    .normalize();

const startChapter = (book, token) => {
  const chapter = Number(token.text.match(CHAPTER_NUMBER)?.[1]);
  if (!(chapter >= 1 && chapter <= MOST_CHAPTERS)) {
    throw faultAt(token, '\\c needs a chapter number');
  }
  if (book.versesSeen.has(chapter)) {
    throw faultAt(token, `chapter ${chapter} appears twice`);
  }
  book.versesSeen.set(chapter, new Set());
  Object.assign(book, { chapter, row: null });
};

const startVerse = (book, token) => {
  const [number, first, part, last = first] =
    token.text.match(VERSE_NUMBER) ?? [];
  const [verse, lastVerse] = [Number(first), Number(last)];
  if (!(verse >= 1 && verse <= lastVerse && lastVerse <= MOST_VERSES)) {
    throw faultAt(token, '\\v needs a verse number such as 7 or 7-8');
  }
  const { chapter, row } = book;
  if (!chapter) {
    throw faultAt(token, '\\v comes before any \\c');
  }
  const continues = part && verse === (row?.lastVerse ?? row?.verse);
  const seen = book.versesSeen.get(chapter);
  for (const taken of span(continues ? verse + 1 : verse, lastVerse)) {
    if (seen.has(taken)) {
      throw faultAt(token, `verse ${chapter}:${taken} appears twice`);
    }
    seen.add(taken);
  }
  if (!continues) {
    book.row = { chapter, verse, text: '', title: '' };
    book.rows.push(book.row);
  }
  if (lastVerse > book.row.verse) {
    book.row.lastVerse = lastVerse;
  }
  return ` ${token.text.slice(number.length)}`;
};

/** Follows a marker, and gives the words that it adds to the open verse. */
const follow = (book, token, previous) => {
  const { kind, text } = token;
  switch (kind) {
    case 'chapter':
      startChapter(book, token);
      return '';
    case 'verse':
      // In `\d \v 1 Of David`, the verse opens with its Psalm's title.
      book.field =
        previous?.kind === 'title' && !previous.text.trim() ? 'title' : 'text';
      return wordsOf(startVerse(book, token));
    case 'heading':
      book.field = null;
      return '';
    case 'title':
      book.field = book.row?.text.trim() ? null : 'title';
      return wordsOf(text);
    case 'line':
    case 'paragraph': {
      const gap = kind === 'line' || book.inPoetry ? '\n' : ' ';
      Object.assign(book, { field: 'text', inPoetry: kind === 'line' });
      return gap + wordsOf(text);
    }
    case 'space':
      return ` ${wordsOf(text)}`;
    default:
      return wordsOf(text);
  }
};

// "[21]" stands where some editions omit a verse.
const hasWords = text => /\p{L}/u.test(text);

/** A title that is all its verse holds is left for the numbering to recognise. */
const finished = ({ text, title, ...numbers }) =>
  hasWords(text) && hasWords(title)
    ? { ...numbers, text, title: tidy(title) }
    : { ...numbers, text: [text, title].find(hasWords) ?? '' };

/** A book's `{chapter, verse, lastVerse?, text, title?}` rows, from its plain tokens. */
export const versesOf = tokens => {
  const book = { rows: [], versesSeen: new Map() };
  for (const [index, token] of tokens.entries()) {
    const words = follow(book, token, tokens[index - 1]);
    if (book.row && book.field) {
      book.row[book.field] += words;
    }
  }
  return book.rows
    .map(finished)
    .sort((a, b) => a.chapter - b.chapter || a.verse - b.verse);
};
