import {mkdirSync} from 'node:fs';
import {join} from 'node:path';
import {Kysely, Migrator} from 'kysely';
import type {Engine} from './engine';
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

/** Opens the database and brings it up to date. */
export async function openDatabase({
  dataDir,
  databaseUrl,
}: Storage): Promise<Database> {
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
