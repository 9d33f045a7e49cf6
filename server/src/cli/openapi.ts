import {writeFile} from 'node:fs/promises';
import {describeApi} from '../http/openapi';

export async function openapi(file?: string) {
  const text = `${await describeApi()}\n`;
  if (file) {
    await writeFile(file, text);
  } else {
    process.stdout.write(text);
  }
}
