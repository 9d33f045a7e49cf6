import {mkdirSync} from 'node:fs';
import {join} from 'node:path';
import {Kysely, Migrator} from 'kysely';
import {UsageError} from '../usageError';
import {errorCode, type Engine} from './engine';
import {migrations} from './migrations';
import {postgresEngine} from './postgres';
import {sqliteEngine} from './sqlite';
import type {Db, Tables} from './tables';

export interface Storage {
  dataDir: string;
  /** A PostgreSQL address, or `:memory:` for a SQLite database that is never saved. */
  databaseUrl?: string;
}

export interface Database {
  db: Db;
  engine: Engine;
}

export const sqliteFile = (dataDir: string) =>
  join(dataDir, 'companion.sqlite');

/** Where the data is, without a password. */
export function describeStorage({dataDir, databaseUrl}: Storage) {
  const url = databaseUrl && URL.parse(databaseUrl);
  return databaseUrl
    ? `PostgreSQL${url ? ` at ${url.host}${url.pathname}` : ''}`
    : sqliteFile(dataDir);
}

/** Opens the database and brings it up to date. */
export const openDatabase = (storage: Storage) =>
  connect(storage).catch((error: Error) => {
    throw new UsageError(
      `Cannot open ${describeStorage(storage)}: ${error.message || errorCode(error)}. Check ${storage.databaseUrl ? 'DATABASE_URL and DATA_DIR' : 'DATA_DIR'}.`,
    );
  });

async function connect({dataDir, databaseUrl}: Storage): Promise<Database> {
  mkdirSync(dataDir, {recursive: true, mode: 0o700});
  const engine =
    databaseUrl && databaseUrl !== ':memory:'
      ? postgresEngine(databaseUrl)
      : sqliteEngine(databaseUrl ?? sqliteFile(dataDir));
  const db = new Kysely<Tables>({dialect: engine.dialect});
  const provider = {getMigrations: async () => migrations(engine)};
  const {error} = await new Migrator({db, provider}).migrateToLatest();
  if (error) {
    await db.destroy();
    throw error;
  }
  return {db, engine};
}
