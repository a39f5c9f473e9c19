// The specification's XP, worked out apart from rules/ and importing none of it.

const BASE = { right: 10, wrong: 0, lesson: 20, quiz: 15, prayer: 5, hero: 0 };
const PARTS = ['lesson', 'quiz', 'prayer', 'hero'];

/** The total for deeds, `{kind, time}`, that arrive in this order from UTC phones. */
export const totalOf = deeds => {
  const days = {};
  let total = 0;
  for (const { kind, time } of deeds) {
    const done = (days[new Date(time).toISOString().slice(0, 10)] ??= {});
    const completedAt = () =>
      Math.max(...PARTS.map(part => done[part] ?? Infinity));
    const before = completedAt();

    const base = kind === 'prayer' && done.prayer ? 0 : BASE[kind];
    total += time >= before ? Math.ceil(base * 1.5) : base;
    done[kind] = Math.min(done[kind] ?? time, time);
    if (before === Infinity && completedAt() < Infinity) {
      total += 25;
    }
  }
  return total;
};
