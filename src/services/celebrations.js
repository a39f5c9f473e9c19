import { createObservable } from '../utils/observable';

const ORDER = ['hero', 'streak', 'level', 'dailySet'];

const isWorthIt = reward =>
  ORDER.includes(reward.type) && (reward.type !== 'streak' || reward.milestone);

/** Holds rewards until the learner is free to enjoy them, so none cuts into a run. */
export const createCelebrations = () => {
  const waiting = createObservable([]);
  return {
    waiting,

    add: rewards => {
      const added = rewards.filter(isWorthIt);
      if (added.length === 0) {
        return;
      }
      const hasNewLevel = added.some(({ type }) => type === 'level');
      const kept = waiting
        .get()
        .filter(({ type }) => !(hasNewLevel && type === 'level'));
      waiting.set(
        [...kept, ...added].sort(
          (a, b) => ORDER.indexOf(a.type) - ORDER.indexOf(b.type),
        ),
      );
    },

    dismiss: reward =>
      waiting.set(waiting.get().filter(other => other !== reward)),
  };
};
