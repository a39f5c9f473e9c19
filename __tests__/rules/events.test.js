import fc from 'fast-check';
import { withPlausibleTime } from '../../rules/dates.js';
import { applyEvent, keysOfEvent } from '../../rules/events/index.js';
import { createLearner, DAY, MINUTE, MONTH, START } from './learner.js';

const REPORT = {
  lessonId: 'creation',
  stepIndex: 0,
  language: 'en',
  translation: 'WEB',
  reason: 'typo',
};

const DEEDS = [
  me => me.lesson('creation', [1]),
  me => me.lesson('flood'),
  me => me.lesson('exodus'),
  me => me.quiz('exodus-1'),
  me => me.pray(),
  me => me.viewHero(),
  me => me.send('questionReported', REPORT),
  me => me.send('profileChanged', { changes: { dailyGoal: 200 } }),
];

const forAnyHistory = apply => {
  const deeds = fc.array(fc.tuple(fc.constantFrom(...DEEDS), fc.nat(3)), {
    maxLength: 20,
    size: 'max',
  });
  const periods = fc.constantFrom([], [MONTH]);
  fc.assert(
    fc.property(deeds, periods, (history, premium) => {
      const me = createLearner({ premium, apply });
      history.forEach(([deed, day]) => deed(me.at(START + day * DAY)));
    }),
    { seed: 2027, numRuns: 30 },
  );
};

test('an event reads no record that keysOfEvent does not name', () => {
  const strays = [];
  forAnyHistory((catalog, learner, event) => {
    const named = keysOfEvent(catalog, event);
    const get = key => {
      if (!named.includes(key)) {
        strays.push(`${event.type} read ${key}`);
      }
      return learner.records.get(key);
    };
    return applyEvent(catalog, { ...learner, records: { get } }, event);
  });
  expect(strays).toEqual([]);
});

test('applying an event alters nothing that it is given, and reads no clock', () => {
  const textOf = (learner, event) =>
    JSON.stringify([learner, [...learner.records], event]);
  const clock = jest.spyOn(Date, 'now');
  forAnyHistory((catalog, learner, event) => {
    const before = textOf(learner, event);
    clock.mockClear();
    const outcome = applyEvent(catalog, learner, event);
    expect(clock.mock.calls).toHaveLength(0);
    expect(textOf(learner, event)).toBe(before);
    return outcome;
  });
  clock.mockRestore();
});

test('an unknown type or lesson is left for later', () => {
  const me = createLearner();
  expect(me.send('psalmSung').status).toBe('retry');
  expect(me.send('constructor').status).toBe('retry');
  expect(me.lesson('unreleased').status).toBe('retry');
});

test.each([
  { id: 'one' },
  { at: 'yesterday' },
  { at: '2027-02-30T00:00:00Z' },
  { utcOffset: 900 },
  { utcOffset: undefined },
])('an event with %j is refused', fields => {
  expect(createLearner().send('prayerDone', fields).code).toBe('event_invalid');
});

test.each([
  ['five minutes ahead stays', 5 * MINUTE, 5 * MINUTE],
  ['further ahead becomes now', 5 * MINUTE + 1, 0],
  ['that is late stays', -9 * DAY, -9 * DAY],
  ['before the account becomes its making', -11 * DAY, -10 * DAY],
])('a time %s', (_name, sent, kept) => {
  const { at } = withPlausibleTime(
    { at: new Date(START + sent).toISOString() },
    { now: START, accountMadeAt: START - 10 * DAY },
  );
  expect(Date.parse(at) - START).toBe(kept);
});
