import fc from 'fast-check';
import { createLearner, DAY, rewardsOf, START } from './learner.js';

const onDay = (me, day) => me.at(START + day * DAY);

/** Sets the clock by a time with its zone, such as `2027-01-05T21:40-08:00`. */
const onWall = (me, time) => me.at(time, 60 * Number(time.slice(-6, -3)));

const activeFor = days => {
  const me = createLearner();
  const outcomes = [...Array(days).keys()].map(day => onDay(me, day).pray());
  return { me, outcomes };
};

test('it follows from the set of active dates, in any order of arrival', () => {
  const day = fc.integer({ min: 0, max: 20 });
  const days = fc.array(day, { minLength: 1, maxLength: 50, size: 'max' });
  fc.assert(
    fc.property(days, fc.integer({ min: -1, max: 3 }), (arrivals, later) => {
      const me = createLearner();
      arrivals.forEach(each => onDay(me, each).pray());

      const runTo = last => (arrivals.includes(last) ? runTo(last - 1) + 1 : 0);
      const latest = Math.max(...arrivals);
      expect(onDay(me, latest + later).sees()).toMatchObject({
        streak: later <= 1 ? runTo(latest) : 0,
        longestStreak: Math.max(...arrivals.map(runTo)),
      });
    }),
    { seed: 2027, numRuns: 300 },
  );
});

test.each([
  ['lesson', 1],
  ['quiz', 1],
  ['pray', 1],
  ['viewHero', 0],
  ['run', 0],
])('%s, done twice, gives a streak of %i', (deed, streak) => {
  const me = createLearner();
  me[deed]();
  me[deed]();
  expect(me.sees().streak).toBe(streak);
});

test('a streak of 4, last active two days ago, shows 0', () => {
  const { me } = activeFor(4);
  expect(onDay(me, 4).sees().streak).toBe(4);
  expect(onDay(me, 5).sees()).toMatchObject({ streak: 0, longestStreak: 4 });
});

test('milestones come at 7, 30, 100 and 365 days', () => {
  const reached = rewardsOf('streak', ...activeFor(400).outcomes)
    .filter(({ milestone }) => milestone)
    .map(({ days }) => days);
  expect(reached).toEqual([7, 30, 100, 365]);
});

test('a late event that closes a gap gives the milestone it passes', () => {
  const { me } = activeFor(4);
  [5, 6, 7, 8].forEach(day => onDay(me, day).pray());
  expect(rewardsOf('streak', onDay(me, 4).pray())).toMatchObject([
    { days: 9, milestone: 7 },
  ]);
});

describe('travel and daylight saving', () => {
  const prayAt = times => {
    const me = createLearner();
    times.forEach(time => onWall(me, time).pray());
    return me;
  };

  test('flying west into a date already counted keeps the streak', () => {
    const me = prayAt(
      [1, 2, 3, 4, 5].map(day => `2027-01-0${day}T09:00-05:00`),
    );
    expect(onWall(me, '2027-01-06T00:30-05:00').sees().streak).toBe(5);
    onWall(me, '2027-01-05T21:40-08:00').lesson();
    expect(me.sees().streak).toBe(5);
  });

  test('17:00 UTC on 5 January is 6 January in Seoul', () => {
    const { records } = createLearner().at('2027-01-05T17:00Z', 540).pray();
    expect(records.has('day:2027-01-06')).toBe(true);
    expect(records.has('day:2027-01-05')).toBe(false);
  });

  test('30 days in Tokyo are still 30 in Los Angeles', () => {
    const me = onWall(createLearner(), '2026-12-31T07:00+09:00');
    Array.from({ length: 30 }, () => me.after(DAY).pray());
    expect(me.at(me.time, -480).sees().streak).toBe(30);
    expect(me.pray().xp).toBe(0);
    expect(me.sees().streak).toBe(30);
  });

  test.each([
    [3, ['03-27T23:30+01:00', '03-28T23:30+02:00', '03-29T00:10+02:00']],
    [1, ['03-13T23:30-05:00', '03-15T00:10-04:00']],
  ])('the streak is %i after %j', (streak, times) => {
    expect(prayAt(times.map(time => `2027-${time}`)).sees().streak).toBe(
      streak,
    );
  });

  test('a lesson counts on the date that it finishes', () => {
    const me = createLearner().at('2027-01-05T23:58Z');
    const run = me.run();
    run.solve();
    me.at('2027-01-06T00:02Z');
    run.send('lessonDone');
    expect(me.at('2027-01-07T23:00Z').sees().streak).toBe(1);
  });
});
