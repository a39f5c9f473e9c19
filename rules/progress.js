import { FULL_HEARTS, heartsAt, MAX_HEARTS } from './hearts.js';
import { isPremiumAt } from './premium.js';
import { streakOn } from './streak.js';
import { levelOf } from './xp.js';

/** The part of a learner's state that every event touches. It is stored data. */
export const NEW_PROGRESS = {
  xp: 0,
  hearts: FULL_HEARTS,
  latestEventTime: 0,
  latestSpan: null,
  longestStreak: 0,
  lastLessonId: null,
  totals: {},
};

/** What a learner sees of their progress at a moment, on a local date. */
export const summarize = ({ progress, premium }, time, today) => {
  const isPremium = isPremiumAt(premium, time);
  const hearts = isPremium
    ? { count: MAX_HEARTS, nextAt: null }
    : heartsAt(progress.hearts, time);
  return {
    xp: progress.xp,
    level: levelOf(progress.xp).level,
    hearts: hearts.count,
    nextHeartAt: hearts.nextAt,
    streak: streakOn(progress, today),
    longestStreak: progress.longestStreak,
    isPremium,
  };
};
