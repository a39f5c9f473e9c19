import { z } from 'zod';
import { awardBadges } from '../badges.js';
import { dateOfEvent } from '../dates.js';
import { utcOffset } from '../inputs.js';
import { recordKeys } from '../records.js';
import { neighbourSpanKeys } from '../streak.js';
import { levelOf } from '../xp.js';
import * as account from './account.js';
import * as daily from './daily.js';
import * as runs from './runs.js';
import { beginTurn, refuse, RETRY } from './turn.js';

export const MAX_BATCH = 500;

const envelope = z.object({
  id: z.guid(),
  type: z.string().min(1).max(64),
  at: z.iso.datetime({ offset: true }),
  utcOffset,
});

const kinds = new Map(
  Object.entries({ ...runs, ...daily, ...account }).map(([type, kind]) => [
    type,
    { ...kind, schema: envelope.extend(kind.fields ?? {}) },
  ]),
);

/**
 * `{event}` with only the fields of its type, so that a claim of XP is dropped;
 * or the result for one that cannot be applied.
 */
export const parseEvent = raw => {
  const kind = kinds.get(raw?.type);
  const parsed = (kind?.schema ?? envelope).safeParse(raw);
  if (!parsed.success) {
    return refuse('event_invalid');
  }
  return kind ? { event: parsed.data } : RETRY;
};

const knowsLessons = (catalog, { lessonId, lessonIds = [] }) =>
  (lessonId ? [lessonId] : lessonIds).every(catalog.lesson);

/** The keys of every record that applying the event may read. */
export const keysOfEvent = (catalog, event) => {
  if (!knowsLessons(catalog, event)) {
    return [];
  }
  const date = dateOfEvent(event);
  return [
    recordKeys.day(date),
    ...neighbourSpanKeys(date),
    ...(kinds.get(event.type).keys?.(event, catalog) ?? []),
  ];
};

/**
 * Applies one parsed event to a learner, `{user, progress, records, premium}`,
 * without altering them. Gives `{status: 'applied', user, progress, records, xp,
 * rewards}`, where `records` holds only what changed, or a `refused` or `retry`.
 */
export const applyEvent = (catalog, learner, event) => {
  if (!knowsLessons(catalog, event)) {
    return RETRY;
  }
  const turn = beginTurn(catalog, learner, event);
  const outcome = kinds.get(event.type).apply(turn, event);
  if (outcome?.status) {
    return outcome;
  }

  const { progress, records, rewards, time } = turn;
  progress.latestEventTime = Math.max(progress.latestEventTime, time);
  const { level } = levelOf(progress.xp);
  if (level > levelOf(learner.progress.xp).level) {
    rewards.push({ type: 'level', level });
  }
  awardBadges(turn, learner.progress);
  return {
    status: 'applied',
    user: outcome ? { ...learner.user, ...outcome.profile } : learner.user,
    progress,
    records,
    rewards,
    xp: progress.xp - learner.progress.xp,
  };
};

/**
 * The learner after an applied event. The changed records go into the learner's
 * own map, since copying it for each event would cost more as it grows.
 */
export const advance = (learner, { user, progress, records }) => {
  records.forEach((record, key) => learner.records.set(key, record));
  return { ...learner, user, progress };
};
