import { heroProgress } from '../../rules/heroes.js';
import { subscriptionAt } from '../../rules/premium.js';
import { catalog } from '../support/smallContent.js';
import { createLearner, DAY, MONTH, rewardsOf, START } from './learner.js';

const GRACE_ENDS = MONTH.expiresAt + 7 * DAY;

describe('books', () => {
  test('Genesis is free in any order, and Exodus is not', () => {
    const me = createLearner();
    expect(me.lesson('flood').xp).toBe(20);
    expect(me.run('exodus').right(1).code).toBe('premium_required');
    expect(me.lesson('exodus').status).toBe('refused');
    expect(me.sees().xp).toBe(70);
  });

  test.each([
    ['before Premium', START - 1, 'refused'],
    ['as it starts', START, 'applied'],
    ['at the end of its grace', GRACE_ENDS - 1, 'applied'],
    ['after its grace', GRACE_ENDS, 'refused'],
  ])('Exodus played %s is judged by that time', (_name, time, status) => {
    const me = createLearner({ premium: [MONTH] });
    me.at(START + 90 * DAY).pray();
    expect(me.at(time).lesson('exodus').status).toBe(status);
  });

  test('a run begun with access may finish, and opens no other lesson', () => {
    const me = createLearner({ premium: [MONTH] }).at(GRACE_ENDS - 1);
    const [paid, free] = [me.run('exodus'), me.run('creation')];
    me.after(DAY);
    paid.solve();
    expect(paid.send('lessonDone').xp).toBe(20);
    const borrowed = { lessonId: 'exodus', stepIndex: 1, correct: true };
    expect(free.send('answer', borrowed).code).toBe('premium_required');
  });

  test('a subscription is active, then in grace, then expired', () => {
    const times = [START, MONTH.expiresAt, GRACE_ENDS];
    expect(times.map(time => subscriptionAt([MONTH], time).status)).toEqual([
      'active',
      'grace',
      'expired',
    ]);
    expect(subscriptionAt([], START)).toBeNull();
  });
});

describe('heroes', () => {
  const statuses = me =>
    ['noah', 'shem', 'moses'].map(
      id => heroProgress(catalog.hero(id), me.state, me.time).status,
    );
  const earnedBy = outcome =>
    rewardsOf('hero', outcome).map(({ heroId }) => heroId);

  test('finishing all of a hero’s lessons earns the hero, once', () => {
    const me = createLearner();
    const plays = ['creation', 'creation', 'flood', 'flood'];
    expect(plays.map(id => earnedBy(me.lesson(id)))).toEqual([
      [],
      [],
      ['noah', 'shem'],
      [],
    ]);
  });

  test('a Premium hero waits for a free learner, until they have Premium', () => {
    const me = createLearner().after(-DAY);
    me.lesson('creation');
    me.lesson('flood');
    expect(statuses(me)).toEqual(['earned', 'waiting', 'locked']);
    me.state.premium = [MONTH];
    expect(statuses(me.at(START))).toEqual(['earned', 'earned', 'unlocked']);
  });

  test('Premium unlocks all, and those earned stay when it ends', () => {
    const me = createLearner({ premium: [MONTH] });
    expect(statuses(me)).toEqual(['unlocked', 'unlocked', 'unlocked']);
    me.lesson('exodus');
    me.at(GRACE_ENDS).lesson('flood');
    expect(statuses(me)).toEqual(['locked', 'waiting', 'earned']);
  });
});
