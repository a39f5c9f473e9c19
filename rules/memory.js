import { fsrs, Rating } from 'ts-fsrs';
import { DAY } from './dates.js';

const scheduler = fsrs();

const daysSince = (card, time) => Math.max(0, time - card.reviewedAt) / DAY;

/** A question's FSRS review card after a first try at it. */
export const reviewCard = (card, correct, time) => ({
  ...scheduler.next_state(
    card ?? null,
    card ? Math.round(daysSince(card, time)) : 0,
    correct ? Rating.Good : Rating.Again,
  ),
  reviewedAt: Math.max(card?.reviewedAt ?? 0, time),
});

/** The chance, from 0 to 1, that the learner still knows the answer. */
export const recallAt = (card, time) =>
  card ? scheduler.forgetting_curve(daysSince(card, time), card.stability) : 0;
