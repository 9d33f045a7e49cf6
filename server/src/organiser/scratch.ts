import {mkdtempSync, rmSync} from 'node:fs';
import {mkdir, readdir, rename} from 'node:fs/promises';
import {join} from 'node:path';

/** Lends a private folder. What is made there can be moved into `parent` in one step. */
export async function withScratchDir<Result>(
  parent: string,
  run: (dir: string) => Promise<Result>,
): Promise<Result> {
  await mkdir(parent, {recursive: true});
  const dir = mkdtempSync(join(parent, '.companion-'));
  const remove = () => rmSync(dir, {recursive: true, force: true});
  process.on('exit', remove);
  try {
    return await run(dir);
  } finally {
    process.off('exit', remove);
    remove();
  }
}

export async function moveFiles(from: string, to: string) {
  await mkdir(to, {recursive: true});
  const files = await readdir(from);
  await Promise.all(
    files.map(file => rename(join(from, file), join(to, file))),
  );
}
