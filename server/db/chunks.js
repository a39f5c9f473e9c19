// SQLite binds at most 32,766 values a statement, which leaves 32 for each row.
const CHUNK_LENGTH = 1000;

/** Splits rows or keys into lists that fit one statement. None gives no list. */
export const chunksOf = items =>
  Array.from({ length: Math.ceil(items.length / CHUNK_LENGTH) }, (_, index) =>
    items.slice(index * CHUNK_LENGTH, (index + 1) * CHUNK_LENGTH),
  );

export const insertRows = async (db, table, rows) => {
  for (const chunk of chunksOf(rows)) {
    await db.insertInto(table).values(chunk).execute();
  }
};
