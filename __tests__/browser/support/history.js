import { randomUUID } from 'node:crypto';
import { DAY } from '../../../rules/dates.js';
import { iso, signUp } from '../../server/client.js';
import { event } from '../../server/events.js';

const answerTo = ({ lessonId, stepIndex }, fields) =>
  event('answer', { lessonId, stepIndex, correct: true, ...fields });

/** An account made through the API, which `seed` gives a history. */
export const createAccount = async (url, changes) => {
  const phone = await signUp(url, changes);
  return {
    ...phone,
    email: phone.user.email,

    /** What the server holds: `xp`, `hearts`, `streak`, `isPremium` and so on. */
    progress: async () => (await phone.sync()).progress,

    /** The server's `user`, `records` and the rest of what a phone is sent. */
    state: async () => (await phone.sync([], { since: 0 })).state,

    seed: async (events, daysAgo = 0) => {
      const at = iso(Date.now() - daysAgo * DAY);
      const { results } = await phone.sync(events.map(one => ({ ...one, at })));
      const failed = results.find(({ status }) => status !== 'applied');
      if (failed) {
        throw new Error(`A seed was not applied: ${JSON.stringify(failed)}`);
      }
    },

    buyPremium: (productId = 'premium.yearly') =>
      phone.send('POST /api/billing/purchase', { productId }),
  };
};

/** The events of a catalog's lesson, played without a mistake. */
export const lessonEvents = ({ id, questions }) => {
  const runId = randomUUID();
  return [
    ...questions.map(step => answerTo(step, { runId })),
    event('lessonDone', { runId, lessonId: id }),
  ];
};

/** The events that cost this many hearts. */
export const missEvents = ({ questions }, count) =>
  Array.from({ length: count }, () =>
    answerTo(questions[0], { runId: randomUUID(), correct: false }),
  );

export const prayerEvents = () => [event('prayerDone')];
