import {existsSync} from 'node:fs';
import {openDatabase, sqliteFile, type Storage} from '../db/database';
import {commandBackend, type Backend} from '../db/transact';
import {UsageError} from '../usageError';

export async function withBackend<Result>(
  storage: Storage,
  run: (backend: Backend) => Promise<Result>,
): Promise<Result> {
  const database = await openDatabase(storage);
  try {
    return await run(commandBackend(database));
  } finally {
    await database.db.destroy();
  }
}

/** Where the data is, without a password. */
export function describeStorage({dataDir, databaseUrl}: Storage) {
  const url = databaseUrl && URL.parse(databaseUrl);
  return databaseUrl
    ? `PostgreSQL${url ? ` at ${url.host}${url.pathname}` : ''}`
    : sqliteFile(dataDir);
}

export const mayHoldData = ({dataDir, databaseUrl}: Storage) =>
  Boolean(databaseUrl) || existsSync(sqliteFile(dataDir));

/** For commands that would seem to succeed on an empty database, as when they are run from the wrong folder. */
export async function withEvent<Result>(
  storage: Storage,
  run: (backend: Backend) => Promise<Result>,
): Promise<Result> {
  const noEvent = () =>
    new UsageError(
      `No event has been imported into ${describeStorage(storage)}. Check DATA_DIR and DATABASE_URL.`,
    );
  if (!mayHoldData(storage)) {
    throw noEvent();
  }
  return withBackend(storage, async backend => {
    await backend.db
      .selectFrom('event')
      .select('id')
      .executeTakeFirstOrThrow(noEvent);
    return run(backend);
  });
}
