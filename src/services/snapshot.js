import { dateOfEvent } from '../../rules/dates.js';
import { advance, applyEvent } from '../../rules/events/index.js';
import { NEW_PROGRESS } from '../../rules/progress.js';
import { dateOfRecord, horizonOf } from '../../rules/records.js';

export const emptySnapshot = user => ({
  revision: 0,
  user,
  progress: NEW_PROGRESS,
  premium: [],
  records: {},
});

/** The snapshot after a sync's `state`, less the records too old to be needed. */
export const mergeSnapshot = (snapshot, state, today, unsentEvents) => {
  const { complete, records, ...latest } = state;
  const horizon = horizonOf([today, ...unsentEvents.map(dateOfEvent)]);
  const merged = complete ? records : { ...snapshot.records, ...records };
  return {
    ...latest,
    records: Object.fromEntries(
      Object.entries(merged).filter(
        ([key, record]) => (dateOfRecord(key, record) ?? horizon) >= horizon,
      ),
    ),
  };
};

/** The learner that the screens show: the snapshot with the unsent events on top. */
export const project = (catalog, snapshot, unsentEvents) => {
  const { user, progress, premium, records } = snapshot;
  return unsentEvents.reduce(
    (learner, event) => {
      const outcome = applyEvent(catalog, learner, event);
      return outcome.status === 'applied' ? advance(learner, outcome) : learner;
    },
    { user, progress, premium, records: new Map(Object.entries(records)) },
  );
};
