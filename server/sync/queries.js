import { dateOfRecord } from '../../rules/records.js';
import { chunksOf, insertRows } from '../db/chunks.js';

const entryOf = row => [row.key, JSON.parse(row.value)];

const selectAmong = async (query, column, values) => {
  const rows = [];
  for (const chunk of chunksOf([...new Set(values)])) {
    rows.push(...(await query.where(column, 'in', chunk).execute()));
  }
  return rows;
};

const recordsOf = (trx, userId) =>
  trx
    .selectFrom('records')
    .select(['key', 'value'])
    .where('userId', '=', userId);

/** Those of the ids that this learner's applied events have. */
export const findAppliedIds = async (trx, userId, ids) => {
  const query = trx
    .selectFrom('events')
    .select('id')
    .where('userId', '=', userId);
  return new Set((await selectAmong(query, 'id', ids)).map(row => row.id));
};

export const insertEvents = (trx, userId, applied) =>
  insertRows(
    trx,
    'events',
    applied.map(({ event: { id, type, at, utcOffset, ...payload }, xp }) => ({
      userId,
      id,
      type,
      at: Date.parse(at),
      utcOffset,
      xp,
      payload: JSON.stringify(payload),
    })),
  );

export const readRecords = async (trx, userId, keys) =>
  new Map(
    (await selectAmong(recordsOf(trx, userId), 'key', keys)).map(entryOf),
  );

export const writeRecords = async (trx, userId, revision, records) => {
  const rows = [...records].map(([key, record]) => ({
    userId,
    key,
    value: JSON.stringify(record),
    date: dateOfRecord(key, record),
    revision,
  }));
  for (const chunk of chunksOf(rows)) {
    await trx
      .insertInto('records')
      .values(chunk)
      .onConflict(conflict =>
        conflict.columns(['userId', 'key']).doUpdateSet(({ ref }) => ({
          value: ref('excluded.value'),
          date: ref('excluded.date'),
          revision: ref('excluded.revision'),
        })),
      )
      .execute();
  }
};

/**
 * The records changed after a revision, but for those dated before the horizon.
 * Each half of the union is one range of `recordsByDate`, so history is never read.
 */
export const readChangedRecords = async (trx, userId, { since, horizon }) => {
  const changed = recordsOf(trx, userId).where('revision', '>', since);
  const rows = await changed
    .where('date', 'is', null)
    .unionAll(changed.where('date', '>=', horizon))
    .execute();
  return Object.fromEntries(rows.map(entryOf));
};
