import { randomUUID } from 'node:crypto';
import { MINUTE } from '../../rules/dates.js';
import { updateUser } from '../../server/users/queries.js';
import { call, iso, serverPerTest, signUp, START, verdict } from './client.js';
import { report, statusesOf } from './events.js';

const server = serverPerTest();
let learner;
let moderator;

beforeEach(async () => {
  learner = await signUp(server.url);
  moderator = await signUp(server.url);
  await updateUser(server.db, moderator.user.id, { role: 'moderator' });
});

const list = async (query = 'state=open') =>
  (await moderator.send(`GET /api/reports?${query}`)).body;

test('a report is listed once, as open, however often it is sent', async () => {
  const sent = report({ text: ' “Firmament” 🙏\r\nis misspelt ' });
  await learner.sync([sent, sent]);
  await learner.sync([sent]);
  expect(await list()).toEqual({
    next: null,
    reports: [
      {
        id: expect.any(String),
        userId: learner.user.id,
        lessonId: 'first',
        stepIndex: 1,
        reason: 'typo',
        text: '“Firmament” 🙏\nis misspelt',
        language: 'en',
        translation: 'WEB',
        state: 'open',
        createdAt: iso(START),
      },
    ],
  });
});

test('a refused report is not listed', async () => {
  const reply = await learner.sync([
    report({ stepIndex: 2 ** 40 }),
    report({ text: 'x'.repeat(501) }),
  ]);
  expect(statusesOf(reply)).toEqual(['not_a_question', 'event_invalid']);
  expect((await list()).reports).toEqual([]);
});

test('pages run newest first, and miss none made at one moment', async () => {
  const times = [0, 1, 1, 1, 1, 2].map(minutes =>
    iso(START + minutes * MINUTE),
  );
  await learner.sync(times.map(at => report({ at })));
  const first = await list('limit=3');
  const second = await list(`limit=3&cursor=${first.next}`);
  const all = [...first.reports, ...second.reports];
  expect(second.next).toBeNull();
  expect(all.map(({ createdAt }) => createdAt)).toEqual(times.reverse());
  expect(new Set(all.map(({ id }) => id)).size).toBe(6);
});

test('a moderator moves a report to another state', async () => {
  await learner.sync([report()]);
  const [open] = (await list()).reports;
  const fixed = { ...open, state: 'fixed' };
  const { body } = await moderator.send(`PATCH /api/reports/${open.id}`, {
    state: 'fixed',
  });
  expect(body).toEqual({ report: fixed });
  expect((await list()).reports).toEqual([]);
  expect((await list('state=fixed')).reports).toEqual([fixed]);
});

test.each([
  ['GET /api/reports?state=lost', undefined, '400 bad_request'],
  ['GET /api/reports?limit=101', undefined, '400 bad_request'],
  ['GET /api/reports?cursor=1', undefined, '400 bad_request'],
  [`PATCH /api/reports/${'0'.repeat(8)}`, { state: 'fixed' }, '404 not_found'],
  ['PATCH /api/reports/:id', { state: 'fixed' }, '404 not_found'],
  ['PATCH /api/reports/:id', { state: 'lost' }, '400 bad_request'],
])('%s with %j gives %s', async (route, body, expected) => {
  const reply = await moderator.send(route.replace(':id', randomUUID()), body);
  expect(verdict(reply)).toBe(expected);
});

test.each([
  ['GET /api/reports', undefined],
  ['PATCH /api/reports/any', { state: 'fixed' }],
])('%s is for moderators only', async (route, body) => {
  expect(verdict(await learner.send(route, body))).toBe('403 forbidden');
  expect(verdict(await call(server.url, route, { body }))).toBe(
    '401 token_refused',
  );
});
