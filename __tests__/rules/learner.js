import { randomUUID } from 'node:crypto';
import { advance, applyEvent, parseEvent } from '../../rules/events/index.js';
import { NEW_PROGRESS, summarize } from '../../rules/progress.js';
import { catalog, QUESTIONS } from '../support/smallContent.js';

export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;
export const START = Date.parse('2027-01-04T12:00:00Z');

/** Thirty days of Premium from START. */
export const MONTH = { startsAt: START, expiresAt: START + 30 * DAY };

/** A learner whose clock a test moves. Each deed gives the event's outcome. */
export const createLearner = ({ premium = [], apply = applyEvent } = {}) => {
  const me = {
    state: { user: {}, progress: NEW_PROGRESS, records: new Map(), premium },
    time: START,
    utcOffset: 0,

    at: (time, utcOffset = 0) =>
      Object.assign(me, { time: new Date(time).getTime(), utcOffset }),
    after: span => me.at(me.time + span, me.utcOffset),

    send: (type, fields) => {
      const at = new Date(me.time).toISOString();
      const envelope = { id: randomUUID(), type, at, utcOffset: me.utcOffset };
      const parsed = parseEvent({ ...envelope, ...fields });
      const { event } = parsed;
      const outcome = event ? apply(catalog, me.state, event) : parsed;
      if (outcome.status === 'applied') {
        me.state = advance(me.state, outcome);
      }
      return outcome;
    },

    run: (lessonId = 'creation') => {
      const runId = randomUUID();
      const send = (type, fields) =>
        me.send(type, { runId, lessonId, ...fields });
      const right = stepIndex => send('answer', { stepIndex, correct: true });
      const wrong = stepIndex => send('answer', { stepIndex, correct: false });
      send('runStarted', { lessonIds: [lessonId] });
      return {
        send,
        right,
        wrong,
        solve: () => QUESTIONS.map(right),
        record: () => me.state.records.get(`run:${runId}`),
      };
    },

    play: (lastType, { lessonId, missing = [], ...fields }) => {
      const run = me.run(lessonId);
      missing.forEach(run.wrong);
      run.solve();
      return run.send(lastType, fields);
    },
    lesson: (lessonId, missing) => me.play('lessonDone', { lessonId, missing }),
    quiz: artworkId => me.play('quizDone', { artworkId }),
    pray: () => me.send('prayerDone'),
    viewHero: () => me.send('heroViewed'),
    dailySet: () => [me.lesson(), me.quiz(), me.pray(), me.viewHero()],

    sees: () => {
      const wall = new Date(me.time + me.utcOffset * MINUTE);
      return summarize(me.state, me.time, wall.toISOString().slice(0, 10));
    },
  };
  return me;
};

export const rewardsOf = (type, ...outcomes) =>
  outcomes
    .flatMap(({ rewards }) => rewards)
    .filter(reward => reward.type === type);
