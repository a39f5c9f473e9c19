import { DAY } from '../../rules/dates.js';
import {
  iso,
  serverPerTest,
  setClock,
  signUp,
  START,
  verdict,
} from './client.js';
import { answer, statusesOf } from './events.js';

const server = serverPerTest();
let phone;

beforeEach(async () => {
  phone = await signUp(server.url);
});

const buy = (productId = 'premium.monthly', headers = {}) =>
  phone.send('POST /api/billing/purchase', { productId }, headers);

const subscription = async () =>
  (await phone.send('GET /api/billing/subscription')).body.subscription;

const periods = async () => (await phone.sync([], { since: 0 })).state.premium;

test('a purchase opens every book and keeps every heart', async () => {
  expect(await subscription()).toBeNull();
  expect((await buy()).body).toEqual({
    subscription: {
      productId: 'premium.monthly',
      status: 'active',
      expiresAt: iso(START + 30 * DAY),
    },
  });
  const reply = await phone.sync([
    answer({ lessonId: 'paid', correct: false }),
  ]);
  expect(statusesOf(reply)).toEqual(['applied']);
  expect(reply.progress).toMatchObject({ isPremium: true, hearts: 5 });
});

test('a double tap buys once', async () => {
  const replies = await Promise.all([buy(), buy()]);
  expect(replies.map(verdict)).toEqual(['200', '200']);
  expect(await periods()).toEqual([
    {
      productId: 'premium.monthly',
      startsAt: START,
      expiresAt: START + 30 * DAY,
      endedAt: null,
    },
  ]);
});

test('a monthly plan can become a yearly one', async () => {
  await buy();
  await buy('premium.yearly');
  expect((await subscription()).expiresAt).toBe(iso(START + 365 * DAY));
});

test('it runs into grace, expires, and can be bought again', async () => {
  await buy();
  setClock(START + 30 * DAY);
  expect((await subscription()).status).toBe('grace');
  setClock(START + 37 * DAY);
  expect((await subscription()).status).toBe('expired');
  expect((await buy()).body.subscription.status).toBe('active');
});

test('offline work is judged by the Premium of its own time', async () => {
  await buy();
  setClock(START + 40 * DAY);
  const reply = await phone.sync([
    answer({ lessonId: 'paid', at: iso(START + DAY) }),
    answer({ lessonId: 'paid' }),
  ]);
  expect(statusesOf(reply)).toEqual(['applied', 'premium_required']);
});

test('an unknown plan is refused', async () => {
  expect(verdict(await buy('premium.forever'))).toBe('400 bad_request');
});

test.each([
  'forwarded',
  'via',
  'x-forwarded-for',
  'x-forwarded-proto',
  'x-real-ip',
  'cf-connecting-ip',
])('nothing is free through a proxy that sets %s', async header => {
  const reply = await buy('premium.monthly', { [header]: '192.0.2.1' });
  expect(verdict(reply)).toBe('403 purchases_unavailable');
  expect(await periods()).toEqual([]);
});
