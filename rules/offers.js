import { DAY } from './dates.js';
import { heroProgress } from './heroes.js';
import { recallAt } from './memory.js';
import { isBookOpen, isPremiumAt } from './premium.js';
import { shuffled } from './random.js';
import { recordKeys } from './records.js';
import { QUIZ_LENGTH } from './run.js';

// What the daily set offers a learner at a moment. Only the phone runs these.

const WEEK = 7 * DAY;

const lowestFirst = (items, scoreOf) =>
  items
    .map(item => ({ item, score: scoreOf(item) }))
    .sort((a, b) => a.score - b.score)
    .map(({ item }) => item);

const lessonRecord = (learner, lesson) =>
  learner.records.get(recordKeys.lesson(lesson.id));

const recallOf = (learner, question, time) =>
  recallAt(learner.records.get(recordKeys.card(question)), time);

const openLessons = (catalog, learner, time) => {
  const isPremium = isPremiumAt(learner.premium, time);
  return catalog.lessons.filter(({ book }) => isBookOpen(book, isPremium));
};

/** A book's lessons, each `done`, `open` or `locked`: they open in order. */
export const lessonPath = (catalog, learner, book) => {
  const lessons = catalog.lessonsOf(book);
  const next = lessons.find(lesson => !lessonRecord(learner, lesson));
  return lessons.map(lesson => {
    const record = lessonRecord(learner, lesson);
    const unfinished = lesson === next ? 'open' : 'locked';
    return { lesson, ...record, status: record ? 'done' : unfinished };
  });
};

/** The next unfinished lesson, else the least remembered one not played this week. */
export const offerLesson = (catalog, learner, time) => {
  const lessons = openLessons(catalog, learner, time);
  const unfinished = lessons.filter(lesson => !lessonRecord(learner, lesson));
  if (unfinished.length > 0) {
    const book = catalog.lesson(learner.progress.lastLessonId)?.book;
    return unfinished.find(lesson => lesson.book === book) ?? unfinished[0];
  }
  const rested = lessons.filter(
    lesson => time - lessonRecord(learner, lesson).playedAt >= WEEK,
  );
  return lowestFirst(
    rested.length > 0 ? rested : lessons,
    ({ questions }) =>
      questions.reduce((sum, step) => sum + recallOf(learner, step, time), 0) /
      questions.length,
  )[0];
};

const finishedQuestions = (catalog, learner, time) =>
  openLessons(catalog, learner, time)
    .filter(lesson => lessonRecord(learner, lesson))
    .flatMap(lesson => lesson.questions);

export const canTakeQuiz = (catalog, learner, time) =>
  finishedQuestions(catalog, learner, time).length >= QUIZ_LENGTH;

/**
 * The steps of a quiz: the questions nearest to being forgotten. An order or fill
 * step asks for exact wording, so its verse card comes first.
 */
export const offerQuiz = (catalog, learner, time) =>
  lowestFirst(finishedQuestions(catalog, learner, time), question =>
    recallOf(learner, question, time),
  )
    .slice(0, QUIZ_LENGTH)
    .flatMap(question =>
      question.type === 'choice'
        ? [question]
        : [catalog.lesson(question.lessonId).cards[question.card], question],
    )
    .filter((step, index, steps) => steps.indexOf(step) === index);

/** A learner has the artworks of finished lessons, and those that quizzes gave. */
const lackingArtworks = (catalog, learner) =>
  catalog.lessons
    .filter(lesson => !lessonRecord(learner, lesson))
    .flatMap(lesson => lesson.artworks)
    .filter(card => !learner.records.has(recordKeys.artwork(card.sceneId)));

export const lacksArtwork = (catalog, learner) =>
  lackingArtworks(catalog, learner).length > 0;

/** A verse card, from any book, whose artwork the learner lacks. */
export const offerArtwork = (catalog, learner, seed) =>
  shuffled(lackingArtworks(catalog, learner), seed)[0];

/** The hero that the offered lesson leads to, else the first not yet earned. */
export const offerHero = (catalog, learner, time) => {
  const heroes = catalog.heroes.map(hero => heroProgress(hero, learner, time));
  const ahead = heroes.filter(
    ({ hero }) => !learner.records.has(recordKeys.hero(hero.id)),
  );
  const { id } = offerLesson(catalog, learner, time);
  return (
    ahead.find(({ hero }) => hero.lessons.includes(id)) ??
    ahead[0] ??
    heroes[heroes.length - 1]
  );
};
