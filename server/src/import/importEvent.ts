import {randomUUID} from 'node:crypto';
import {tmpdir} from 'node:os';
import {attachHoldings} from '../account/holdings';
import {mediaDir} from '../catalogue/media';
import {toJson} from '../db/columns';
import {transact, type Backend, type Work} from '../db/transact';
import {moveFiles, withScratchDir} from '../organiser/scratch';
import {leaveSignal} from '../realtime/signals';
import {FILE_NAMES, type FileName} from './files';
import {Findings} from './findings';
import {stagePictures} from './images';
import {planChanges, type Changes} from './plan/changes';
import type {Sources} from './plan/context';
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

type Reading = Pick<Sources, 'folder' | 'pictures' | 'findings' | 'prune'>;

async function load(
  work: Work,
  reading: Reading,
  dryRun: boolean,
): Promise<ImportSummary> {
  const {folder} = reading;
  // A transaction that loses to another is run again.
  const findings = reading.findings.copy();
  const event = await holdEvent(work, dryRun);
  const sources = {
    ...reading,
    findings,
    stored: await readStored(work, folder),
    now: work.now(),
  };
  const changes = planChanges(sources);
  refuseOrphans(sources, changes);
  await guardHoldings(work, sources, changes);
  findings.stopOnProblems();
  noteOddities(sources, changes);

  const named = folder.days?.entries.find(day => day.event_name);
  const name = named && toJson(toLocalText(named.event_name));
  const differs =
    changesRows(changes) || (name !== undefined && name !== event?.name);
  if (differs && !dryRun) {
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
    notes: findings.notes,
    differs,
  };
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
  const media = mediaDir(dataDir);

  const summary = await withScratchDir(
    dryRun ? tmpdir() : dataDir,
    async staging => {
      const pictures = await stagePictures(
        folder,
        {event: dir, media, staging},
        findings,
        onProgress,
      );
      onProgress('Comparing with the stored event');
      return transact(backend, async work => {
        const loaded = await load(
          work,
          {folder, pictures, findings, prune},
          dryRun,
        );
        if (!dryRun) {
          await moveFiles(staging, media);
        }
        return loaded;
      });
    },
  );
  if (!dryRun && (folder.tickets || folder.staff)) {
    // Again, for anyone whose first sign-in overlapped the transaction.
    await attachHoldings(backend.db);
  }
  return summary;
}
