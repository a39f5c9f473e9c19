import { heartsAt } from '../../rules/hearts.js';
import { useLive } from './useLearner';

const twoDigits = number => String(number).padStart(2, '0');

/** The time to the next heart as `mm:ss`, or null when none is missing. */
export const useHeartTimer = () =>
  useLive(({ progress }, clock) => {
    const now = clock.now();
    const { nextAt } = heartsAt(progress.hearts, now);
    if (nextAt === null) {
      return null;
    }
    const seconds = Math.ceil((nextAt - now) / 1000);
    return `${twoDigits(Math.floor(seconds / 60))}:${twoDigits(seconds % 60)}`;
  });
