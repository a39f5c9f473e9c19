import { DAY, MINUTE } from '../../rules/dates.js';
import {
  iso,
  phoneOf,
  serverPerTest,
  setClock,
  signIn,
  signUp,
  START,
} from './client.js';
import { answer, dailySet, event, lesson, statusesOf } from './events.js';

const server = serverPerTest();
let phone;

beforeEach(async () => {
  phone = await signUp(server.url);
});

const storedEvents = () => server.db.selectFrom('events').selectAll().execute();

describe('applying events', () => {
  test('a finished lesson pays its XP and starts the streak', async () => {
    const events = lesson();
    expect(await phone.sync(events)).toEqual({
      results: events.map(({ id }) => ({ id, status: 'applied' })),
      progress: {
        xp: 70,
        level: 1,
        hearts: 5,
        nextHeartAt: null,
        streak: 1,
        longestStreak: 1,
        isPremium: false,
      },
      serverTime: iso(START),
    });
  });

  test('events sent one at a time end where one batch does', async () => {
    const events = [...dailySet(), ...lesson({ lessonId: 'second' })];
    for (const one of events) {
      await phone.sync([one]);
    }
    const { state } = await phone.sync([], { since: 0 });
    const whole = await (await signUp(server.url)).sync(events, { since: 0 });
    expect(state.progress).toEqual(whole.state.progress);
    expect(state.records).toEqual(whole.state.records);
    expect(state.records['hero:noah']).toEqual({ earnedAt: START });
  });

  test('a claim of 32,000 XP has no effect and is not stored', async () => {
    const sent = answer({ xp: 32_000, utcOffset: 540, runId: 'run' });
    expect((await phone.sync([sent])).progress.xp).toBe(10);
    expect(await storedEvents()).toEqual([
      {
        userId: phone.user.id,
        id: sent.id,
        type: 'answer',
        at: START,
        utcOffset: 540,
        xp: 10,
        payload:
          '{"runId":"run","lessonId":"first","stepIndex":1,"correct":true}',
      },
    ]);
  });

  test('a malformed or unknown event holds up nothing', async () => {
    const reply = await phone.sync([
      null,
      7,
      answer({ id: undefined }),
      answer({ at: 'yesterday' }),
      answer({ stepIndex: 0 }),
      answer({ lessonId: 'paid' }),
      answer({ lessonId: 'unreleased' }),
      event('constructor'),
      answer(),
    ]);
    expect(statusesOf(reply)).toEqual([
      ...Array(4).fill('event_invalid'),
      'not_a_question',
      'premium_required',
      'retry',
      'retry',
      'applied',
    ]);
    expect(reply.results[0]).toEqual({
      id: null,
      status: 'refused',
      code: 'event_invalid',
      message: expect.stringContaining('could not be saved'),
    });
    expect(await storedEvents()).toHaveLength(1);
  });

  test('a refused event may be sent again once it can apply', async () => {
    const events = lesson();
    const done = events[events.length - 1];
    expect(statusesOf(await phone.sync([done]))).toEqual(['run_unfinished']);
    expect((await phone.sync(events)).progress.xp).toBe(70);
  });

  test('a profile change reaches the next sign-in, and nothing else changes', async () => {
    const changes = { displayName: '李明', language: 'zh', dailyGoal: 200 };
    const smuggled = { role: 'moderator', email: 'other@example.com' };
    await phone.sync([
      event('profileChanged', { changes: { ...changes, ...smuggled } }),
    ]);
    const { body } = await signIn(server.url, phone.user.email);
    expect(body.user).toEqual({ ...phone.user, ...changes });
    expect((await phone.send('GET /api/reports')).status).toBe(403);
  });
});

describe('each event counts once', () => {
  test('when it is sent 20 times at once', async () => {
    const sent = answer();
    const replies = await Promise.all(
      Array.from({ length: 20 }, () => phone.sync([sent])),
    );
    expect(replies.flatMap(statusesOf).sort()).toEqual([
      'applied',
      ...Array(19).fill('duplicate'),
    ]);
    expect(replies.map(reply => reply.progress.xp)).toEqual(Array(20).fill(10));
  });

  test('when it is repeated in a batch or in capitals', async () => {
    const miss = answer({ correct: false });
    const shouted = { ...miss, id: miss.id.toUpperCase() };
    expect((await phone.sync([shouted, miss])).results).toEqual([
      { id: shouted.id, status: 'applied' },
      { id: miss.id, status: 'duplicate' },
    ]);
    const again = await phone.sync([miss, shouted]);
    expect(statusesOf(again)).toEqual(['duplicate', 'duplicate']);
    expect(again.progress.hearts).toBe(4);
  });

  test('for each learner', async () => {
    const sent = answer();
    await phone.sync([sent]);
    const other = await signUp(server.url);
    expect(statusesOf(await other.sync([sent]))).toEqual(['applied']);
  });
});

