import fc from 'fast-check';
import { sql } from 'kysely';
import { updateUser } from '../../server/users/queries.js';
import {
  account,
  call,
  PASSWORD,
  serverPerTest,
  signIn,
  signUp,
  verdict,
} from './client.js';
import { answer, dailySet, event, report, statusesOf } from './events.js';

const logged = [];
const server = serverPerTest({
  logStream: { write: line => logged.push(line) },
});
let phone;

beforeEach(async () => {
  logged.length = 0;
  phone = await signUp(server.url);
});

const syncText = (text, headers) =>
  call(server.url, 'POST /api/sync', { token: phone.token, text, headers });

const batchOf = events => `{"utcOffset":0,"events":${events}}`;

test.each([
  ['cut-off JSON', '{"utcOffset":0,"events":[', '400 bad_request'],
  ['no body', '', '400 bad_request'],
  ['null', 'null', '400 bad_request'],
  ['no offset', '{"events":[]}', '400 bad_request'],
  ['events that are no list', batchOf('null'), '400 bad_request'],
  ['a negative revision', batchOf('[],"since":-1'), '400 bad_request'],
  [
    'deep nesting',
    batchOf('['.repeat(500_000) + ']'.repeat(500_000)),
    '400 bad_request',
  ],
  [
    '501 events',
    batchOf(JSON.stringify(Array(501).fill(null))),
    '413 too_large',
  ],
  ['4 MB', batchOf(`["${'x'.repeat(4_000_000)}"]`), '413 too_large'],
])('a sync with %s is refused', async (_, text, expected) => {
  expect(verdict(await syncText(text))).toBe(expected);
  expect(statusesOf(await phone.sync([answer()]))).toEqual(['applied']);
});

test('a body that is not JSON is refused', async () => {
  const reply = await syncText('a=1', { 'content-type': 'text/plain' });
  expect(verdict(reply)).toBe('400 bad_request');
});

test('a sign-up may be far smaller than a sync', async () => {
  const body = account({ displayName: 'x'.repeat(10_000) });
  expect(
    verdict(await call(server.url, 'POST /api/auth/sign-up', { body })),
  ).toBe('413 too_large');
});

test('500 full reports fit, even with every character escaped', async () => {
  const events = Array.from({ length: 500 }, () =>
    report({ text: '🙏'.repeat(500) }),
  );
  const text = JSON.stringify(events).replaceAll('🙏', '\\ud83d\\ude4f');
  const { body } = await syncText(batchOf(text));
  expect(statusesOf(body)).toEqual(Array(500).fill('applied'));
});

test('brackets and quotes in a report are not nesting', async () => {
  const reply = await phone.sync([report({ text: `\\"${'[{'.repeat(200)}` })]);
  expect(statusesOf(reply)).toEqual(['applied']);
});

test('a __proto__ key holds up nothing', async () => {
  const events = `[{"__proto__":{"xp":1}},${JSON.stringify(answer())}]`;
  expect(statusesOf((await syncText(batchOf(events))).body)).toEqual([
    'event_invalid',
    'applied',
  ]);
});

test.each([
  ['GET /api/nothing', '404 not_found'],
  ['GET /api/sync', '404 not_found'],
  ['GET /api/%zz', '400 bad_request'],
])('%s gives %s', async (route, expected) => {
  expect(verdict(await phone.send(route))).toBe(expected);
});

describe('no value of any field gives a 500', () => {
  const odd = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.string({ unit: 'binary' }),
    fc.constantFrom(
      'constructor',
      '\0',
      '\ud800',
      2 ** 53,
      '0000-01-01T00:00:00+23:59',
      '2027-01-04T12:00Z',
      { toString: null },
    ),
  );
  const spoil = body =>
    fc
      .tuple(fc.constantFrom(...Object.keys(body)), odd)
      .map(([key, value]) => ({ ...body, [key]: value }));
  const check = (arbitrary, predicate) =>
    fc.assert(fc.asyncProperty(arbitrary, predicate), { numRuns: 60, seed: 1 });

  test.each([
    ['POST /api/auth/sign-up', account()],
    ['POST /api/auth/sign-in', { email: 'a@example.com', password: PASSWORD }],
    ['POST /api/sync', { utcOffset: 0, events: [], since: 0 }],
    ['POST /api/billing/purchase', { productId: 'premium.monthly' }],
    [`PATCH /api/reports/${answer().id}`, { state: 'fixed' }],
  ])('in body %#', async (route, body) => {
    await updateUser(server.db, phone.user.id, { role: 'moderator' });
    await check(fc.oneof(odd, spoil(body)), async sent => {
      expect((await phone.send(route, sent)).status).toBeLessThan(500);
    });
  });

  test('in an event', async () => {
    const kinds = [
      ...dailySet(),
      report(),
      event('profileChanged', { changes: {} }),
    ];
    const spoilt = fc
      .tuple(fc.uuid(), fc.oneof(...kinds.map(spoil)))
      .map(([id, sent]) => ({ ...sent, id }));
    await check(
      fc.array(fc.oneof(odd, spoilt), { minLength: 30 }),
      async events => {
        expect((await phone.sync(events, { since: 0 })).results).toHaveLength(
          events.length,
        );
      },
    );
  });
});

test('a failed write keeps none of the batch, and logs no secret', async () => {
  await signIn(server.url, phone.user.email, 'a wrong password');
  await sql`alter table reports rename to moved`.execute(server.db);
  const events = [answer(), report({ text: 'a private remark' })];
  const failed = await phone.send('POST /api/sync', { utcOffset: 0, events });
  expect(verdict(failed)).toBe('500 server_error');
  expect(JSON.stringify(failed.body)).not.toContain('reports');

  expect(logged).toEqual([expect.stringContaining('no such table: reports')]);
  for (const secret of [phone.token, PASSWORD, 'a wrong password', 'private']) {
    expect(logged.join()).not.toContain(secret);
  }

  await sql`alter table moved rename to reports`.execute(server.db);
  const retried = await phone.sync(events);
  expect(statusesOf(retried)).toEqual(['applied', 'applied']);
  expect(retried.progress.xp).toBe(10);
});
