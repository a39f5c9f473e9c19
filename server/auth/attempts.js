import { MINUTE } from '../../rules/dates.js';

export const MAX_ATTEMPTS = 10;
export const ATTEMPT_WINDOW = 15 * MINUTE;

/**
 * Counts a sign-in before its password is checked, so that guesses sent together
 * are limited too. The count is in the database, to hold across processes.
 */
export const countAttempt = (db, email, now) =>
  db.transaction().execute(async trx => {
    await trx
      .deleteFrom('signInAttempts')
      .where('resetsAt', '<=', now)
      .execute();
    return trx
      .insertInto('signInAttempts')
      .values({ email, count: 1, resetsAt: now + ATTEMPT_WINDOW })
      .onConflict(conflict =>
        conflict
          .column('email')
          .doUpdateSet(eb => ({ count: eb('signInAttempts.count', '+', 1) })),
      )
      .returning(['count', 'resetsAt'])
      .executeTakeFirstOrThrow();
  });

export const forgetAttempts = (db, email) =>
  db.deleteFrom('signInAttempts').where('email', '=', email).execute();
