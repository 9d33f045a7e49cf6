import {File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';

export async function shareFile(name: string, jsonText: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({overwrite: true});
  file.write(jsonText);
  await shareAsync(file.uri, {
    mimeType: 'application/json',
    UTI: 'public.json',
  });
}
