import {Directory, File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';

const folder = () => new Directory(Paths.cache, 'shared');

/** The file stays, since the receiving app may read it after the sheet has closed. */
export async function shareFile(name: string, jsonText: string): Promise<void> {
  folder().create({idempotent: true});
  const file = new File(folder(), name);
  file.create({overwrite: true});
  file.write(jsonText);
  await shareAsync(file.uri, {
    mimeType: 'application/json',
    UTI: 'public.json',
  });
}

export function forgetSharedFiles(): void {
  if (folder().exists) {
    folder().delete();
  }
}
