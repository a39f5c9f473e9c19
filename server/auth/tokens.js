import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { DAY } from '../../rules/dates.js';
import { lockUser } from '../users/queries.js';

// A session is one sign-in. It has one `current` token, and an `offered` one for
// each refresh since. The first offered token to be used replaces all the others.

export const TOKEN_LIFETIME = 90 * DAY;

const hashOf = token => createHash('sha256').update(token).digest('hex');

const issueToken = async (db, row, now) => {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('tokens')
    .values({ ...row, hash: hashOf(token), expiresAt: now + TOKEN_LIFETIME })
    .execute();
  return token;
};

const deleteSession = (trx, { userId, sessionId }) =>
  trx
    .deleteFrom('tokens')
    .where('userId', '=', userId)
    .where('sessionId', '=', sessionId);

/** Runs `change` under the user's lock, unless the token was revoked meanwhile. */
const changeSession = (db, caller, change) =>
  db.transaction().execute(async trx => {
    await lockUser(trx, caller.userId);
    const stored = await trx
      .selectFrom('tokens')
      .select('state')
      .where('hash', '=', caller.hash)
      .executeTakeFirst();
    return stored && change(trx, stored.state);
  });

const adoptToken = (db, caller) =>
  changeSession(db, caller, async (trx, state) => {
    if (state === 'offered') {
      await deleteSession(trx, caller)
        .where('hash', '!=', caller.hash)
        .execute();
      await trx
        .updateTable('tokens')
        .set({ state: 'current' })
        .where('hash', '=', caller.hash)
        .execute();
    }
    return caller;
  });

/** Who holds this token, or undefined when it is unknown, revoked or expired. */
export const findCaller = async (db, token, now) => {
  const caller = await db
    .selectFrom('tokens')
    .innerJoin('users', 'users.id', 'tokens.userId')
    .select(['hash', 'userId', 'sessionId', 'state', 'language', 'role'])
    .where('hash', '=', hashOf(token))
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  return caller?.state === 'offered' ? adoptToken(db, caller) : caller;
};

export const startSession = async (db, userId, now) => {
  await db
    .deleteFrom('tokens')
    .where('userId', '=', userId)
    .where('expiresAt', '<=', now)
    .execute();
  const sessionId = randomUUID();
  return issueToken(db, { userId, sessionId, state: 'current' }, now);
};

/** A successor to the caller's token, or undefined when the session has ended. */
export const offerToken = (db, caller, now) => {
  const { userId, sessionId } = caller;
  return changeSession(db, caller, trx =>
    issueToken(trx, { userId, sessionId, state: 'offered' }, now),
  );
};

export const endSession = (db, caller) =>
  db.transaction().execute(async trx => {
    await lockUser(trx, caller.userId);
    await deleteSession(trx, caller).execute();
  });
