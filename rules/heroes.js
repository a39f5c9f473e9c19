import { isPremiumAt, wasPremiumSince } from './premium.js';
import { recordKeys } from './records.js';

export const heroKeys = hero => [
  recordKeys.hero(hero.id),
  ...hero.lessons.map(recordKeys.lesson),
];

export const earnHeroes = (turn, heroes) => {
  for (const hero of heroes) {
    const [earned, ...lessons] = heroKeys(hero).map(turn.read);
    if (!earned && lessons.every(Boolean)) {
      turn.write(recordKeys.hero(hero.id), { earnedAt: turn.time });
      turn.count('heroes');
      const isWaiting = hero.premium && !turn.isPremium;
      turn.reward({
        type: 'hero',
        heroId: hero.id,
        ...(isWaiting && { isWaiting }),
      });
    }
  }
};

/**
 * `earned` by its lessons; `waiting`, earned but held until Premium;
 * `unlocked` by Premium alone; or `locked`.
 */
const statusOf = (hero, { records, premium }, time) => {
  const earned = records.get(recordKeys.hero(hero.id));
  if (!earned) {
    return isPremiumAt(premium, time) ? 'unlocked' : 'locked';
  }
  return !hero.premium || wasPremiumSince(premium, earned.earnedAt)
    ? 'earned'
    : 'waiting';
};

export const heroProgress = (hero, learner, time) => ({
  hero,
  status: statusOf(hero, learner, time),
  finished: hero.lessons.filter(id =>
    learner.records.has(recordKeys.lesson(id)),
  ).length,
});
