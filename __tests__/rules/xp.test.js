import { levelOf } from '../../rules/xp.js';
import { createLearner, DAY, MINUTE, rewardsOf, START } from './learner.js';

let me;
beforeEach(() => {
  me = createLearner();
});

describe('XP', () => {
  test('a lesson pays 10 an answer and 20, and so does its replay', () => {
    expect(me.lesson().xp).toBe(20);
    expect(me.sees()).toMatchObject({ xp: 70, streak: 1 });
    me.lesson();
    expect(me.sees().xp).toBe(140);
  });

  test('a verse card, or a step that does not exist, pays nothing', () => {
    const run = me.run();
    expect([run.right(0).code, run.right(99).code]).toEqual([
      'not_a_question',
      'not_a_question',
    ]);
    expect(me.sees().xp).toBe(0);
  });

  test('a question pays once a run, also after a miss or a double tap', () => {
    const run = me.run();
    const outcomes = [run.wrong(1), run.right(1), run.right(1)];
    expect(outcomes.map(({ xp }) => xp)).toEqual([0, 10, 0]);
  });

  test.each([
    ['lessonDone', 20],
    ['quizDone', 15],
  ])('%s needs five distinct right answers, and pays %i once', (type, xp) => {
    const run = me.run();
    [1, 2, 4, 5, 5].forEach(run.right);
    run.wrong(6);
    expect(run.send(type).code).toBe('run_unfinished');
    run.right(6);
    expect([run.send(type).xp, run.send(type).xp]).toEqual([xp, 0]);
  });

  test('the prayer focus pays 5 once a local date', () => {
    expect([me.pray().xp, me.pray().xp]).toEqual([5, 0]);
    expect(me.at(START, 13 * 60).pray().xp).toBe(5);
  });

  test('a claim of 32,000 XP has no effect', () => {
    expect(me.send('prayerDone', { xp: 32_000 }).xp).toBe(5);
  });

  test('the best score counts first tries, and never goes down', () => {
    const scoreAfter = missing => {
      me.lesson('creation', missing);
      return me.state.records.get('lesson:creation').bestScore;
    };
    const plays = [[1, 1, 2], [1], [], [1, 2]];
    expect(plays.map(scoreAfter)).toEqual([60, 80, 100, 100]);
  });
});

describe('levels', () => {
  test('each takes 50 XP more than the last, from 100', () => {
    let start = 0;
    for (let level = 1; level <= 2000; level++) {
      const span = 100 + 50 * (level - 1);
      expect(levelOf(start)).toEqual({ level, earned: 0, span });
      expect(levelOf(start + span - 1).level).toBe(level);
      start += span;
    }
  });

  test('a new level is announced once', () => {
    me.lesson();
    expect(rewardsOf('level', ...me.run().solve())).toMatchObject([
      { level: 2 },
    ]);
  });
});

describe('the daily set', () => {
  const PARTS = ['lesson', 'quiz', 'prayer', 'hero'];
  const DEEDS = { prayer: 'pray', hero: 'viewHero' };
  const perform = part => me[DEEDS[part] ?? part]();

  test.each(PARTS)('pays 25, unmultiplied, when the %s ends it', last => {
    const others = PARTS.filter(part => part !== last).map(perform);
    expect(rewardsOf('dailySet', ...others)).toEqual([]);
    expect(rewardsOf('dailySet', perform(last))).toHaveLength(1);
    expect(me.sees().xp).toBe(70 + 65 + 5 + 25);
  });

  test('then awards are 1.5 times as much, rounded half up', () => {
    me.dailySet();
    const awards = [me.run().right(1), me.lesson(), me.quiz()];
    expect(awards.map(({ xp }) => xp)).toEqual([15, 30, 23]);
  });

  test('the multiplier holds from that moment to local midnight', () => {
    me.at('2027-01-05T10:00+09:00', 540).dailySet();
    const paidAt = time => me.at(`${time}+09:00`, 540).run().right(1).xp;
    expect(paidAt('2027-01-05T09:59:59')).toBe(10);
    expect(paidAt('2027-01-05T23:59:59')).toBe(15);
    expect(paidAt('2027-01-06T00:00:00')).toBe(10);
  });

  test('XP that was paid before a late part arrived is not repriced', () => {
    me.lesson();
    me.quiz();
    me.pray();
    me.after(10 * MINUTE).lesson();
    me.at(START).viewHero();
    expect(me.sees().xp).toBe(165 + 70);
  });

  test('two phones that complete one date get one bonus', () => {
    const both = [...me.dailySet(), ...me.after(-MINUTE).dailySet()];
    expect(rewardsOf('dailySet', ...both)).toHaveLength(1);
    expect(me.sees().xp).toBe(165 + 70 + 65);
    expect(rewardsOf('dailySet', ...me.after(DAY).dailySet())).toHaveLength(1);
  });

  test('parts done on different dates make no set', () => {
    me.lesson();
    me.quiz();
    me.pray();
    expect(me.after(DAY).viewHero().xp).toBe(0);
  });

  test('only the first quiz of a date unlocks an artwork', () => {
    const quizzes = [me.quiz('a'), me.quiz('b'), me.after(DAY).quiz('c')];
    expect(rewardsOf('artwork', ...quizzes)).toMatchObject([
      { artworkId: 'a' },
      { artworkId: 'c' },
    ]);
  });
});
