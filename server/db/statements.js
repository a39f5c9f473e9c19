// Longer SQL is a big batch's, and would seldom come again. Leaving it out is
// also what bounds the cache.
const LONGEST_KEPT = 1000;

/** The connection as Kysely uses it, but compiling each statement only once. */
export const reusingStatements = sqlite => {
  const statements = new Map();
  return {
    close: () => sqlite.close(),
    prepare: sql => {
      const statement = statements.get(sql) ?? sqlite.prepare(sql);
      if (sql.length <= LONGEST_KEPT) {
        statements.set(sql, statement);
      }
      return statement;
    },
  };
};
