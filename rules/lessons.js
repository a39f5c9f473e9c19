import { earnHeroes, heroKeys } from './heroes.js';
import { recordKeys } from './records.js';

const bookKeys = (catalog, book) => [
  recordKeys.book(book),
  ...catalog.lessonsOf(book).map(({ id }) => recordKeys.lesson(id)),
];

/** The records that finishing a lesson may read. */
export const lessonKeys = (catalog, { id, book }) => [
  ...bookKeys(catalog, book),
  ...catalog.heroesOf(id).flatMap(heroKeys),
];

const completeBook = (turn, book) => {
  const [completed, ...lessons] = bookKeys(turn.catalog, book).map(turn.read);
  if (!completed && lessons.every(Boolean)) {
    turn.write(recordKeys.book(book), { completedAt: turn.time });
    turn.count('books');
  }
};

/** Notes a finished lesson, with the heroes and the book that it completes. */
export const finishLesson = (turn, { id, book }, score) => {
  const earlier = turn.read(recordKeys.lesson(id));
  turn.write(recordKeys.lesson(id), {
    bestScore: Math.max(earlier?.bestScore ?? 0, score),
    completedAt: Math.min(earlier?.completedAt ?? Infinity, turn.time),
    playedAt: Math.max(earlier?.playedAt ?? 0, turn.time),
  });
  turn.progress.lastLessonId = id;

  if (!earlier) {
    turn.count('lessons');
    turn.reward({ type: 'firstFinish', lessonId: id });
  }
  if (score === 100) {
    turn.count('perfect');
  }
  if (turn.isPremium) {
    turn.count('premiumLessons');
  }
  earnHeroes(turn, turn.catalog.heroesOf(id));
  completeBook(turn, book);
};
