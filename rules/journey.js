import { BOOKS } from './books.js';
import { isBookOpen } from './premium.js';
import { recordKeys } from './records.js';

const SECTION_STARTS = {
  GEN: 'law',
  JOS: 'history',
  JOB: 'wisdom',
  ISA: 'prophets',
  MAT: 'gospels',
  ROM: 'letters',
  REV: 'revelation',
};

/** The 66 books in order, each `locked`, `open` or `complete`. */
export const journeyOf = (catalog, { records }, isPremium) => {
  let section;
  return BOOKS.map(book => {
    section = SECTION_STARTS[book] ?? section;
    const lessons = catalog.lessonsOf(book);
    const done = lessons.filter(({ id }) =>
      records.has(recordKeys.lesson(id)),
    ).length;
    const unfinished = isBookOpen(book, isPremium) ? 'open' : 'locked';
    return {
      book,
      section,
      beginsSection: book in SECTION_STARTS,
      done,
      total: lessons.length,
      status: done === lessons.length ? 'complete' : unfinished,
    };
  });
};
