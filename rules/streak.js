import { addDays, daysBetween } from './dates.js';
import { recordKeys } from './records.js';

export const STREAK_MILESTONES = [7, 30, 100, 365];

/** A span is a run of active dates, `{first, last}`. */
const lengthOf = span => (span ? daysBetween(span.first, span.last) + 1 : 0);

export const streakOn = (progress, today) =>
  progress.latestSpan && progress.latestSpan.last >= addDays(today, -1)
    ? lengthOf(progress.latestSpan)
    : 0;

export const neighbourSpanKeys = date =>
  [-1, 1].map(days => recordKeys.span(addDays(date, days)));

/**
 * Adds a newly active date. Each span is stored under both its ends, so the two
 * neighbouring dates are all it takes to join spans of any length.
 */
export const extendStreak = turn => {
  const { date, progress } = turn;
  const [before, after] = neighbourSpanKeys(date).map(turn.read);
  const span = { first: before?.first ?? date, last: after?.last ?? date };
  turn.write(recordKeys.span(span.first), span);
  turn.write(recordKeys.span(span.last), span);

  const days = lengthOf(span);
  progress.longestStreak = Math.max(progress.longestStreak, days);
  if (!progress.latestSpan || span.last >= progress.latestSpan.last) {
    progress.latestSpan = span;
  }

  const joined = Math.max(lengthOf(before), lengthOf(after));
  const milestone = STREAK_MILESTONES.filter(
    mark => joined < mark && mark <= days,
  ).pop();
  turn.reward({ type: 'streak', days, milestone });
};
