import {existsSync} from 'node:fs';
import {
  describeStorage,
  openDatabase,
  sqliteFile,
  type Storage,
} from '../db/database';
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

export const mayHoldData = ({dataDir, databaseUrl}: Storage) =>
  Boolean(databaseUrl) || existsSync(sqliteFile(dataDir));

export const holdsEvent = async ({db}: Backend) =>
  Boolean(await db.selectFrom('event').select('id').executeTakeFirst());

export const noEventIn = (storage: Storage) =>
  new UsageError(
    `No event has been imported into ${describeStorage(storage)}. Check DATA_DIR and DATABASE_URL.`,
  );

/** For commands that would seem to succeed on an empty database, as when they are run from the wrong folder. */
export async function withEvent<Result>(
  storage: Storage,
  run: (backend: Backend) => Promise<Result>,
): Promise<Result> {
  if (!mayHoldData(storage)) {
    throw noEventIn(storage);
  }
  return withBackend(storage, async backend => {
    if (!(await holdsEvent(backend))) {
      throw noEventIn(storage);
    }
    return run(backend);
  });
}
