import {describeStorage} from '../db/database';
import {backUp, restore} from '../organiser/backup';
import {readStorage} from '../settings';

/** Left to itself, a signal would end the process with a hidden copy of the database in its scratch folder. */
function tidyUpOnSignal() {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.once(signal, () => process.exit(1));
  }
}

export async function backUpTo(file: string) {
  tidyUpOnSignal();
  const storage = readStorage();
  await backUp(storage, file);
  console.log(`Saved ${describeStorage(storage)} and its images to ${file}.`);
}

export async function restoreFrom(file: string) {
  tidyUpOnSignal();
  const storage = readStorage();
  await restore(storage, file);
  console.log(
    `Restored ${file} into ${describeStorage(storage)}, with its images.`,
  );
}
