import { createCatalog } from '../../rules/catalog.js';
import { QUIZ } from '../../src/services/runs.js';
import { content } from '../support/smallContent.js';
import { NETWORKS, serverError, worldPerTest } from './phone.js';

const world = worldPerTest();

let phone;
beforeEach(async () => {
  phone = await world.signUp();
  phone.requests.length = 0;
});

const syncTimes = async count => {
  for (let round = 0; round < count; round++) {
    await phone.sync();
  }
};

const isSecondAnswer = ({ stepIndex }) => stepIndex === 2;

const rejecting = isBad => (deliver, request) =>
  request.body.events.some(isBad) ? serverError() : deliver();

test('100 XP on the server and 70 queued show as 170 throughout', async () => {
  await phone.play();
  const run = phone.account.runs.open('flood');
  [1, 2, 4].forEach(index => run.answer(run.steps[index], true));
  await phone.sync();
  expect((await phone.onServer()).xp).toBe(100);
  await phone.play();

  const shown = phone.watchXp();
  for (const name of ['offline', 'losesReplies', 'repeats', 'online']) {
    phone.network = NETWORKS[name];
    await phone.sync();
  }
  expect([...shown]).toEqual([170]);
  expect((await phone.onServer()).xp).toBe(170);
  expect(phone.keys(/\/event\//)).toEqual([]);
});

test('an event stays stored until the server has answered for it', async () => {
  await phone.record('prayerDone');
  phone.network = NETWORKS.losesReplies;
  await phone.sync();
  expect(phone.keys(/\/event\//)).toHaveLength(1);
  expect(phone.account.sync.isOffline.get()).toBe(true);
});

test('one sync is in flight, and work done meanwhile goes in the next', async () => {
  const inFlight = [];
  let open = 0;
  phone.network = async deliver => {
    inFlight.push(++open);
    const reply = await deliver();
    if (inFlight.length === 1) {
      await phone.play();
      phone.session.wake();
      phone.sync();
    }
    open--;
    return reply;
  };
  await phone.record('prayerDone');
  const shown = phone.watchXp();
  await Promise.all([phone.sync(), phone.sync(), phone.session.wake()]);
  await phone.sync();
  expect(Math.max(...inFlight)).toBe(1);
  expect([...shown]).toEqual([5, 15, 25, 35, 45, 55, 75]);
  expect(phone.xp()).toBe(75);
  expect((await phone.onServer()).xp).toBe(75);
});

test('failures back off to 60 s for ever, and waking tries at once', async () => {
  const tries = [];
  phone.network = () => {
    tries.push(Date.now());
    return NETWORKS.offline();
  };
  await phone.record('prayerDone');
  await jest.advanceTimersByTimeAsync(250_000);
  const gaps = tries.slice(1).map((time, index) => time - tries[index]);
  expect(gaps.map(gap => gap / 1000)).toEqual([1, 2, 4, 8, 16, 32, 60, 60, 60]);

  phone.network = NETWORKS.online;
  await phone.session.wake();
  expect(phone.account.countUnsent()).toBe(0);
  expect(phone.account.sync.isOffline.get()).toBe(false);
});

test.each([
  ['a page', () => new Response('<h1>Hotel Wi-Fi</h1>')],
  ['foreign JSON', () => Response.json({ welcome: true })],
  ['a proxy’s 401', () => Response.json({}, { status: 401 })],
])('%s in place of the server’s reply loses nothing', async (_name, reply) => {
  await phone.play();
  phone.network = reply;
  await syncTimes(4);
  phone.network = NETWORKS.online;
  await phone.sync();
  expect([phone.xp(), (await phone.onServer()).xp]).toEqual([70, 70]);
});

test('a refused event is dropped and told, and holds up nothing', async () => {
  const premium = [{ startsAt: 0, expiresAt: Infinity }];
  phone.account.learner.set({ ...phone.account.learner.get(), premium });
  const run = phone.account.runs.open('exodus');
  run.answer(run.steps[1], true);
  await phone.record('prayerDone');
  await phone.sync();
  expect(phone.refusals).toEqual(['premium_required']);
  expect([phone.xp(), phone.account.countUnsent()]).toEqual([5, 0]);
});

test('a lesson that the server lacks waits aside until it has it', async () => {
  const lessons = [...content.lessons, { ...content.lessons[0], id: 'new' }];
  phone.catalog = createCatalog({ ...content, lessons });
  await phone.launch();
  await phone.play('new');
  await phone.record('prayerDone');
  await phone.sync();
  expect([phone.xp(), (await phone.onServer()).xp]).toEqual([75, 5]);
  expect(phone.requests).toHaveLength(1);

  Object.assign(world.server.app.catalog, phone.catalog);
  await phone.session.wake();
  expect([phone.xp(), (await phone.onServer()).xp]).toEqual([75, 75]);
});

describe('a batch that keeps being rejected', () => {
  test('is halved until the failing event, and its finish, are aside', async () => {
    await phone.play();
    await phone.record('prayerDone');
    const shown = phone.watchXp();
    phone.network = rejecting(isSecondAnswer);
    await syncTimes(3);
    const sizes = phone.requests.map(({ body }) => body.events.length);
    expect(sizes.filter(Boolean).slice(0, 5)).toEqual([8, 8, 8, 4, 2]);
    expect((await phone.onServer()).xp).toBe(45);
    expect(phone.account.countUnsent()).toBe(2);

    phone.network = NETWORKS.online;
    await phone.session.wake();
    expect((await phone.onServer()).xp).toBe(75);
    expect([...shown]).toEqual([75]);
  });

  test('keeps its finish when the app wakes while that is in flight', async () => {
    await phone.play();
    phone.network = (deliver, request) => {
      const { events } = request.body;
      const hasFinish = events.some(({ type }) => type === 'lessonDone');
      if (hasFinish && !events.some(isSecondAnswer)) {
        phone.network = NETWORKS.online;
        phone.session.wake();
      }
      return rejecting(isSecondAnswer)(deliver, request);
    };
    await syncTimes(4);
    expect(phone.refusals).toEqual([]);
    expect((await phone.onServer()).xp).toBe(70);
  });

  test('sets nothing aside while the server fails whatever is sent', async () => {
    await phone.play();
    await phone.play(QUIZ);
    await phone.record('prayerDone');
    await phone.sync();
    await phone.record('heroViewed');
    await phone.play();
    expect(phone.xp()).toBe(165 + 105);

    phone.network = serverError;
    await syncTimes(8);
    phone.network = NETWORKS.online;
    await phone.sync();
    expect((await phone.onServer()).xp).toBe(165 + 105);
  });
});
