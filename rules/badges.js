import { recordKeys } from './records.js';
import { levelOf } from './xp.js';

/** Each family, `{ruleType, kind, thresholds}`, as its badges from the lowest up. */
export const listBadges = families =>
  families.flatMap(({ thresholds, ...family }) =>
    thresholds.map((threshold, index) => ({
      ...family,
      id: `${family.ruleType}-${threshold}`,
      threshold,
      tier: index + 1,
      tiers: thresholds.length,
    })),
  );

/** The running totals that events add to, with `turn.count`. They are stored data. */
export const TOTALS = [
  'answers',
  'secondTries',
  'lessons',
  'perfect',
  'books',
  'heroes',
  'quizzes',
  'prayers',
  'sets',
  'days',
  'premiumLessons',
  'premiumDays',
];

const measuresOf = progress => ({
  ...progress.totals,
  level: levelOf(progress.xp).level,
  streak: progress.longestStreak,
});

/** What a learner's badge can be about. None of them ever goes down. */
export const LEARNER_RULE_TYPES = [...TOTALS, 'level', 'streak'];

export const CLUB_RULE_TYPES = ['clubXp', 'clubChallenges', 'clubMembers'];

/** The badges whose threshold lies between two sets of measures. */
export const badgesCrossed = (badges, before, after) =>
  badges.filter(
    ({ ruleType, threshold }) =>
      after[ruleType] >= threshold && (before[ruleType] ?? 0) < threshold,
  );

export const awardBadges = (turn, earlierProgress) => {
  const crossed = badgesCrossed(
    turn.catalog.badges,
    measuresOf(earlierProgress),
    measuresOf(turn.progress),
  );
  for (const { id } of crossed) {
    turn.write(recordKeys.badge(id), { awardedAt: turn.time });
    turn.reward({ type: 'badge', badgeId: id });
  }
};

/** Every badge, with how far the learner is toward it. */
export const badgeProgress = (catalog, { progress, records }) => {
  const measures = measuresOf(progress);
  return catalog.badges.map(badge => {
    const value = Math.min(measures[badge.ruleType] ?? 0, badge.threshold);
    return {
      badge,
      value,
      isEarned: value === badge.threshold,
      awardedAt: records.get(recordKeys.badge(badge.id))?.awardedAt,
    };
  });
};

// Genesis alone cannot raise these for ever.
const NEED_MORE_BOOKS = ['lessons', 'heroes', 'books'];

/** The nearest badge that a learner without Premium can go on to earn. */
export const nextFreeBadge = (catalog, learner) =>
  badgeProgress(catalog, learner)
    .filter(
      ({ badge, isEarned }) =>
        !isEarned &&
        badge.kind === 'personal' &&
        !NEED_MORE_BOOKS.includes(badge.ruleType),
    )
    .sort(
      (a, b) => b.value / b.badge.threshold - a.value / a.badge.threshold,
    )[0];
