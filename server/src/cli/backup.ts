import {backUp, restore} from '../organiser/backup';
import {describeStorage} from '../organiser/storage';
import {readStorage} from '../settings';

export async function backUpTo(file: string) {
  const storage = readStorage();
  await backUp(storage, file);
  console.log(`Saved ${describeStorage(storage)} and its images to ${file}.`);
}

export async function restoreFrom(file: string) {
  const storage = readStorage();
  await restore(storage, file);
  console.log(
    `Restored ${file} into ${describeStorage(storage)}, with its images.`,
  );
}
