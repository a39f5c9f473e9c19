import argon2 from 'argon2';

// OWASP's minimum for argon2id: light enough for a whole group to sign up at once.
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

export const hashPassword = password =>
  argon2.hash(password, { type: argon2.argon2id, ...COST });

/** With no hash to check, it takes as long as with one. */
export const isPasswordRight = (hash, password) =>
  hash
    ? argon2.verify(hash, password)
    : hashPassword(password).then(() => false);
