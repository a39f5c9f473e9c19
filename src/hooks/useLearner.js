import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { summarize } from '../../rules/progress.js';
import { useAccount, useObserved, useServices } from './useServices';

const TICK = 500;

const ignore = () => () => {};

/**
 * Reads something that depends on the learner and the time, and renders again when
 * it changes. A covered screen sleeps, so an answer re-renders only the lesson.
 */
export const useLive = read => {
  const { learner } = useAccount();
  const { clock } = useServices();
  const subscribe = useCallback(
    listener => {
      const timer = setInterval(listener, TICK);
      const unsubscribe = learner.subscribe(listener);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [learner],
  );
  return useSyncExternalStore(useIsFocused() ? subscribe : ignore, () =>
    read(learner.get(), clock),
  );
};

const summaryOf = (learner, clock) =>
  summarize(learner, clock.now(), clock.today());

/** One figure of the learner's summary, such as `hearts` or `isPremium`. */
export const useSummary = name =>
  useLive((learner, clock) => summaryOf(learner, clock)[name]);

/** The learner now. It turns to the new day at midnight, and when Premium ends. */
export const useLearner = () => {
  const { clock } = useServices();
  const learner = useLive(current => current);
  const today = useLive(clock.today);
  const isPremium = useSummary('isPremium');
  return useMemo(
    () => ({ learner, today, isPremium, time: clock.now() }),
    [clock, learner, today, isPremium],
  );
};

/** One of the learner's settings, such as `translation`. */
export const useProfile = name =>
  useObserved(useAccount().learner, ({ user }) => user[name]);
