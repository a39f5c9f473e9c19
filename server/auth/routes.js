import { MINUTE } from '../../rules/dates.js';
import { signInInput, signUpInput } from '../../rules/inputs.js';
import { parseInput, Refusal } from '../http/refusal.js';
import { isoTime } from '../http/times.js';
import { presentUser } from '../users/present.js';
import { findUserByEmail, insertUser } from '../users/queries.js';
import { countAttempt, forgetAttempts, MAX_ATTEMPTS } from './attempts.js';
import { signedIn } from './guards.js';
import { hashPassword, isPasswordRight } from './passwords.js';
import { endSession, offerToken, startSession } from './tokens.js';

// For each route. It leaves room for a large group, and its typing mistakes.
export const ADDRESS_LIMIT = { max: 600, timeWindow: 5 * MINUTE };

const config = { rateLimit: ADDRESS_LIMIT };

const welcome = async (db, user) => {
  const now = Date.now();
  return {
    token: await startSession(db, user.id, now),
    user: presentUser(user),
    serverTime: isoTime(now),
  };
};

export const authRoutes = async app => {
  const { db } = app;

  app.post('/auth/sign-up', { config }, async request => {
    const { password, ...account } = parseInput(signUpInput, request.body);
    const passwordHash = await hashPassword(password);
    const user = await insertUser(db, { ...account, passwordHash }, Date.now());
    if (!user) {
      throw new Refusal('email_taken');
    }
    return welcome(db, user);
  });

  app.post('/auth/sign-in', { config }, async (request, reply) => {
    const { email, password } = parseInput(signInInput, request.body);
    const now = Date.now();
    const { count, resetsAt } = await countAttempt(db, email, now);
    if (count > MAX_ATTEMPTS) {
      reply.header('retry-after', Math.ceil((resetsAt - now) / 1000));
      throw new Refusal('too_many_requests');
    }
    const user = await findUserByEmail(db, email);
    if (!(await isPasswordRight(user?.passwordHash, password))) {
      throw new Refusal('wrong_credentials');
    }
    await forgetAttempts(db, email);
    return welcome(db, user);
  });

  app.post('/auth/refresh', { config, onRequest: signedIn }, async request => {
    const now = Date.now();
    const token = await offerToken(db, request.caller, now);
    if (!token) {
      throw new Refusal('token_refused');
    }
    return { token, serverTime: isoTime(now) };
  });

  app.post('/auth/sign-out', { onRequest: signedIn }, async request => {
    await endSession(db, request.caller);
    return {};
  });
};
