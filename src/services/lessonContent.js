import { BOOKS, parseRef } from '../../rules/books.js';
import { BOOK_SCENE } from '../../rules/catalog.js';
// With its extension, so that Node can load this file for tests and benchmarks.
import { contentPaths } from './library.js';

const PRAYERS = 'prayers';

/** A verse in the learner's Bible, or in English where that Bible lacks it. */
const loadVerse = async (library, translation, ref, group) => {
  const { book } = parseRef(ref);
  const chosen = library.editionFor(translation, book);
  for (const edition of [chosen, library.englishBible]) {
    const passages = await library.read(
      contentPaths.passages(edition.id, group),
    );
    if (passages.verses[ref]) {
      return { ...passages.verses[ref], book, edition };
    }
  }
  return null;
};

/** Whether tiles may come from the Bible, or must come from the story line. */
const canPlayVerse = (library, { language, translation }, verse) =>
  verse?.edition.id === translation &&
  library.editions.some(
    edition => edition.installed && edition.language === language,
  );

export const loadScene = async (library, { lessonId, sceneId }) => {
  const { book } = library.catalog.lesson(lessonId);
  const scenes = await library.read(contentPaths.scenes(book));
  return scenes[sceneId] ?? scenes[BOOK_SCENE];
};

/** A step with its words and picture, in the learner's language and Bible. */
export const loadStep = async (library, user, step) => {
  const { lessonId, stepIndex, type } = step;
  const { book, steps } = library.catalog.lesson(lessonId);
  const [texts, scene, verse] = await Promise.all([
    library.read(contentPaths.lessons(user.language, book)),
    loadScene(library, step),
    loadVerse(library, user.translation, step.ref, book),
  ]);
  const { cards, questions, exercises } = texts[lessonId];

  const fromVerse =
    canPlayVerse(library, user, verse) &&
    (await library.read(contentPaths.passages(verse.edition.id, book)))
      .exercises[lessonId]?.[stepIndex];
  const choices = steps.filter(other => other.type === 'choice');

  return {
    type,
    ...cards[step.card],
    scene,
    verse,
    question: questions[choices.indexOf(step)],
    exercise: fromVerse || exercises[stepIndex],
    exerciseEdition: fromVerse ? verse.edition : null,
    exerciseLanguage: fromVerse ? verse.edition.language : user.language,
  };
};

/** The prayer focus for a local date: there is one for each day of a month. */
export const loadPrayer = async (library, translation, date) => {
  const index = Number(date.slice(-2)) - 1;
  const ref = library.prayers[index];
  return { index, verse: await loadVerse(library, translation, ref, PRAYERS) };
};

/** Every file that a learner's language and Bible need, the daily set's first. */
export const pathsInUse = (library, { language, translation }) => {
  const books = [...new Set(library.catalog.lessons.map(({ book }) => book))];
  const editions = [library.edition(translation), library.englishBible].filter(
    edition => edition?.installed,
  );
  return [
    contentPaths.strings(language),
    ...editions.map(({ id }) => contentPaths.passages(id, PRAYERS)),
    ...books.flatMap(book => [
      contentPaths.lessons(language, book),
      contentPaths.scenes(book),
      contentPaths.passages(library.editionFor(translation, book).id, book),
    ]),
    contentPaths.bookNames,
    ...BOOKS.map(book =>
      contentPaths.book(library.editionFor(translation, book).id, book),
    ),
  ];
};
