// Times are milliseconds since 1970 and JSON is text, alike on every database.

const required = column => column.notNull();
const primaryKey = column => column.notNull().primaryKey();
const unique = column => column.notNull().unique();
const owner = column =>
  column.notNull().references('users.id').onDelete('cascade');

const tables = schema => [
  schema
    .createTable('users')
    .addColumn('id', 'text', primaryKey)
    .addColumn('authId', 'text', unique)
    .addColumn('email', 'text', unique)
    .addColumn('passwordHash', 'text', required)
    .addColumn('displayName', 'text', required)
    .addColumn('language', 'text', required)
    .addColumn('translation', 'text', required)
    .addColumn('tradition', 'text', required)
    .addColumn('dailyGoal', 'integer', required)
    .addColumn('role', 'text', required)
    .addColumn('progress', 'text', required)
    .addColumn('revision', 'integer', required)
    .addColumn('createdAt', 'bigint', required),
  schema
    .createTable('tokens')
    .addColumn('hash', 'text', primaryKey)
    .addColumn('userId', 'text', owner)
    .addColumn('sessionId', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('expiresAt', 'bigint', required),
  schema
    .createTable('signInAttempts')
    .addColumn('email', 'text', primaryKey)
    .addColumn('count', 'integer', required)
    .addColumn('resetsAt', 'bigint', required),
  schema
    .createTable('events')
    .addColumn('userId', 'text', owner)
    .addColumn('id', 'text', required)
    .addColumn('type', 'text', required)
    .addColumn('at', 'bigint', required)
    .addColumn('utcOffset', 'integer', required)
    .addColumn('xp', 'integer', required)
    .addColumn('payload', 'text', required)
    .addPrimaryKeyConstraint('eventsByUser', ['userId', 'id']),
  schema
    .createTable('records')
    .addColumn('userId', 'text', owner)
    .addColumn('key', 'text', required)
    .addColumn('value', 'text', required)
    .addColumn('date', 'text')
    .addColumn('revision', 'integer', required)
    .addPrimaryKeyConstraint('recordsByKey', ['userId', 'key']),
  schema
    .createTable('premiumPeriods')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', owner)
    .addColumn('source', 'text', required)
    .addColumn('productId', 'text', required)
    .addColumn('startsAt', 'bigint', required)
    .addColumn('expiresAt', 'bigint', required)
    .addColumn('endedAt', 'bigint'),
  schema
    .createTable('reports')
    .addColumn('id', 'text', primaryKey)
    .addColumn('userId', 'text', owner)
    .addColumn('lessonId', 'text', required)
    .addColumn('stepIndex', 'integer', required)
    .addColumn('reason', 'text', required)
    .addColumn('text', 'text', required)
    .addColumn('language', 'text', required)
    .addColumn('translation', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('createdAt', 'bigint', required),
];

const INDEXES = [
  ['tokensBySession', 'tokens', ['userId', 'sessionId']],
  ['signInAttemptsByReset', 'signInAttempts', ['resetsAt']],
  ['recordsByDate', 'records', ['userId', 'date', 'revision']],
  ['premiumPeriodsByUser', 'premiumPeriods', ['userId', 'startsAt']],
  ['reportsByState', 'reports', ['state', 'createdAt', 'id']],
  ['reportsByUser', 'reports', ['userId']],
];

export const up = async ({ schema }) => {
  for (const table of tables(schema)) {
    await table.execute();
  }
  for (const [name, table, columns] of INDEXES) {
    await schema.createIndex(name).on(table).columns(columns).execute();
  }
};
