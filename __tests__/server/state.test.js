import { sql } from 'kysely';
import Sqlite from 'better-sqlite3';
import { DAY } from '../../rules/dates.js';
import { NEW_PROGRESS } from '../../rules/progress.js';
import { iso, serverPerTest, setClock, signUp, START } from './client.js';
import { answer, event, lesson, statusesOf } from './events.js';

const server = serverPerTest();
let phone;

beforeEach(async () => {
  phone = await signUp(server.url);
});

const stateAfter = async (events, since) =>
  (await phone.sync(events, { since })).state;

const keysOf = state => Object.keys(state.records).sort();

test('a new learner’s state is complete and empty', async () => {
  expect(await stateAfter([], 0)).toEqual({
    revision: 0,
    complete: true,
    user: phone.user,
    progress: NEW_PROGRESS,
    premium: [],
    records: {},
  });
});

test('it holds what changed after `since`, whoever changed it', async () => {
  const { revision } = await stateAfter(lesson(), 0);
  await phone.sync([
    event('runStarted', { runId: 'elsewhere', lessonIds: [] }),
  ]);
  const state = await stateAfter([event('prayerDone')], revision);
  expect(state).toMatchObject({
    revision: 3,
    complete: false,
    progress: { xp: 75 },
  });
  expect(keysOf(state)).toEqual([
    'badge:prayers-1',
    'day:2027-01-04',
    'run:elsewhere',
  ]);
  expect(keysOf(await stateAfter([], 3))).toEqual([]);
});

test('a phone ahead of a restored server gets everything', async () => {
  const whole = await stateAfter(lesson(), 0);
  expect(await stateAfter([], 40)).toEqual(whole);
  expect(await stateAfter([event('heroViewed')], 2)).toMatchObject({
    revision: 2,
    complete: true,
    records: { 'lesson:first': { bestScore: 100 } },
  });
});

test('dated records stop 42 days before today or the oldest event', async () => {
  await phone.sync(lesson({ runId: 'old' }));
  const dated = state =>
    keysOf(state).filter(key => /^(day|span|run):/.test(key));
  const firstDay = ['day:2027-01-04', 'run:old', 'span:2027-01-04'];

  setClock(START + 42 * DAY);
  expect(dated(await stateAfter([], 0))).toEqual(firstDay);
  setClock(START + 43 * DAY);
  const later = await stateAfter([], 0);
  expect(dated(later)).toEqual([]);
  expect(keysOf(later)).toContain('lesson:first');

  const late = event('heroViewed', { at: iso(START + 42 * DAY) });
  expect(dated(await stateAfter([late], 0))).toEqual(
    expect.arrayContaining(firstDay),
  );
});

test('a refresh writes nothing, and repeats leave the revision alone', async () => {
  const sent = [answer()];
  await phone.sync(sent);
  const rowsWritten = async () =>
    (await sql`select total_changes() as count`.execute(server.db)).rows;
  const before = await rowsWritten();
  await stateAfter([], 0);
  expect(await rowsWritten()).toEqual(before);
  expect((await stateAfter(sent, 1)).revision).toBe(1);
});

test('a full batch over many days is stored whole', async () => {
  setClock(START + 80 * DAY);
  const events = Array.from({ length: 500 }, (_, index) =>
    answer({ at: iso(START + (index % 80) * DAY) }),
  );
  const reply = await phone.sync(events, { since: 0 });
  expect(statusesOf(reply)).toEqual(Array(500).fill('applied'));
  expect(reply.progress.xp).toBe(5000);
  expect(
    keysOf(reply.state).filter(key => !key.startsWith('badge:')),
  ).toHaveLength(500 + 80 + 1);
});

test('no query of a sync walks a learner’s history', async () => {
  const runs = ['all', 'run'].map(method =>
    jest.spyOn(Object.getPrototypeOf(new Sqlite().prepare('select 1')), method),
  );
  await stateAfter(lesson(), 0);
  await stateAfter(lesson(), 1);
  await stateAfter([], 0);

  const plans = runs
    .flatMap(({ mock }) =>
      mock.calls.map((args, index) => [mock.contexts[index], args]),
    )
    .flatMap(([{ database, source }, args]) =>
      database.prepare(`explain query plan ${source}`).all(...args),
    )
    .map(({ detail }) => detail)
    .filter(detail => /^(SCAN|SEARCH) [a-z]/.test(detail))
    .map(detail => detail.replace(/ USING .*INDEX \w+/, ''));
  expect([...new Set(plans)].sort()).toEqual([
    'SEARCH events (userId=? AND id=?)',
    'SEARCH premiumPeriods (userId=?)',
    'SEARCH records (userId=? AND date=? AND revision>?)',
    'SEARCH records (userId=? AND date>?)',
    'SEARCH records (userId=? AND key=?)',
    'SEARCH tokens (hash=?)',
    'SEARCH users (id=?)',
  ]);
});
