import { z } from 'zod';
import { PLANS, subscriptionAt } from '../../rules/premium.js';
import { signedIn } from '../auth/guards.js';
import { parseInput, Refusal } from '../http/refusal.js';
import { isoTime } from '../http/times.js';
import { lockUser } from '../users/queries.js';
import { readPeriods, startPeriod } from './queries.js';

const purchaseInput = z.object({
  productId: z.enum(PLANS.map(plan => plan.productId)),
});

const PROXY_HEADER =
  /^(forwarded|via|x-forwarded-.+|.+-(real|client|connecting)-ip)$/;

const cameThroughProxy = ({ headers }) =>
  Object.keys(headers).some(name => PROXY_HEADER.test(name));

/** Starts the plan unless it is running, so that a double tap buys once. */
const buyLocally = (db, userId, productId) =>
  db.transaction().execute(async trx => {
    await lockUser(trx, userId);
    const now = Date.now();
    const isThisPlan = item => item.productId === productId;
    const periods = (await readPeriods(trx, userId, true)).filter(isThisPlan);
    if (subscriptionAt(periods, now)?.status !== 'active') {
      const plan = PLANS.find(isThisPlan);
      await startPeriod(trx, { ...plan, userId, source: 'local' }, now);
    }
  });

export const billingRoutes = async app => {
  const { db, localMode } = app;
  app.addHook('onRequest', signedIn);

  const showSubscription = async ({ caller }) => {
    const periods = await readPeriods(db, caller.userId, localMode);
    const found = subscriptionAt(periods, Date.now());
    return {
      subscription: found && { ...found, expiresAt: isoTime(found.expiresAt) },
    };
  };

  app.get('/billing/subscription', showSubscription);

  app.post('/billing/purchase', async request => {
    if (!localMode || cameThroughProxy(request)) {
      throw new Refusal('purchases_unavailable');
    }
    const { productId } = parseInput(purchaseInput, request.body);
    await buyLocally(db, request.caller.userId, productId);
    return showSubscription(request);
  });
};
