import { randomUUID } from 'node:crypto';
import { insertRows } from '../db/chunks.js';

/** Opens a report for each `questionReported` event. */
export const insertReports = (trx, userId, events) =>
  insertRows(
    trx,
    'reports',
    events.map(event => ({
      id: randomUUID(),
      userId,
      lessonId: event.lessonId,
      stepIndex: event.stepIndex,
      reason: event.reason,
      text: event.text,
      language: event.language,
      translation: event.translation,
      state: 'open',
      createdAt: Date.parse(event.at),
    })),
  );

/** Newest first. `before` is the `{createdAt, id}` at which the last page ended. */
export const listReports = (db, { state, before, limit }) =>
  db
    .selectFrom('reports')
    .selectAll()
    .where('state', '=', state)
    .$if(Boolean(before), query =>
      query.where(({ eb, refTuple, tuple }) =>
        eb(
          refTuple('createdAt', 'id'),
          '<',
          tuple(before.createdAt, before.id),
        ),
      ),
    )
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();

export const setReportState = (db, id, state) =>
  db
    .updateTable('reports')
    .set({ state })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
