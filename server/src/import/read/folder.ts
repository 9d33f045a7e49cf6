import {readdir} from 'node:fs/promises';
import {join, parse, resolve} from 'node:path';
import {UsageError} from '../../usageError';
import {FILE_NAMES, FILES, type FileName, type Folder} from '../files';
import type {Findings} from '../findings';
import {readTable} from './table';

const READABLE = /\.(csv|tsv|xlsx)$/i;
/** Leaves out hidden files, and the lock files of open workbooks. */
const SPREADSHEET = /^[^.~].*\.(csv|tsv|xls[xmb]?|ods|numbers)$/i;

const tableIn = (file: string) => parse(file).name.trim().toLowerCase();

export async function readFolder(
  dir: string,
  wanted: FileName[],
  findings: Findings,
  onProgress: (step: string) => void,
): Promise<Folder> {
  const listing = await readdir(dir).catch(() => {
    throw new UsageError(`${resolve(dir)} is not a folder that can be read.`);
  });
  const files = listing.filter(file => SPREADSHEET.test(file)).sort();
  if (!files.some(file => wanted.some(name => name === tableIn(file)))) {
    throw new UsageError(
      `${dir} holds none of these as .csv or .xlsx: ${wanted.join(', ')}.`,
    );
  }

  const folder: Folder = {};
  for (const file of files) {
    const name = FILE_NAMES.find(known => known === tableIn(file));
    if (!name) {
      findings.note(
        {file},
        `ignored. The tables are named ${FILE_NAMES.join(', ')}.`,
      );
      continue;
    }
    if (!wanted.includes(name)) {
      continue;
    }
    const [first] = files.filter(
      other => tableIn(other) === name && READABLE.test(other),
    );
    if (!first) {
      findings.problem(
        {file},
        'cannot be read. Save it as .xlsx or "CSV UTF-8".',
      );
      folder[name] = {file, entries: []};
    } else if (file !== first && READABLE.test(file)) {
      findings.problem({file}, `holds the same table as ${first}. Keep one.`);
    } else if (file === first) {
      onProgress(`Reading ${file}`);
      folder[name] = await readTable<never>(
        join(dir, file),
        FILES[name],
        findings,
      ).catch((error: unknown) => {
        findings.caught({file}, error);
        return {file, entries: []};
      });
    }
  }
  return folder;
}
