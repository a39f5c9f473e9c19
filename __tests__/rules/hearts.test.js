import { createLearner, MINUTE, MONTH, START } from './learner.js';

/** The hearts, and the minute of the next, after misses at these minutes. */
const heartsAfter = (misses, minute, options) => {
  const me = createLearner(options);
  misses.forEach(miss =>
    me
      .at(START + miss * MINUTE)
      .run()
      .wrong(1),
  );
  const { hearts, nextHeartAt } = me.at(START + minute * MINUTE).sees();
  return [hearts, nextHeartAt && (nextHeartAt - START) / MINUTE];
};

test.each([
  ['a learner starts with five', [], 0, [5, null]],
  ['a loss from full starts the 30 minutes', [7], 36, [4, 37]],
  ['a heart is back after 30 minutes', [7], 37, [5, null]],
  ['other losses leave the timer running', [0, 10, 20], 20, [2, 30]],
  ['losing the last starts it afresh', [0, 1, 2, 3, 20], 20, [0, 50]],
  ['a miss at 0 hearts costs nothing', [0, 0, 0, 0, 0, 20], 20, [0, 30]],
  ['one comes back every 30 minutes', [0, 0, 0, 0, 0], 95, [3, 120]],
  ['they stop at five', [0], 9000, [5, null]],
  ['time spent full is not saved up', [0, 100], 100, [4, 130]],
  ['a late loss never moves the timer back', [9, 9, 9, 9, 0], 9, [0, 39]],
  ['a loss 150 minutes late still costs', [150, 0], 150, [3, 180]],
  ['a later one does not', [151, 0], 151, [4, 181]],
  ['a clock put back gives none', [60], 0, [4, 90]],
])('%s', (_name, misses, minute, expected) => {
  expect(heartsAfter(misses, minute)).toEqual(expected);
});

test('a miss made with Premium costs nothing, even once it has ended', () => {
  const premium = [{ ...MONTH, endedAt: START + MINUTE }];
  expect(heartsAfter([0, 0], 2, { premium })).toEqual([5, null]);
  expect(heartsAfter([0, 1], 2, { premium })).toEqual([4, 31]);
});

test('work done with hearts that another phone spent is still paid', () => {
  const me = createLearner();
  [1, 2, 4, 5, 6].forEach(me.run().wrong);
  me.lesson();
  me.pray();
  expect(me.sees()).toMatchObject({ hearts: 0, xp: 75, streak: 1 });
});
