import { MINUTE } from './dates.js';

export const MAX_HEARTS = 5;
export const REFILL_TIME = 30 * MINUTE;

// By then every heart would have come back, so the loss no longer matters.
const STALE_LOSS = MAX_HEARTS * REFILL_TIME;

/** Stored hearts: how many there were when the refill timer started. */
export const FULL_HEARTS = { count: MAX_HEARTS, since: 0 };

const refilled = ({ count, since }, time) => {
  const refills = Math.max(0, Math.floor((time - since) / REFILL_TIME));
  return {
    count: Math.min(MAX_HEARTS, count + refills),
    since: since + refills * REFILL_TIME,
  };
};

/** The hearts at a moment, and when the next one comes (null when full). */
export const heartsAt = (hearts, time) => {
  const { count, since } = refilled(hearts, time);
  return { count, nextAt: count < MAX_HEARTS ? since + REFILL_TIME : null };
};

export const loseHeart = (hearts, time, latestEventTime) => {
  const { count, since } = refilled(hearts, time);
  if (count === 0 || latestEventTime - time > STALE_LOSS) {
    return hearts;
  }
  const restartsTimer = count === MAX_HEARTS || count === 1;
  return {
    count: count - 1,
    since: restartsTimer ? Math.max(since, time) : since,
  };
};
