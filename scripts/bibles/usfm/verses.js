import { span } from '../../../rules/scripture.js';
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
const follow = (book, token) => {
  const { kind, text } = token;
  switch (kind) {
    case 'chapter':
      startChapter(book, token);
      return '';
    case 'verse':
      book.field = 'text';
      return wordsOf(startVerse(book, token));
    case 'heading':
    case 'title':
      book.field = kind === 'title' ? 'title' : null;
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

/** A book's `{chapter, verse, lastVerse?, text}` rows, from its plain tokens. */
export const versesOf = tokens => {
  const book = { rows: [], versesSeen: new Map() };
  for (const token of tokens) {
    const words = follow(book, token);
    if (book.row && book.field) {
      book.row[book.field] += words;
    }
  }
  // A Psalm title counts only as a verse of its own, and "[21]" is no verse.
  return book.rows
    .map(({ text, title, ...numbers }) => ({
      ...numbers,
      text: [text, title].find(words => /\p{L}/u.test(words)) ?? '',
    }))
    .sort((a, b) => a.chapter - b.chapter || a.verse - b.verse);
};
