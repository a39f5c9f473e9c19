import { createObservable } from '../utils/observable';
import { createCelebrations } from './celebrations';
import { openLedger } from './ledger';
import { createLocalBilling } from './localBilling';
import { openRuns } from './runs';
import { createSync } from './sync';

/** Everything that belongs to the signed-in learner. */
export const openAccount = async ({
  catalog,
  storage,
  clock,
  newId,
  user,
  request,
  onRefusal,
}) => {
  const stored = storage.account(user.id);
  const ledger = await openLedger({ catalog, stored, clock, user, newId });
  const { learner, outbox } = ledger;
  const celebrations = createCelebrations();
  const hasUnsavedWork = createObservable(false);

  const sync = createSync({
    ledger,
    send: batch => request('sync', { ...batch, utcOffset: clock.utcOffset() }),
    onRefusal,
  });

  /** Whether all that the learner did is safe. Tries again what is not. */
  const save = async () => {
    const isSaved = await outbox.save();
    hasUnsavedWork.set(!isSaved);
    return isSaved;
  };

  // A sync makes safe what a full phone could not store.
  learner.subscribe(() => hasUnsavedWork.get() && save());

  const record = (type, fields) => {
    const outcome = ledger.record(type, fields);
    if (outcome.status === 'applied') {
      celebrations.add(outcome.rewards);
      save();
      sync.soon();
    }
    return outcome;
  };

  return {
    learner,
    hasServerProgress: ledger.hasServerProgress,
    hasUnsavedWork,
    countUnsent: () => outbox.events().length,
    record,
    save,
    sync,
    celebrations,
    billing: createLocalBilling({ request, refresh: sync.run, learner, clock }),
    runs: await openRuns({
      catalog,
      stored: stored.runs,
      learner,
      record,
      preview: ledger.preview,
      clock,
      newId,
    }),
  };
};
