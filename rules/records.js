import { addDays } from './dates.js';

export const questionId = ({ lessonId, stepIndex }) =>
  `${lessonId}:${stepIndex}`;

/** The keys of a learner's records. They are stored data. */
export const recordKeys = {
  run: runId => `run:${runId}`,
  day: date => `day:${date}`,
  span: date => `span:${date}`,
  card: question => `card:${questionId(question)}`,
  lesson: lessonId => `lesson:${lessonId}`,
  hero: heroId => `hero:${heroId}`,
  book: book => `book:${book}`,
  badge: badgeId => `badge:${badgeId}`,
  artwork: sceneId => `artwork:${sceneId}`,
};

/** The date a record is about, or null for one that stays in use for good. */
export const dateOfRecord = (key, record) => {
  const [kind, id] = key.split(':');
  return kind === 'day' || kind === 'span' ? id : record.finishedOn ?? null;
};

export const RECENT_DAYS = 42;

/**
 * The oldest date whose records a phone needs, given today and the dates of its
 * unsent events. Keeping no more is why start-up does not grow with history.
 */
export const horizonOf = dates =>
  addDays(
    dates.reduce((a, b) => (a < b ? a : b)),
    -RECENT_DAYS,
  );
