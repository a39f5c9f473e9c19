export const XP = { answer: 10, lesson: 20, quiz: 15, prayer: 5, dailySet: 25 };

export const MULTIPLIER = 1.5;

export const multiplied = amount => Math.round(amount * MULTIPLIER);

const levelSpan = level => 100 + 50 * (level - 1);

const levelStart = level => 25 * (level - 1) * (level + 2);

/** The level that a total reaches, and how far into its span the total is. */
export const levelOf = xp => {
  // The inverse of levelStart, so that a long history costs no more.
  const level = Math.floor((Math.sqrt(9 + (4 * xp) / 25) - 1) / 2);
  return { level, earned: xp - levelStart(level), span: levelSpan(level) };
};
