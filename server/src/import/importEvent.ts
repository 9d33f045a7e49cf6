import {randomUUID} from 'node:crypto';
import {mkdir, mkdtemp, readdir, rename, rm} from 'node:fs/promises';
import {join} from 'node:path';
import {attachHoldings} from '../account/holdings';
import {mediaDir} from '../catalogue/media';
import {toJson} from '../db/columns';
import {transact, type Backend, type Work} from '../db/transact';
import {leaveSignal} from '../realtime/signals';
import {FILE_NAMES, type FileName} from './files';
import {Findings} from './findings';
import {stagePictures} from './images';
import {planChanges, type Changes} from './plan/changes';
import {noteOddities, refuseOrphans} from './plan/review';
import {toLocalText} from './read/columns';
import {readFolder} from './read/folder';
import {readStored} from './stored';
import {summariseTables, type ImportSummary} from './summary';
import {applyChanges} from './write/apply';
import {guardHoldings} from './write/guard';

export interface ImportOptions {
  dir: string;
  dataDir: string;
  dryRun?: boolean;
  /** Removes the rows that are missing from a file. A file that is absent removes nothing. */
  prune?: boolean;
  /** Reads these files and no others. */
  only?: FileName[];
  onProgress?: (step: string, done?: number, total?: number) => void;
}

/** Holding the event's row makes imports take turns. */
async function holdEvent({db, lock}: Work, dryRun: boolean) {
  if (!dryRun) {
    await db
      .insertInto('event')
      .values({id: 1, name: toJson({}), revision: ''})
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
  return lock(db.selectFrom('event').select('name')).executeTakeFirst();
}

const changesRows = (changes: Changes) =>
  Object.values(changes).some(({added, changed, reordered, removed}) =>
    [added, changed, reordered, removed].some(rows => rows.length > 0),
  );

async function moveFiles(from: string, to: string) {
  const files = await readdir(from);
  await Promise.all(
    files.map(file => rename(join(from, file), join(to, file))),
  );
}

/**
 * Loads an event folder: all of it, or nothing and an `ImportRefused` with every
 * problem. Files and images are read first, so that the transaction is short.
 */
export async function importEvent(
  backend: Backend,
  {
    dir,
    dataDir,
    dryRun = false,
    prune = false,
    only = FILE_NAMES,
    onProgress = () => {},
  }: ImportOptions,
): Promise<ImportSummary> {
  const findings = new Findings();
  const folder = await readFolder(dir, only, findings, onProgress);
  const named = folder.days?.entries.find(day => day.event_name);
  const name = named && toJson(toLocalText(named.event_name));

  const media = mediaDir(dataDir);
  await mkdir(media, {recursive: true});
  const staging = await mkdtemp(join(dataDir, 'importing-'));
  try {
    const pictures = await stagePictures(
      folder,
      {event: dir, media, staging},
      findings,
      onProgress,
    );

    onProgress('Comparing with the stored event');
    const summary = await transact(backend, async work => {
      const event = await holdEvent(work, dryRun);
      const sources = {
        folder,
        pictures,
        prune,
        stored: await readStored(work, folder),
        // A transaction that loses to another is run again.
        findings: findings.copy(),
        now: work.now(),
      };
      const changes = planChanges(sources);
      refuseOrphans(sources, changes);
      await guardHoldings(work, sources, changes);
      sources.findings.stopOnProblems();
      noteOddities(sources, changes);

      const renamed = name !== undefined && name !== event?.name;
      const differs = renamed || changesRows(changes);
      if (!dryRun) {
        await moveFiles(staging, media);
      }
      if (!dryRun && differs) {
        await applyChanges(work, changes);
        await work.db
          .updateTable('event')
          .set({name, revision: randomUUID()})
          .execute();
        await attachHoldings(work.db);
        await leaveSignal(work, 'import');
      }
      return {
        tables: summariseTables(folder, changes),
        notes: sources.findings.notes,
        differs,
      };
    });
    if (!dryRun && (folder.tickets || folder.staff)) {
      // Again, for anyone whose first sign-in overlapped the transaction.
      await attachHoldings(backend.db);
    }
    return summary;
  } finally {
    await rm(staging, {recursive: true});
  }
}
