import { randomUUID } from 'node:crypto';
import { LANGUAGES } from '../../rules/languages.js';
import { NEW_PROGRESS } from '../../rules/progress.js';

/** The new row, or undefined when the email has an account already. */
export const insertUser = (db, account, now) =>
  db
    .insertInto('users')
    .values({
      ...account,
      id: randomUUID(),
      authId: `email:${account.email}`,
      translation: LANGUAGES[account.language].edition,
      role: 'learner',
      progress: JSON.stringify(NEW_PROGRESS),
      revision: 0,
      createdAt: now,
    })
    .onConflict(conflict => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();

export const findUserByEmail = (db, email) =>
  db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();

export const readUser = (db, id) =>
  db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();

/**
 * Reads a user's row and holds it until the transaction ends. An update that
 * changes nothing is the one way to lock that SQLite and PostgreSQL share.
 */
export const lockUser = (trx, id) =>
  trx
    .updateTable('users')
    .set(({ ref }) => ({ revision: ref('revision') }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();

export const updateUser = (db, id, changes) =>
  db.updateTable('users').set(changes).where('id', '=', id).execute();