describe('two phones', () => {
  let second;
  beforeEach(async () => {
    const { body } = await signIn(server.url, phone.user.email);
    second = phoneOf(server.url, body);
  });

  test('get one bonus for the same date', async () => {
    setClock(START + 20 * MINUTE);
    await phone.sync(dailySet({ at: iso(START + 10 * MINUTE) }));
    const reply = await second.sync(dailySet({ at: iso(START) }));
    expect(reply.progress.xp).toBe(165 + 70 + 65);
  });

  test('lose nothing when they sync at once', async () => {
    await Promise.all([phone.sync(lesson()), second.sync(lesson())]);
    expect((await phone.sync()).progress.xp).toBe(140);
  });

  test('keep the best score when a 60 follows a 100', async () => {
    await phone.sync(lesson());
    const misses = [1, 2].map(stepIndex =>
      answer({ runId: 'old', stepIndex, correct: false }),
    );
    const events = [...misses, ...lesson({ runId: 'old' })];
    const { state } = await second.sync(events, { since: 0 });
    expect(state.records['run:old'].finishedOn).toBe('2027-01-04');
    expect(state.records['lesson:first'].bestScore).toBe(100);
  });
});

describe('clocks', () => {
  const prayerAt = (at, utcOffset = 0) =>
    event('prayerDone', { at, utcOffset });

  test('a phone 3 hours ahead gets no heart back, and still syncs', async () => {
    await phone.sync(
      Array.from({ length: 5 }, () => answer({ correct: false })),
    );
    const reply = await phone.sync([prayerAt(iso(START + 180 * MINUTE))]);
    expect(reply.progress).toMatchObject({
      xp: 5,
      hearts: 0,
      nextHeartAt: iso(START + 30 * MINUTE),
    });
    setClock(START + 30 * MINUTE);
    expect((await phone.sync()).progress.hearts).toBe(1);
  });

  test('a wrong clock earns no day in the future or before the account', async () => {
    const times = [iso(START + DAY), '9999-12-31T23:59:59Z', iso(0)];
    const reply = await phone.sync(times.map(at => prayerAt(at)));
    expect(reply.progress).toMatchObject({ xp: 5, streak: 1 });
    expect((await storedEvents()).map(row => row.at)).toEqual(
      Array(3).fill(START),
    );
  });

  test.each([
    ['in Seoul', '2027-01-05T17:00:00Z', 540, '2027-01-06'],
    ['offline at 23:50', '2027-01-05T23:50:00Z', 0, '2027-01-05'],
  ])('work done %s counts on its own date', async (_, at, offset, date) => {
    setClock('2027-01-06T08:00:00Z');
    const { state } = await phone.sync([prayerAt(at, offset)], { since: 0 });
    expect(state.progress.latestSpan).toEqual({ first: date, last: date });
  });

  test('a late event closes a gap, and a missed day ends the streak', async () => {
    setClock(START + 2 * DAY);
    const [first, late, third] = [0, 1, 2].map(days =>
      prayerAt(iso(START + days * DAY)),
    );
    expect((await phone.sync([first, third])).progress.streak).toBe(1);
    expect((await phone.sync([late])).progress.streak).toBe(3);
    setClock(START + 4 * DAY);
    expect((await phone.sync()).progress).toMatchObject({
      streak: 0,
      longestStreak: 3,
    });
  });

  test('flying west keeps the streak', async () => {
    setClock('2027-01-06T05:30:00Z');
    const days = [prayerAt(iso(START), -300), prayerAt(iso(START + DAY), -300)];
    const newYork = await phone.sync(days, { utcOffset: -300 });
    setClock('2027-01-06T05:40:00Z');
    const losAngeles = await phone.sync(lesson({ utcOffset: -480 }), {
      utcOffset: -480,
    });
    expect([newYork.progress.streak, losAngeles.progress.streak]).toEqual([
      2, 2,
    ]);
  });
});
