import { Migrator } from 'kysely';
import * as core from './migrations/001-core.js';

// A released migration is never edited: add the next one here.
const MIGRATIONS = { '001-core': core };

export const migrate = async db => {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) {
    throw error;
  }
};
