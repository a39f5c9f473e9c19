import { DAY } from '../../rules/dates.js';
import { QUIZ } from '../../src/services/runs.js';
import { NETWORKS, passTime, worldPerTest } from './phone.js';

const world = worldPerTest();

let phone;
beforeEach(async () => {
  phone = await world.signUp();
});

const totals = async () => {
  await phone.sync();
  return [phone.xp(), (await phone.onServer()).xp];
};

describe('a kill', () => {
  test.each([0, 1, 2])(
    'after %i writes of a sync changes no total',
    async n => {
      const run = phone.account.runs.open('creation');
      run.answer(run.steps[1], false);
      await phone.play();
      phone.killAfterWrites(n);
      await phone.sync();
      await phone.launch();
      expect(phone.xp()).toBe(70);
      expect(phone.account.learner.get().progress.hearts.count).toBe(4);
      expect(await totals()).toEqual([70, 70]);
      expect(phone.keys(/\/event\//)).toEqual([]);
    },
  );

  test.each(['flood', QUIZ])('resumes %s at the same step', async slot => {
    await phone.play();
    const run = phone.account.runs.open(slot);
    run.answer(
      run.steps.find(({ type }) => type !== 'verse'),
      false,
    );
    await phone.account.save();
    run.pass(run.left()[0]);
    const left = run.left();
    await phone.launch();
    const resumed = phone.account.runs.open(slot);
    expect([resumed.runId, resumed.left()]).toEqual([run.runId, left]);
  });

  test.each([0, 1, 2])('after %i writes of a finish loses no run', async n => {
    const run = await phone.solve();
    phone.killAfterWrites(n);
    run.finish();
    await phone.account.save();
    await phone.launch();
    if (phone.account.runs.isUnderWay('creation')) {
      await phone.play();
    }
    expect(await totals()).toEqual([70, 70]);
  });
});

describe('a full disk', () => {
  beforeEach(async () => {
    phone.isFull = true;
    await phone.record('prayerDone');
  });

  test('is told, and the work is stored once there is room', async () => {
    expect(phone.account.hasUnsavedWork.get()).toBe(true);
    expect(await phone.account.save()).toBe(false);
    phone.isFull = false;
    expect(await phone.account.save()).toBe(true);
    expect(phone.account.hasUnsavedWork.get()).toBe(false);
    await phone.launch();
    expect(phone.xp()).toBe(5);
  });

  test('stops being a worry once the server has the work', async () => {
    await phone.sync();
    expect(phone.account.hasUnsavedWork.get()).toBe(false);
    await phone.launch();
    expect(await totals()).toEqual([5, 5]);
  });
});

describe('damaged data', () => {
  const JUNK = ['{"cut', '', 'null', '[{}]', '{"a":1}', '"text"', '1e300'];

  const damage = (pattern, change) =>
    phone
      .keys(pattern)
      .forEach(key => phone.disk.set(key, change(phone.disk.get(key))));

  beforeEach(async () => {
    await phone.play();
    await phone.sync();
    await phone.record('prayerDone');
    phone.disk.set('v1/clockOffset', '0').set('v1/tokensToRevoke', '[]');
  });

  test.each(['snapshot', 'runs', 'clockOffset', 'tokensToRevoke'])(
    'in %s costs nothing',
    async name => {
      for (const junk of JUNK) {
        damage(new RegExp(`/${name}$`), () => junk);
        await phone.launch();
        expect(phone.clock.today()).toBe('2027-01-04');
        expect(phone.account.runs.open('flood').left()).toHaveLength(7);
        await phone.session.wake();
        expect(await totals()).toEqual([75, 75]);
      }
    },
  );

  test.each(['day:2027-01-04', 'card:creation:1', 'artwork:flood-1'])(
    'in the record %s is mended by the server',
    async key => {
      damage(/snapshot$/, text => {
        const snapshot = JSON.parse(text);
        snapshot.records[key] = null;
        return JSON.stringify(snapshot);
      });
      await phone.launch();
      expect(await totals()).toEqual([75, 75]);
      expect(phone.account.sync.isOffline.get()).toBe(false);
    },
  );

  test('in the session signs out, and keeps the queue', async () => {
    damage(/session$/, () => JUNK[0]);
    await phone.launch();
    expect(phone.account).toBeNull();
    await phone.session.signIn(phone.form);
    expect(await totals()).toEqual([75, 75]);
  });

  test('in one queued event costs only that event', async () => {
    damage(/\/event\//, () => JUNK[0]);
    await phone.launch();
    await phone.play('flood');
    await phone.launch();
    expect(await totals()).toEqual([140, 140]);
  });
});

test('what is stored does not grow with years of history', async () => {
  const sizeAfter = async days => {
    for (let day = 1; day <= days; day++) {
      passTime(DAY);
      await phone.play(day % 2 ? 'creation' : 'flood');
      if (day % 50 === 0) {
        await phone.sync();
      }
    }
    return [...phone.disk].join().length;
  };
  const early = await sizeAfter(100);
  expect(await sizeAfter(700)).toBeLessThan(early * 1.05);
  expect(await phone.onServer()).toMatchObject({ xp: 56_000, streak: 800 });

  const second = await world.secondPhone(phone);
  second.network = NETWORKS.offline;
  await second.launch();
  expect(second.xp()).toBe(56_000);
  expect([...second.disk].join().length).toBeLessThan(early * 1.05);
});
