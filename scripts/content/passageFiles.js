import { chapterCount, chapterRows, span } from '../../rules/scripture.js';
import { deriveExercises } from './exercises/index.js';
import { createLexicon } from './exercises/lexicon.js';
import { dropUnmatchedQuotes } from './exercises/quotes.js';
import { studyUsage } from './exercises/usage.js';
import { cardRefs, lessonsByBook, textOf } from './lessons.js';

// Word banks come from these books: story, poetry and letters, with few lists
// of names. A fixed sample keeps the build quick however many lessons there are.
const SAMPLE = 'GEN 1SA PSA PRO ISA MAT LUK JHN ACT ROM'.split(' ');

const sampleOf = (edition, bible) =>
  [...SAMPLE.filter(id => edition.books.includes(id)), ...edition.books]
    .filter((id, n, ids) => ids.indexOf(id) === n)
    .slice(0, SAMPLE.length)
    .map(bible.book)
    .flatMap(book =>
      span(1, chapterCount(book)).flatMap(number => chapterRows(book, number)),
    )
    .flatMap(({ text }) => text ?? []);

const versesOf = (refs, bible) =>
  Object.fromEntries(
    refs
      .map(ref => [ref, bible.verse(ref)])
      .filter(([, verse]) => verse)
      .map(([ref, verse]) => [
        ref,
        { ...verse, text: dropUnmatchedQuotes(verse.text) },
      ]),
  );

/** An edition's built files under passages/<id>/, by name. */
export const passageFiles = (
  { lessons, prayers, languages },
  edition,
  bible,
) => {
  const language = languages[edition.language];
  const lexicon = createLexicon(edition.language, language);
  const usage = studyUsage(sampleOf(edition, bible), lexicon);
  const files = { 'prayers.json': { verses: versesOf(prayers, bible) } };

  for (const [book, own] of lessonsByBook(lessons)) {
    const verses = versesOf(own.flatMap(cardRefs), bible);
    const exercisesOf = lesson => {
      const cards = cardRefs(lesson).map((ref, n) => ({
        text: verses[ref]?.text,
        retelling: textOf(lesson, language)?.cards[n].story ?? '',
      }));
      return deriveExercises(lesson, cards, { lexicon, usage });
    };
    files[`${book}.json`] = {
      verses,
      exercises: Object.fromEntries(
        own.map(lesson => [lesson.id, exercisesOf(lesson)]),
      ),
    };
  }
  return files;
};
