import { DAY, MINUTE } from '../../rules/dates.js';
import { account } from '../server/client.js';
import { NETWORKS, passTime, worldPerTest } from './phone.js';

const world = worldPerTest();

let phone;
beforeEach(async () => {
  phone = await world.signUp();
});

const storedToken = () => JSON.parse(phone.disk.get('v1/session')).token;

const countTokens = async () =>
  (await world.server.db.selectFrom('tokens').selectAll().execute()).length;

describe('tokens', () => {
  test('a refused one signs out, and keeps the queue for that account only', async () => {
    await phone.play();
    await world.server.db.deleteFrom('tokens').execute();
    await phone.sync();
    expect(phone.account).toBeNull();
    expect(phone.refusals).toEqual(['token_refused']);

    await phone.launch();
    expect(phone.account).toBeNull();
    await phone.session.signUp(account());
    expect([phone.xp(), (await phone.onServer()).xp]).toEqual([0, 0]);

    await phone.session.signOut();
    await phone.session.signIn(phone.form);
    expect([phone.xp(), (await phone.onServer()).xp]).toEqual([70, 70]);
  });

  test('signing out offline revokes the token later', async () => {
    phone.network = NETWORKS.offline;
    await phone.session.signOut();
    await phone.launch();
    expect([phone.account, await countTokens()]).toEqual([null, 1]);
    phone.network = NETWORKS.online;
    await phone.session.wake();
    expect(await countTokens()).toBe(0);
  });

  test('one is renewed after a week, so a regular is never signed out', async () => {
    const tokens = new Set();
    for (let month = 0; month < 5; month++) {
      passTime(30 * DAY);
      await phone.launch();
      await phone.sync();
      await phone.sync();
      tokens.add(storedToken());
    }
    const renewals = phone.requests.filter(({ path }) => /refresh/.test(path));
    expect([tokens.size, renewals.length]).toEqual([5, 5]);
    expect(phone.refusals).toEqual([]);
  });

  test.each([
    ['a lost reply', () => (phone.network = NETWORKS.losesReplies)],
    ['a repeated request', () => (phone.network = NETWORKS.repeats)],
    ['a full disk', () => (phone.isFull = true)],
    ['a kill before it is stored', () => phone.killAfterWrites(0)],
    ['a kill after it is stored', () => phone.killAfterWrites(1)],
  ])('a renewal survives %s', async (_name, trouble) => {
    await phone.record('prayerDone');
    passTime(8 * DAY);
    trouble();
    await phone.sync();

    Object.assign(phone, { network: NETWORKS.online, isFull: false });
    await phone.launch();
    await phone.sync();
    expect(phone.refusals).toEqual([]);
    expect((await phone.onServer()).xp).toBe(5);
  });
});

describe('clocks', () => {
  /** Puts the phone's clock ahead, and leaves the server's right. */
  const skew = span => {
    passTime(span);
    phone.network = async deliver => {
      passTime(-span);
      const reply = await deliver();
      passTime(span);
      return reply;
    };
  };

  test('one put three hours ahead refills no heart, and is corrected', async () => {
    const trueTime = Date.now();
    const run = phone.account.runs.open('creation');
    [1, 2, 4, 5, 6].forEach(index => run.answer(run.steps[index], false));
    await phone.sync();

    skew(180 * MINUTE);
    await phone.record('prayerDone');
    await phone.sync();
    await phone.launch();
    expect(phone.clock.now()).toBe(trueTime);
    jest.setSystemTime(trueTime);
    expect(await phone.onServer()).toMatchObject({ hearts: 0, xp: 5 });
  });

  test('one put a day ahead earns no second day', async () => {
    await phone.record('prayerDone');
    skew(DAY);
    await phone.record('prayerDone');
    await phone.sync();
    expect(phone.xp()).toBe(5);
    expect(phone.clock.today()).toBe('2027-01-04');
  });

  test('a slow reply does not skew a good one', async () => {
    phone.network = deliver => deliver().finally(() => passTime(20_000));
    await phone.sync();
    expect(phone.clock.now()).toBe(Date.now());
  });

  test('work finished at 23:50 and synced at 08:00 counts for its date', async () => {
    jest.setSystemTime(Date.parse('2027-01-04T23:50Z'));
    await phone.play();
    jest.setSystemTime(Date.parse('2027-01-05T08:00Z'));
    await phone.sync();
    await phone.record('prayerDone');
    await phone.sync();
    expect((await phone.onServer()).streak).toBe(2);
  });
});
