import { advance, applyEvent, parseEvent } from '../../rules/events/index.js';
import { createObservable } from '../utils/observable';
import { openOutbox } from './outbox';
import { emptySnapshot, mergeSnapshot, project } from './snapshot';

/** One account's progress on this phone: the server's last word plus the outbox. */
export const openLedger = async ({ catalog, stored, clock, user, newId }) => {
  const saved = await stored.snapshot.read();
  const outbox = await openOutbox(stored.queue, saved?.answered ?? []);

  let snapshot = saved ?? emptySnapshot(user);
  const learner = createObservable(project(catalog, snapshot, outbox.events()));
  const hasServerProgress = createObservable(Boolean(saved));

  const attempt = (type, fields) => {
    const parsed = parseEvent({
      ...fields,
      id: newId(),
      type,
      at: new Date(clock.now()).toISOString(),
      utcOffset: clock.utcOffset(),
    });
    const { event } = parsed;
    return {
      event,
      outcome: event ? applyEvent(catalog, learner.get(), event) : parsed,
    };
  };

  return {
    learner,
    hasServerProgress,
    outbox,
    revision: () => snapshot.revision,

    /** What `record` would give now, with nothing changed. */
    preview: (type, fields) => attempt(type, fields).outcome,

    /** Applies something the learner did, at once, and queues it. */
    record: (type, fields) => {
      const { event, outcome } = attempt(type, fields);
      if (outcome.status === 'applied') {
        outbox.add(event);
        learner.set(advance(learner.get(), outcome));
      }
      return outcome;
    },

    /** Takes the reply to a sync of the outbox's head. Gives what was refused. */
    settle: async (sent, { results, state }) => {
      const answered = [];
      const refusals = [];
      sent.forEach((event, index) => {
        const result = results[index];
        const isRefused = result.status === 'refused';
        // A finish that reached the server ahead of its answers will do later.
        if (
          result.status === 'retry' ||
          (isRefused && outbox.isRunAside(event.runId))
        ) {
          outbox.setAside(event);
          return;
        }
        answered.push(event);
        if (isRefused) {
          refusals.push(result);
        }
      });
      outbox.markAnswered(answered);

      const unsent = outbox.events();
      const next = mergeSnapshot(snapshot, state, clock.today(), unsent);
      snapshot = next;
      learner.set(project(catalog, next, unsent));
      hasServerProgress.set(true);

      await outbox.sweep(ids =>
        stored.snapshot.write({ ...next, answered: ids }),
      );
      return refusals;
    },
  };
};
