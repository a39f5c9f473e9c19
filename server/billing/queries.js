import { randomUUID } from 'node:crypto';
import { DAY } from '../../rules/dates.js';
import { GRACE } from '../../rules/premium.js';

/** A learner's Premium periods. Free local purchases count in local mode only. */
export const readPeriods = (db, userId, localMode) =>
  db
    .selectFrom('premiumPeriods')
    .select(['productId', 'startsAt', 'expiresAt', 'endedAt'])
    .where('userId', '=', userId)
    .$if(!localMode, query => query.where('source', '!=', 'local'))
    .orderBy('startsAt')
    .execute();

/** `source` is `local` for a free purchase, or `operator` for a grant. */
export const startPeriod = (db, { days, ...period }, now) =>
  db
    .insertInto('premiumPeriods')
    .values({
      ...period,
      id: randomUUID(),
      startsAt: now,
      expiresAt: now + days * DAY,
    })
    .execute();

/** Stops every period that still gives access, and says whether there was one. */
export const endPeriods = async (db, userId, now) => {
  const { numUpdatedRows } = await db
    .updateTable('premiumPeriods')
    .set({ endedAt: now })
    .where('userId', '=', userId)
    .where('endedAt', 'is', null)
    .where('expiresAt', '>', now - GRACE)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
};
