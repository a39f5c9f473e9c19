import { DAY } from './dates.js';

export const GRACE = 7 * DAY;

export const FREE_BOOK = 'GEN';

/** What can be bought. Prices belong to whoever takes the payment. */
export const PLANS = [
  { productId: 'premium.yearly', days: 365 },
  { productId: 'premium.monthly', days: 30 },
];

/**
 * A period is `{productId, startsAt, expiresAt, endedAt}`. One that runs out has
 * its grace; one that the operator ends (`endedAt`) stops at that moment.
 */
const accessEnd = period =>
  Math.min(period.expiresAt + GRACE, period.endedAt ?? Infinity);

export const isPremiumAt = (periods, time) =>
  periods.some(period => period.startsAt <= time && time < accessEnd(period));

export const wasPremiumSince = (periods, time) =>
  periods.some(period => accessEnd(period) > time);

/** The Subscription record at a moment, or null for a learner who never had one. */
export const subscriptionAt = (periods, time) => {
  if (periods.length === 0) {
    return null;
  }
  const latest = periods.reduce((a, b) =>
    accessEnd(b) >= accessEnd(a) ? b : a,
  );
  const expiresAt = Math.min(latest.expiresAt, accessEnd(latest));
  const running = time < expiresAt ? 'active' : 'grace';
  return {
    productId: latest.productId,
    status: isPremiumAt(periods, time) ? running : 'expired',
    expiresAt,
  };
};

/** The one access rule, for lessons and the reader alike. */
export const isBookOpen = (book, isPremium) => isPremium || book === FREE_BOOK;
