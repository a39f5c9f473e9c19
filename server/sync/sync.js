import { dateOfEvent, localDate } from '../../rules/dates.js';
import { keysOfEvent } from '../../rules/events/index.js';
import { summarize } from '../../rules/progress.js';
import { horizonOf } from '../../rules/records.js';
import { readPeriods } from '../billing/queries.js';
import { insertReports } from '../reports/queries.js';
import { presentUser, profileOf } from '../users/present.js';
import { lockUser, readUser, updateUser } from '../users/queries.js';
import { applyBatch, readBatch } from './batch.js';
import {
  findAppliedIds,
  insertEvents,
  readChangedRecords,
  readRecords,
  writeRecords,
} from './queries.js';

/** Stores what a batch changed, and gives the learner's revision after it. */
const save = async (trx, { learner, applied, changedRecords }) => {
  const { user, progress } = learner;
  if (applied.length === 0) {
    return user.revision;
  }
  const revision = user.revision + 1;
  const reports = applied
    .map(({ event }) => event)
    .filter(({ type }) => type === 'questionReported');
  await insertEvents(trx, user.id, applied);
  await writeRecords(trx, user.id, revision, changedRecords);
  await insertReports(trx, user.id, reports);
  await updateUser(trx, user.id, {
    ...profileOf(user),
    progress: JSON.stringify(progress),
    revision,
  });
  return revision;
};

const readState = async (trx, learner, { revision, since, horizon }) => {
  const { user, progress, premium } = learner;
  // A phone that is ahead synced with a database since restored from a backup.
  const complete = since === 0 || since > user.revision;
  const records = await readChangedRecords(trx, user.id, {
    since: complete ? 0 : since,
    horizon,
  });
  return {
    revision,
    complete,
    user: presentUser(user),
    progress,
    premium,
    records,
  };
};

const syncIn = async (trx, { catalog, localMode }, userId, input) => {
  const { events: sent, utcOffset, since } = input;
  const user = await (sent.length > 0 ? lockUser : readUser)(trx, userId);
  const now = Date.now();
  const today = localDate(now, utcOffset);

  const items = readBatch(sent, { accountMadeAt: user.createdAt, now });
  const events = items.map(item => item.event).filter(Boolean);
  const ids = events.map(event => event.id);
  const keys = events.flatMap(event => keysOfEvent(catalog, event));
  const start = {
    user,
    progress: JSON.parse(user.progress),
    premium: await readPeriods(trx, userId, localMode),
    records: await readRecords(trx, userId, keys),
  };
  const appliedIds = await findAppliedIds(trx, userId, ids);
  const batch = applyBatch(catalog, start, items, appliedIds);
  const revision = await save(trx, batch);

  const { learner, outcomes } = batch;
  return {
    now,
    outcomes,
    language: learner.user.language,
    summary: summarize(learner, now, today),
    state:
      since === undefined
        ? undefined
        : await readState(trx, learner, {
            revision,
            since,
            horizon: horizonOf([today, ...events.map(dateOfEvent)]),
          }),
  };
};

/**
 * Runs one sync in one transaction. A batch sees a steady learner by locking
 * them; a refresh writes nothing, so it reads from a snapshot.
 */
export const syncLearner = (server, userId, input) =>
  server.db
    .transaction()
    .setIsolationLevel(
      input.events.length > 0 ? 'read committed' : 'repeatable read',
    )
    .execute(trx => syncIn(trx, server, userId, input));
