import {tmpdir} from 'node:os';
import {describeStorage} from '../db/database';
import {importEvent, type ImportOptions} from '../import/importEvent';
import {describeSummary} from '../import/summary';
import {mayHoldData, withBackend} from '../organiser/storage';
import {readStorage} from '../settings';

const PROGRESS_EVERY_MS = 1000;

function progressPrinter(): ImportOptions['onProgress'] {
  let printedAt = Date.now();
  return (step, done, total) => {
    if (done === total || Date.now() - printedAt > PROGRESS_EVERY_MS) {
      console.error(total ? `${step}: ${done} of ${total}` : step);
      printedAt = Date.now();
    }
  };
}

export async function importFolder(
  dir: string,
  {dryRun, prune}: Pick<ImportOptions, 'dryRun' | 'prune'>,
) {
  const storage = readStorage();
  const target =
    dryRun && !mayHoldData(storage)
      ? {dataDir: tmpdir(), databaseUrl: ':memory:'}
      : storage;
  const summary = await withBackend(target, backend =>
    importEvent(backend, {
      dir,
      dataDir: storage.dataDir,
      dryRun,
      prune,
      onProgress: progressPrinter(),
    }),
  );
  console.log(describeSummary(summary));
  console.log(
    dryRun
      ? 'Dry run: nothing was changed.'
      : `${summary.differs ? 'Imported into' : 'Nothing to change in'} ${describeStorage(storage)}.`,
  );
}
