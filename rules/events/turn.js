import { EMPTY_DAY, isMultipliedAt } from '../dailySet.js';
import { dateOfEvent } from '../dates.js';
import { isPremiumAt } from '../premium.js';
import { recordKeys } from '../records.js';
import { multiplied } from '../xp.js';

const added = (figures, amounts) => {
  const sums = { ...figures };
  for (const [name, amount] of Object.entries(amounts)) {
    sums[name] = (sums[name] ?? 0) + amount;
  }
  return sums;
};

/** One event's working copy of a learner: it collects changes and alters nothing. */
export const beginTurn = (catalog, learner, event) => {
  const time = Date.parse(event.at);
  const date = dateOfEvent(event);
  const progress = { ...learner.progress };
  const records = new Map();
  const rewards = [];

  const read = key => records.get(key) ?? learner.records.get(key);
  const write = (key, record) => records.set(key, record);
  const day = () => read(recordKeys.day(date)) ?? EMPTY_DAY;

  const addToDay = amounts =>
    write(recordKeys.day(date), added(day(), amounts));

  const payBonus = amount => {
    progress.xp += amount;
    addToDay({ xp: amount });
  };

  const pay = base => {
    const amount = isMultipliedAt(day(), time) ? multiplied(base) : base;
    payBonus(amount);
    return amount;
  };

  return {
    catalog,
    time,
    date,
    isPremium: isPremiumAt(learner.premium, time),
    progress,
    records,
    rewards,
    read,
    write,
    day,
    addToDay,
    count: total => {
      progress.totals = added(progress.totals, { [total]: 1 });
    },
    pay,
    payBonus,
    reward: reward => rewards.push(reward),
  };
};

export const refuse = code => ({ status: 'refused', code });

/** For what this build does not know, but a later one may. */
export const RETRY = { status: 'retry' };
