import fc from 'fast-check';
import { QUIZ } from '../../src/services/runs.js';
import { NETWORKS, passTime, worldPerTest } from './phone.js';
import { totalOf } from './xpModel.js';

const world = worldPerTest();

const HOUR = 3_600_000;

/**
 * Plays on one phone and checks its screen. `log.deeds` has every saved deed by
 * its event's id, and `log.arrived` has them as they first reached the server.
 */
const playerOf = (phone, log) => {
  const own = [];
  const runIds = {};
  const wrongTotals = [];
  // How many arrivals the phone knows of. A kill may take it back to an earlier count.
  let known = [0];
  let isActing = false;

  const checkScreen = () => {
    const allowed = known.map(count =>
      totalOf(new Set([...[...log.arrived].slice(0, count), ...own])),
    );
    if (!isActing && !phone.isKilled() && !allowed.includes(phone.xp())) {
      wrongTotals.push({ shown: phone.xp(), allowed });
    }
  };

  const restart = async () => {
    await phone.launch();
    phone.account.learner.subscribe(checkScreen);
    checkScreen();
  };

  const act = async (kind, action) => {
    isActing = true;
    action();
    const id = phone.lastId;
    if (await phone.account.save()) {
      log.deeds.set(id, { kind, time: Date.now() });
      own.push(log.deeds.get(id));
    }
    isActing = false;
    checkScreen();
    passTime(1000);
    return log.deeds.has(id);
  };

  const play = async ({ slot, answers }) => {
    if (slot === QUIZ && !own.some(({ kind }) => kind === 'lesson')) {
      return;
    }
    const run = phone.account.runs.open(slot);
    expect(run.runId).toBe(runIds[slot] ?? run.runId);
    for (const isRight of answers) {
      const step = run.left().find(({ type }) => type !== 'verse');
      if (!step) {
        if (await act(slot === QUIZ ? 'quiz' : 'lesson', run.finish)) {
          delete runIds[slot];
        }
        return;
      }
      const kind = isRight ? 'right' : 'wrong';
      if (!(await act(kind, () => run.answer(step, isRight)))) {
        return;
      }
      runIds[slot] = run.runId;
      run.pass(step);
    }
  };

  const sync = async ({ network, meanwhile }) => {
    const waiting = meanwhile ? [meanwhile] : [];
    phone.network = async (deliver, { path, body }) => {
      const noting = () => {
        (body.events ?? [])
          .filter(({ id }) => log.deeds.has(id))
          .forEach(({ id }) => log.arrived.add(log.deeds.get(id)));
        return deliver();
      };
      const reply = await NETWORKS[network](noting);
      if (path === 'sync') {
        await Promise.all(waiting.splice(0).map(perform));
        known.push(log.arrived.size);
      }
      return reply;
    };
    await phone.session.wake();
    if (!phone.isKilled() && !phone.account.sync.isOffline.get()) {
      known = known.slice(-1);
    }
    checkScreen();
  };

  const MOVES = {
    play,
    sync,
    restart,
    pray: () => act('prayer', () => phone.account.record('prayerDone')),
    viewHero: () => act('hero', () => phone.account.record('heroViewed')),
    wait: ({ hours }) => passTime(hours * HOUR),
    kill: ({ writes }) => phone.killAfterWrites(writes),
  };
  const perform = move => MOVES[move.type](move);

  return {
    phone,
    wrongTotals,
    perform: async move => {
      await perform(move);
      if (phone.isKilled()) {
        await restart();
      }
    },
  };
};

const move = (type, fields) =>
  fc.record({ type: fc.constant(type), ...fields });

const weighted = (...choices) =>
  fc.oneof(...choices.map(([weight, arbitrary]) => ({ weight, arbitrary })));

const study = weighted(
  [
    3,
    move('play', {
      slot: fc.constantFrom('creation', 'flood', QUIZ, QUIZ),
      answers: fc.array(
        fc.nat(5).map(roll => roll > 0),
        { minLength: 2, maxLength: 12, size: 'max' },
      ),
    }),
  ],
  [1, move('pray')],
  [1, move('viewHero')],
);

const anyMove = weighted(
  [12, study],
  [
    5,
    move('sync', {
      network: fc.constantFrom(...Object.keys(NETWORKS)),
      meanwhile: fc.option(study, { freq: 2 }),
    }),
  ],
  [3, move('kill', { writes: fc.nat(12) })],
  [1, move('restart')],
  [1, move('wait', { hours: fc.integer({ min: 1, max: 60 }) })],
);

const story = fc.array(fc.tuple(fc.nat(1), anyMove), {
  minLength: 30,
  maxLength: 90,
  size: 'max',
});

test('whatever befalls one or two phones, no XP is lost or doubled', async () => {
  const playOut = async (hasSecondPhone, moves) => {
    const log = { deeds: new Map(), arrived: new Set() };
    const first = await world.signUp();
    const others = hasSecondPhone ? [await world.secondPhone(first)] : [];
    const players = [first, ...others].map(phone => playerOf(phone, log));
    const everyone = async each => {
      for (const player of players) {
        await player.perform(each);
      }
    };

    await everyone({ type: 'restart' });
    for (const [who, each] of moves) {
      await players[who % players.length].perform(each);
    }
    await everyone({ type: 'restart' });
    await everyone({ type: 'sync', network: 'online' });
    await everyone({ type: 'sync', network: 'online' });

    expect(log.arrived.size).toBe(log.deeds.size);
    const total = totalOf(log.arrived);
    expect((await first.onServer()).xp).toBe(total);
    for (const { phone, wrongTotals } of players) {
      expect(wrongTotals).toEqual([]);
      expect(phone.xp()).toBe(total);
      expect(phone.refusals).toEqual([]);
      expect(phone.keys(/\/event\//)).toEqual([]);
    }
  };
  await fc.assert(fc.asyncProperty(fc.boolean(), story, playOut), {
    seed: 2027,
    numRuns: 15,
    endOnFailure: true,
  });
}, 120_000);
