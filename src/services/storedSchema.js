import { z } from 'zod';
import { BOOKS } from '../../rules/books.js';
import { DAY } from '../../rules/dates.js';
import { LANGUAGE_CODES } from '../../rules/languages.js';

// Everything that the phone stores. Changing a shape here needs a migration.
// Loose objects keep the fields that a newer server adds.

const { array, looseObject: object, number, record, string } = z;

const CENTURY = 36_525 * DAY;

const date = z.iso.date();
const language = z.enum(LANGUAGE_CODES);
const span = object({ first: date, last: date });
const ref = string().regex(
  new RegExp(`^(${BOOKS.join('|')})(\\.[1-9]\\d{0,2}){2}$`),
);

const user = object({
  id: string(),
  email: string(),
  displayName: string(),
  language,
  translation: string(),
  tradition: string(),
  dailyGoal: number(),
});

const RECORDS = {
  run: object({
    admitted: array(string()),
    solved: array(string()),
    missed: array(string()),
    xp: number(),
  }),
  day: object({ xp: number(), parts: record(string(), number()) }),
  span,
  card: object({
    stability: number().positive(),
    difficulty: number().min(1),
    reviewedAt: number(),
  }),
  lesson: object({
    bestScore: number(),
    completedAt: number(),
    playedAt: number(),
  }),
  hero: object({ earnedAt: number() }),
};

const isWhole = ([key, value]) =>
  (RECORDS[key.split(':')[0]] ?? object({})).safeParse(value).success;

export const DEVICE_VALUES = {
  language,
  clockOffset: number().min(-CENTURY).max(CENTURY),
  session: object({ token: string(), issuedAt: number(), user }),
  tokensToRevoke: array(string()),
};

export const ACCOUNT_VALUES = {
  // The server's last word, with the ids of the queued events that it covers.
  snapshot: object({
    revision: number(),
    answered: array(string()),
    user,
    progress: object({
      xp: number().min(0),
      hearts: object({ count: number(), since: number() }),
      latestEventTime: number(),
      latestSpan: span.nullable(),
      longestStreak: number(),
      totals: record(string(), number()),
    }),
    premium: array(object({ startsAt: number(), expiresAt: number() })),
    records: record(string(), z.any()).refine(records =>
      Object.entries(records).every(isWhole),
    ),
  }),
  // In KJV numbering, so that it holds in every translation.
  readerPlace: ref,
  readerTextSize: z.enum(['small', 'medium', 'large', 'largest']),
  // The unfinished run of each lesson, and of the quiz.
  runs: record(
    string(),
    object({
      runId: string(),
      cursor: number(),
      steps: array(object({ lessonId: string(), stepIndex: number() })),
    }),
  ),
};
