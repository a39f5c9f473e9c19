import { MAX_BATCH } from '../../rules/events/index.js';
import { createObservable } from '../utils/observable';

// Keeps a sync out of the frame that marks an answer.
const SETTLE_TIME = 400;
const FIRST_BACKOFF = 1000;
const MAX_BACKOFF = 60_000;
const REJECTIONS_BEFORE_HALVING = 3;

// The failures that a batch's own contents can cause.
const REJECTIONS = ['bad_request', 'too_large', 'server_error'];

/** Sends the outbox in order, one request at a time, until it is empty. */
export const createSync = ({ ledger, send, onRefusal }) => {
  const { outbox } = ledger;
  const isOffline = createObservable(false);
  let batchSize = MAX_BATCH;
  let rejections = 0;
  let failures = 0;
  let stopped = false;
  let isWaking = false;
  let timer = null;
  let running = Promise.resolve();
  let queued = null;

  const trustBatchesAgain = () => {
    batchSize = MAX_BATCH;
    rejections = 0;
  };

  const narrowDown = events => {
    if (events.length > 1) {
      batchSize = Math.ceil(events.length / 2);
    } else {
      outbox.setAside(events[0]);
      trustBatchesAgain();
    }
  };

  const sendHead = async () => {
    const events = outbox.head(batchSize);
    try {
      const reply = await send({ events, since: ledger.revision() });
      if (!stopped) {
        (await ledger.settle(events, reply)).forEach(onRefusal);
      }
    } catch (error) {
      const isRejected = events.length > 0 && REJECTIONS.includes(error.code);
      if (!isRejected || ++rejections < REJECTIONS_BEFORE_HALVING) {
        throw error;
      }
      // A server that fails an empty sync too is down, and no event is to blame.
      await send({ events: [] });
      narrowDown(events);
    }
  };

  const drain = async () => {
    clearTimeout(timer);
    timer = null;
    // Only between rounds: a reply is judged by what was aside when it was sent.
    if (isWaking) {
      isWaking = false;
      outbox.recallAside();
    }
    try {
      do {
        await sendHead();
      } while (!stopped && outbox.head(1).length > 0);
      failures = 0;
      trustBatchesAgain();
    } catch {
      clearTimeout(timer);
      timer = null;
      runAfter(Math.min(MAX_BACKOFF, FIRST_BACKOFF * 2 ** failures++));
    }
    isOffline.set(failures > 0);
  };

  /** Ends when a round that began after this call has ended, well or not. */
  const run = () => {
    queued ??= running.then(() => {
      queued = null;
      running = stopped ? running : drain();
      return running;
    });
    return queued;
  };

  const runAfter = delay => {
    if (!stopped) {
      timer ??= setTimeout(run, delay);
    }
  };

  return {
    isOffline,
    run,
    soon: () => runAfter(SETTLE_TIME),

    /** For start-up, reconnect and foreground: try everything, now. */
    wake: () => {
      failures = 0;
      isWaking = true;
      return run();
    },

    stop: () => {
      stopped = true;
      clearTimeout(timer);
    },
  };
};
