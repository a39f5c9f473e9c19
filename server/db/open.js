import fs from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { OperatorError } from '../operatorError.js';
import { migrate } from './migrate.js';
import { reusingStatements } from './statements.js';

export const databaseFile = dataDir => path.join(dataDir, 'lampstep.sqlite');

const connect = async file => {
  const sqlite = new Sqlite(file);
  try {
    sqlite.pragma('journal_mode = WAL');
    sqlite.pragma('synchronous = FULL');
    sqlite.pragma('foreign_keys = ON');
    // Random ids scatter a batch over many pages. A 40 MB log, not 4, lets one
    // checkpoint cover many batches.
    sqlite.pragma('wal_autocheckpoint = 10000');
    const database = reusingStatements(sqlite);
    const db = new Kysely({ dialect: new SqliteDialect({ database }) });

    // Kysely migrates SQLite outside any transaction, so a kill or a second
    // process could otherwise leave half a schema.
    sqlite.exec('begin immediate');
    await migrate(db);
    sqlite.exec('commit');
    return db;
  } catch (error) {
    sqlite.close();
    throw error;
  }
};

export const openMemoryDatabase = () => connect(':memory:');

/** Opens the database in a folder, creating and migrating it as needed. */
export const openDatabase = async dataDir => {
  const file = databaseFile(dataDir);
  try {
    fs.mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    // SQLite gives its log files the permissions of this one.
    fs.appendFileSync(file, '', { mode: 0o600 });
    return await connect(file);
  } catch (error) {
    throw new OperatorError(`Cannot open ${file}: ${error.message}`);
  }
};
