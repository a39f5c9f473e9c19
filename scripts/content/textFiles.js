import { ContentError } from './contentError.js';
import { deriveExercises, isExercise } from './exercises/index.js';
import { createLexicon } from './exercises/lexicon.js';
import { MAX_TILES, MIN_TILES } from './exercises/order.js';
import { studyUsage } from './exercises/usage.js';
import { cardRefs, lessonsByBook, textOf } from './lessons.js';
import { withManyForms } from './plurals.js';
import { bookNames } from './sources.js';

const NEEDS = {
  order: `a clause of ${MIN_TILES} to ${MAX_TILES} words for its order step`,
  fill: 'a meaningful word, used once, for its fill step',
};

const mapValues = (record, change) =>
  Object.fromEntries(
    Object.entries(record).map(([key, value]) => [key, change(value)]),
  );

/** Only one language is loaded at a time, so English fills its gaps here. */
const overEnglish = (own, english) =>
  own && english?.constructor === Object
    ? Object.fromEntries(
        Object.keys({ ...english, ...own }).map(key => [
          key,
          overEnglish(own[key], english[key]),
        ]),
      )
    : own ?? english;

const stringsOf = (code, { lessons, languages }) => {
  const language = languages[code];
  return {
    ...withManyForms(language.areas, code),
    refusals: language.refusals && withManyForms(language.refusals, code),
    books: bookNames(language),
    heroes: language.heroes,
    prayers: language.prayers,
    lessons: Object.fromEntries(
      lessons.map(lesson => [
        lesson.id,
        { title: textOf(lesson, language)?.title },
      ]),
    ),
  };
};

/** A language's own sentences, so that its word banks need no Bible. */
const proseOf = ({ lessons, heroes = {}, prayers = [] }) => [
  ...Object.values(lessons)
    .flatMap(Object.values)
    .flatMap(({ cards, questions }) => [
      ...cards.map(({ story }) => story),
      ...questions.flatMap(({ prompt, right, wrong }) => [
        prompt,
        right,
        ...wrong,
      ]),
    ]),
  ...Object.values(heroes).map(({ story }) => story),
  ...prayers.map(({ prompt }) => prompt),
];

/** Gives a lesson's built text in one language, if that language has it. */
const lessonWriter = (code, language) => {
  const lexicon = createLexicon(code, language);
  const tools = { lexicon, usage: studyUsage(proseOf(language), lexicon) };
  return lesson => {
    if (!textOf(lesson, language)) {
      return undefined;
    }
    const { cards, questions } = textOf(lesson, language);
    const exercises = deriveExercises(
      lesson,
      cards.map(({ heading, story }) => ({ text: story, retelling: heading })),
      tools,
    );
    const unmet = lesson.steps.find(
      (step, index) => isExercise(step) && !exercises[index],
    );
    if (unmet) {
      const card = cardRefs(lesson).indexOf(unmet.ref) + 1;
      throw new ContentError(
        `${code}/lessons/${lesson.book}.json`,
        `${lesson.id}: story line ${card} needs ${NEEDS[unmet.type]}`,
      );
    }
    return { cards, questions, exercises };
  };
};

/** The built files under text/, and bookNames.json, by path. */
export const textFiles = sources => {
  const { lessons, languages } = sources;
  const englishStrings = stringsOf('en', sources);
  const writeEnglish = lessonWriter('en', languages.en);
  const files = {
    'bookNames.json': mapValues(languages, ({ books = {} }) =>
      mapValues(books, ({ name, aliases }) => [name, ...aliases]),
    ),
  };
  for (const [code, language] of Object.entries(languages)) {
    const write = lessonWriter(code, language);
    files[`text/${code}/strings.json`] = overEnglish(
      stringsOf(code, sources),
      englishStrings,
    );
    for (const [book, own] of lessonsByBook(lessons)) {
      files[`text/${code}/lessons/${book}.json`] = Object.fromEntries(
        own.map(lesson => [lesson.id, write(lesson) ?? writeEnglish(lesson)]),
      );
    }
  }
  return files;
};
