import { parseRef } from './books.js';

/*
 * The only reader of a built book: `{id, chapters: [[entry]]}`, in the edition's
 * own numbering. Each entry takes the next verse number and is one of
 * - a string: a verse that has the same number in the KJV;
 * - `{text?, title?, lastVerse?, kjv?}`: `title` is a Psalm title, `lastVerse`
 *   ends joined verses, and `kjv` lists the KJV places ("1.17") that the entry
 *   holds where they are not its own. With no text or title it is omitted.
 */

/** The whole numbers from first to last. */
export const span = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

const entriesOf = (book, chapter) => {
  let previous = 0;
  return (book.chapters[chapter - 1] ?? []).map(stored => {
    const entry = typeof stored === 'string' ? { text: stored } : stored;
    const verse = previous + 1;
    previous = entry.lastVerse ?? verse;
    const places =
      entry.kjv ?? span(verse, previous).map(number => `${chapter}.${number}`);
    const refs = places.map(place => `${book.id}.${place}`);
    return { ...entry, chapter, verse, refs };
  });
};

const numbersOf = (first, last = first) => {
  const lastVerse = last.lastVerse ?? last.verse;
  return lastVerse > first.verse
    ? { verse: first.verse, lastVerse }
    : { verse: first.verse };
};

export const chapterCount = book => book.chapters.length;

const indexes = new WeakMap();

const indexOf = book => {
  if (!indexes.has(book)) {
    const index = new Map();
    for (const chapter of span(1, chapterCount(book))) {
      for (const entry of entriesOf(book, chapter)) {
        for (const ref of entry.refs) {
          index.set(ref, [...(index.get(ref) ?? []), entry]);
        }
      }
    }
    indexes.set(book, index);
  }
  return indexes.get(book);
};

/**
 * The entries with a KJV verse's words. A Verse lies in one chapter, so where a
 * chapter break splits it, the part in the KJV's chapter stands for the whole.
 */
const partsOf = (book, ref) => {
  const parts = (indexOf(book).get(ref) ?? []).filter(entry => entry.text);
  const { chapter } =
    parts.find(part => part.chapter === parseRef(ref).chapter) ??
    parts[0] ??
    {};
  return parts.filter(part => part.chapter === chapter);
};

/**
 * The edition's words for a KJV reference, without a Psalm title, as
 * `{text, chapter, verse, lastVerse?}` in its own numbers; null if it has none.
 */
export const verseAt = (book, ref) => {
  const parts = partsOf(book, ref);
  if (parts.length === 0) {
    return null;
  }
  const isPoetry = parts.some(part => part.text.includes('\n'));
  // Chinese and Japanese put no space between sentences.
  const gap = /[\u3000-\u9fff]/.test(parts[0].text) ? '' : ' ';
  return {
    text: parts.map(part => part.text).join(isPoetry ? '\n' : gap),
    chapter: parts[0].chapter,
    ...numbersOf(parts[0], parts[parts.length - 1]),
  };
};

/**
 * The `{chapter, verse}` of the row where a KJV reference falls, even if the
 * edition omits it. If no row stands for it, the row of the verse before.
 */
export const placeOf = (book, ref) => {
  const entry = partsOf(book, ref)[0] ?? indexOf(book).get(ref)?.[0];
  if (entry) {
    return { chapter: entry.chapter, verse: entry.verse };
  }
  const { chapter, verse } = parseRef(ref);
  return verse > 1
    ? placeOf(book, `${book.id}.${chapter}.${verse - 1}`)
    : { chapter: Math.min(chapter, chapterCount(book)), verse: 1 };
};

/**
 * One of the edition's own chapters as `{verse, lastVerse?, text, ref}` rows.
 * `text` is null for an omitted verse. `ref` is the KJV reference: rows may
 * share one, and a verse that the KJV lacks borrows that of the row above.
 */
export const chapterRows = (book, chapter) => {
  let ref = `${book.id}.${chapter}.1`;
  return entriesOf(book, chapter).map(entry => {
    ref = entry.refs[0] ?? ref;
    const text = [entry.title, entry.text].filter(Boolean).join('\n') || null;
    return { ...numbersOf(entry), text, ref };
  });
};
