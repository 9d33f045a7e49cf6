// A backup is a .tar.gz of a SQLite data folder, whichever engine it came from, so it restores to either.
import {existsSync} from 'node:fs';
import {mkdir, open, rename, symlink} from 'node:fs/promises';
import {dirname, resolve, sep} from 'node:path';
import {sql} from 'kysely';
import * as tar from 'tar';
import {mediaDir} from '../catalogue/media';
import {describeStorage, sqliteFile, type Storage} from '../db/database';
import {errorCode} from '../db/engine';
import {transact, type Backend} from '../db/transact';
import {leaveSignal} from '../realtime/signals';
import {UsageError} from '../usageError';
import {
  copyTables,
  holdsAnything,
  postgresPages,
  sqlitePages,
} from './copyTables';
import {moveFiles, withScratchDir} from './scratch';
import {withBackend, withEvent} from './storage';

const DATABASE_ENTRY = sqliteFile('');
const MEDIA_ENTRY = mediaDir('');

/** The database as it stood at one moment. Neither way holds up a running server's writes. */
async function snapshot({db, engine}: Backend, dataDir: string) {
  if (!engine.createPool) {
    await sql`vacuum into ${sqliteFile(dataDir)}`.execute(db);
    return;
  }
  await withBackend({dataDir}, copy =>
    db
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute(moment =>
        transact(copy, work => copyTables(moment, postgresPages, work.db)),
      ),
  );
}

export async function backUp(storage: Storage, file: string) {
  if (existsSync(file)) {
    throw new UsageError(`${file} already exists. Name a new file.`);
  }
  if (/[\\/]$/.test(file)) {
    throw new UsageError(`Name a file, such as ${file}saturday.tgz.`);
  }
  if (resolve(file).startsWith(mediaDir(storage.dataDir) + sep)) {
    throw new UsageError(
      `Anyone can download what is in ${mediaDir(storage.dataDir)}. Save the backup elsewhere.`,
    );
  }
  await withEvent(storage, backend =>
    withScratchDir(dirname(resolve(file)), async scratch => {
      await snapshot(backend, scratch);
      // Images are in place before the rows that name them, and never change.
      await symlink(mediaDir(storage.dataDir), mediaDir(scratch), 'junction');
      await demandImages(
        scratch,
        `${mediaDir(storage.dataDir)} (set by DATA_DIR)`,
      );

      const archive = resolve(scratch, 'archive');
      await tar.create(
        {
          file: archive,
          cwd: scratch,
          gzip: {level: 1},
          follow: true,
          strict: true,
          mode: 0o600,
        },
        [DATABASE_ENTRY, MEDIA_ENTRY],
      );
      const written = await open(archive, 'r+');
      await written.sync().finally(() => written.close());
      await rename(archive, file);
    }),
  );
}

const demandImages = (dataDir: string, where: string) =>
  withBackend({dataDir}, async ({db}) => {
    const rows = await Promise.all([
      db.selectFrom('halls').select('image').execute(),
      db.selectFrom('circles').select(['banner', 'thumbnail']).execute(),
      db.selectFrom('artworks').select(['image', 'thumbnail']).execute(),
    ]);
    const lost = rows
      .flat()
      .flatMap(row => Object.values(row))
      .filter(image => image && !existsSync(resolve(mediaDir(dataDir), image)));
    if (lost.length > 0) {
      throw new UsageError(
        `${where} lacks ${lost.length} of the event's images.`,
      );
    }
  });

async function unpack(file: string, dataDir: string) {
  const damaged = new UsageError(
    `${file} is damaged, or is not a backup. Nothing was changed.`,
  );
  await mkdir(mediaDir(dataDir));
  await tar
    .extract({
      file,
      cwd: dataDir,
      strict: true,
      preserveOwner: false,
      filter: (path, entry) =>
        'type' in entry &&
        entry.type === 'File' &&
        (path === DATABASE_ENTRY || dirname(path) === MEDIA_ENTRY),
    })
    .catch((error: unknown) => {
      throw /^(TAR_|Z_|EISDIR)/.test(errorCode(error)) ? damaged : error;
    });
  if (!existsSync(sqliteFile(dataDir))) {
    throw damaged;
  }
  await demandImages(dataDir, file);
}

/** Fills an empty database, all at once. Nothing makes it overwrite one. */
export const restore = (storage: Storage, file: string) =>
  withBackend(storage, async backend => {
    if (await holdsAnything(backend.db)) {
      throw new UsageError(
        `${describeStorage(storage)} already holds data, which a restore never overwrites. Set ${storage.databaseUrl ? 'DATABASE_URL to a new database' : 'DATA_DIR to a new folder'}.`,
      );
    }
    await withScratchDir(storage.dataDir, async scratch => {
      await unpack(file, scratch);
      await moveFiles(mediaDir(scratch), mediaDir(storage.dataDir));
      await withBackend({dataDir: scratch}, saved =>
        transact(backend, async work => {
          await copyTables(saved.db, sqlitePages, work.db);
          await leaveSignal(work, 'import');
        }),
      );
    });
  });
