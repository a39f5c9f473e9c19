import { span } from '../../../rules/scripture.js';

// A place is a chapter and a verse within one book: "2.1".

export const placesOfRow = ({ chapter, verse, lastVerse = verse }) =>
  span(verse, lastVerse).map(number => `${chapter}.${number}`);

/** Every place of some chapters, given the lengths of all the book's. */
export const placesOfChapters = (lengths, chapters = span(1, lengths.length)) =>
  chapters.flatMap(chapter =>
    placesOfRow({ chapter, verse: 1, lastVerse: lengths[chapter - 1] ?? 0 }),
  );

/** "2:1-3, 3:1" as the places 2.1, 2.2, 2.3 and 3.1. */
export const placesOfRanges = ranges =>
  ranges.split(',').flatMap(range => {
    const [chapter, verse, lastVerse] = range.split(/[:-]/).map(Number);
    return placesOfRow({ chapter, verse, lastVerse });
  });

export const parsePlace = place => {
  const [chapter, verse] = place.split('.').map(Number);
  return { chapter, verse };
};
