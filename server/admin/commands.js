import { subscriptionAt } from '../../rules/premium.js';
import { endPeriods, readPeriods, startPeriod } from '../billing/queries.js';
import { isoTime } from '../http/times.js';
import { OperatorError } from '../operatorError.js';
import { updateUser } from '../users/queries.js';

const MAX_DAYS = 36_500;

const moderator = {
  usage: '<email> [--remove]',
  options: { remove: { type: 'boolean' } },
  run: async (db, user, { remove }) => {
    await updateUser(db, user.id, { role: remove ? 'learner' : 'moderator' });
    return `${user.email} is ${remove ? 'not' : 'now'} a moderator.`;
  },
};

const grantPremium = {
  usage: '<email> [--days 30]',
  options: { days: { type: 'string', default: '30' } },
  run: async (db, user, options) => {
    const days = Number(options.days);
    if (!Number.isInteger(days) || days < 1 || days > MAX_DAYS) {
      throw new OperatorError(
        `--days must be a whole number from 1 to ${MAX_DAYS}.`,
      );
    }
    const now = Date.now();
    const grant = { source: 'operator', productId: 'premium.granted', days };
    await startPeriod(db, { ...grant, userId: user.id }, now);
    const periods = await readPeriods(db, user.id, false);
    const { expiresAt } = subscriptionAt(periods, now);
    return `${user.email} has Premium until ${isoTime(expiresAt)}.`;
  },
};

const endPremium = {
  usage: '<email>',
  options: {},
  run: async (db, user) =>
    (await endPeriods(db, user.id, Date.now()))
      ? `${user.email} no longer has Premium.`
      : `${user.email} had no Premium to end.`,
};

/** Each command acts on one account and gives the line to print. */
export const COMMANDS = new Map([
  ['moderator', moderator],
  ['grant-premium', grantPremium],
  ['end-premium', endPremium],
]);
