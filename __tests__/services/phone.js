import { randomUUID } from 'node:crypto';
import { createApi } from '../../src/services/api.js';
import { openClock } from '../../src/services/clock.js';
import { openSession } from '../../src/services/session.js';
import { createStorage } from '../../src/services/storage.js';
import { account, call, START } from '../server/client.js';
import { startServer } from '../support/server.js';
import { catalog, content } from '../support/smallContent.js';

/** A network is `(deliver, {path, body}) => response`. */
export const NETWORKS = {
  online: deliver => deliver(),
  offline: () => Promise.reject(new Error('No connection')),
  losesReplies: deliver => deliver().then(NETWORKS.offline),
  repeats: deliver => deliver().then(deliver),
};

/** What the server answers when it fails. */
export const serverError = () =>
  Response.json({ error: { code: 'server_error' } }, { status: 500 });

/** An AsyncStorage over a Map. Each write is whole or not at all, as on a phone. */
const backendOver = (disk, mayWrite) => {
  const write = async change => {
    if (!mayWrite()) {
      throw new Error('Not written');
    }
    change();
  };
  const setMany = values =>
    write(() => Object.entries(values).forEach(entry => disk.set(...entry)));
  const removeMany = keys => write(() => keys.forEach(key => disk.delete(key)));
  return {
    getAllKeys: async () => [...disk.keys()].sort(),
    getItem: async key => disk.get(key) ?? null,
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, disk.get(key)])),
    setMany,
    setItem: (key, text) => setMany({ [key]: text }),
    removeMany,
    removeItem: key => removeMany([key]),
  };
};

/** The app's real services, on a disk and a network that a test controls. */
const createPhone = server => {
  let life = null;

  const launch = async () => {
    phone.account?.sync.stop();
    const mine = { writesLeft: Infinity };
    life = mine;
    const isAlive = () => life === mine && mine.writesLeft >= 0;
    const mayWrite = () => {
      mine.writesLeft--;
      return isAlive() && !phone.isFull;
    };
    const send = (url, options) => {
      const request = {
        path: url.split('/api/')[1],
        body: JSON.parse(options.body ?? '{}'),
      };
      phone.requests.push(request);
      const network = isAlive() ? phone.network : NETWORKS.offline;
      return network(() => fetch(url, options), request);
    };

    const storage = createStorage(backendOver(phone.disk, mayWrite));
    const clock = await openClock(storage.clockOffset);
    phone.clock = clock;
    phone.session = await openSession({
      api: createApi({
        baseUrl: server.url,
        clock,
        language: () => 'en',
        send,
      }),
      catalog: phone.catalog,
      storage,
      clock,
      newId: () => (phone.lastId = randomUUID()),
      onRefusal: ({ code }) => phone.refusals.push(code),
    });
  };

  const phone = {
    catalog,
    disk: new Map(),
    isFull: false,
    network: NETWORKS.online,
    requests: [],
    refusals: [],

    /** Starts the app, killing the one that ran before. */
    launch,
    killAfterWrites: count => (life.writesLeft = count),
    isKilled: () => life.writesLeft < 0,

    get account() {
      return phone.session?.account.get();
    },
    xp: () => phone.account.learner.get().progress.xp,
    sync: () => phone.account.sync.run(),
    keys: pattern => [...phone.disk.keys()].filter(key => pattern.test(key)),

    record: async (type, fields) => {
      phone.account.record(type, fields);
      await phone.account.save();
    },

    /** Answers all that is left of a run rightly, and gives it unfinished. */
    solve: async (slot = 'creation') => {
      const run = phone.account.runs.open(slot);
      for (const step of run.left()) {
        if (step.type !== 'verse') {
          run.answer(step, true);
        }
        await phone.account.save();
        run.pass(step);
      }
      return run;
    },

    play: async slot => {
      (await phone.solve(slot)).finish();
      await phone.account.save();
    },

    /** Every XP total that the screen shows from now on. */
    watchXp: () => {
      const shown = new Set([phone.xp()]);
      phone.account.learner.subscribe(() => shown.add(phone.xp()));
      return shown;
    },

    /** The server's own summary, asked without the phone's services. */
    onServer: async () => {
      const { token } = JSON.parse(phone.disk.get('v1/session'));
      const body = { utcOffset: 0, events: [] };
      const reply = await call(server.url, 'POST /api/sync', { token, body });
      return reply.body.progress;
    },
  };
  return phone;
};

export const passTime = span => jest.setSystemTime(Date.now() + span);

/** Gives each test a real server, and a clock and timers that only it moves. */
export const worldPerTest = () => {
  const world = {};
  const enter = async (way, form) => {
    const phone = createPhone(world.server);
    await phone.launch();
    await phone.session[way](form);
    return Object.assign(phone, { form });
  };
  world.signUp = () => enter('signUp', account());
  world.secondPhone = ({ form }) => enter('signIn', form);

  beforeEach(async () => {
    jest.useFakeTimers({
      now: START,
      doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
    });
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(0);
    world.server = await startServer({ content });
  });
  afterEach(async () => {
    jest.useRealTimers();
    jest.restoreAllMocks();
    await world.server.close();
  });
  return world;
};
