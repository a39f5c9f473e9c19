import { isoTime } from '../http/times.js';

/** The part of a user that they may change. */
export const profileOf = user => ({
  displayName: user.displayName,
  language: user.language,
  translation: user.translation,
  tradition: user.tradition,
  dailyGoal: user.dailyGoal,
});

export const presentUser = user => ({
  id: user.id,
  email: user.email,
  ...profileOf(user),
  createdAt: isoTime(user.createdAt),
});
