import { recordKeys } from './records.js';
import { extendStreak } from './streak.js';
import { XP } from './xp.js';

export const SET_PARTS = ['lesson', 'quiz', 'prayer', 'hero'];

const STREAK_PARTS = ['lesson', 'quiz', 'prayer'];

/**
 * A day's XP, and the earliest time at which each part of its set was done. It
 * gains `studyTime`, `quizAsked` and `quizRight` as they come about.
 */
export const EMPTY_DAY = { xp: 0, parts: {} };

export const partsDone = day => SET_PARTS.filter(part => part in day.parts);

export const isSetComplete = day => partsDone(day).length === SET_PARTS.length;

export const isActiveDay = day => STREAK_PARTS.some(part => part in day.parts);

export const isMultipliedAt = (day, time) =>
  isSetComplete(day) && time >= Math.max(...Object.values(day.parts));

export const tickPart = (turn, part) => {
  const before = turn.day();
  const doneAt = Math.min(before.parts[part] ?? Infinity, turn.time);
  const after = { ...before, parts: { ...before.parts, [part]: doneAt } };
  turn.write(recordKeys.day(turn.date), after);

  if (isActiveDay(after) && !isActiveDay(before)) {
    extendStreak(turn);
    turn.count('days');
    if (turn.isPremium) {
      turn.count('premiumDays');
    }
  }
  if (isSetComplete(after) && !isSetComplete(before)) {
    turn.payBonus(XP.dailySet);
    turn.count('sets');
    turn.reward({ type: 'dailySet' });
  }
};
