import { withPlausibleTime } from '../../rules/dates.js';
import { advance, applyEvent, parseEvent } from '../../rules/events/index.js';

const DUPLICATE = { status: 'duplicate' };

/** Each item as `{event}`, with its stored id and time, or as its final result. */
export const readBatch = (sent, clock) =>
  sent.map(raw => {
    const parsed = parseEvent(raw);
    if (!parsed.event) {
      return parsed;
    }
    const event = withPlausibleTime(parsed.event, clock);
    return { event: { ...event, id: event.id.toLowerCase() } };
  });

/** Applies a batch in order and in memory, skipping ids that were applied before. */
export const applyBatch = (catalog, start, items, appliedIds) => {
  const seen = new Set(appliedIds);
  const applied = [];
  const changedRecords = new Map();
  let learner = start;

  const applyOnce = event => {
    if (seen.has(event.id)) {
      return DUPLICATE;
    }
    const outcome = applyEvent(catalog, learner, event);
    if (outcome.status === 'applied') {
      seen.add(event.id);
      applied.push({ event, xp: outcome.xp });
      outcome.records.forEach((record, key) => changedRecords.set(key, record));
      learner = advance(learner, outcome);
    }
    return outcome;
  };

  const outcomes = items.map(item =>
    item.event ? applyOnce(item.event) : item,
  );
  return { learner, outcomes, applied, changedRecords };
};
