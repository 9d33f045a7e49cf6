import {isAscii, isUtf8} from 'node:buffer';
import {readFile, stat} from 'node:fs/promises';
import {CsvError, parse, type Options} from 'csv-parse/sync';
import {unzipSync} from 'fflate';
import {maxBy} from 'lodash-es';
import {blame, Unreadable} from '../findings';
import {demandSize, LIMITS} from '../limits';

export type Cell = string | Date;

interface Grid {
  rows: Cell[][];
  /** Absent for a workbook. */
  separator?: string;
}

/** How many of the table's columns the best header among these rows names. */
type Fit = (rows: Cell[][]) => number;

const CSV: Options = {
  bom: true,
  trim: true,
  relax_quotes: true,
  relax_column_count: true,
  record_delimiter: ['\r\n', '\n', '\r'],
};

/** What Excel's plain "CSV" leaves of a word in Thai or Japanese. */
const LOST_LETTERS = /(?<=^|[\s,;|"])\?{3}/;

function demandUtf8(bytes: Buffer) {
  const text = bytes.toString();
  const [damage, fault] = isUtf8(bytes)
    ? [
        isAscii(bytes) ? text.search(LOST_LETTERS) : -1,
        'has ??? where letters were lost',
      ]
    : [text.indexOf('\ufffd'), 'is not UTF-8'];
  if (damage >= 0) {
    throw new Unreadable(
      `${fault}. Save the original as "CSV UTF-8" or as .xlsx.`,
      text.slice(0, damage).split('\n').length,
    );
  }
}

function csvGrid(bytes: Buffer, fit: Fit): Grid {
  demandUtf8(bytes);
  const separator = maxBy([',', ';', '\t'], delimiter =>
    fit(
      parse(bytes, {
        ...CSV,
        delimiter,
        to: LIMITS.headerRow,
        skip_records_with_error: true,
      }),
    ),
  );
  try {
    return {rows: parse(bytes, {...CSV, delimiter: separator}), separator};
  } catch (error) {
    throw error instanceof CsvError
      ? new Unreadable(
          'has a quotation mark out of place. Put the whole cell in quotes, and double those inside it.',
          Number(error.records) + 1,
        )
      : error;
  }
}

/** A spreadsheet keeps fifteen digits, and shows a longer number with an exponent. */
function numberAsShown(stored: string) {
  const value = Number(Number(stored).toPrecision(15));
  return Math.abs(value) < 1e15 ? String(value) : value.toExponential();
}

async function readWorkbook(bytes: Buffer) {
  let unpacked = 0;
  unzipSync(bytes, {
    filter: ({originalSize}) => {
      unpacked += originalSize;
      return false;
    },
  });
  demandSize(unpacked, LIMITS.unpackedBytes, 'unpacks to');
  const {default: read} = await import('read-excel-file/node');
  return read(bytes, {parseNumber: numberAsShown});
}

async function workbookGrid(bytes: Buffer, fit: Fit): Promise<Grid> {
  const workbook = await readWorkbook(bytes).catch(
    blame(
      'is damaged, locked with a password, or not an .xlsx workbook. Save it again as .xlsx.',
    ),
  );
  const sheets = workbook.map(({sheet, data}) => {
    const rows = data.map(row =>
      row.map(cell => (cell instanceof Date ? cell : String(cell ?? ''))),
    );
    return {sheet, rows, fit: fit(rows)};
  });
  const best = maxBy(sheets, 'fit');
  const rivals = sheets.filter(
    sheet => sheet.fit > 0 && sheet.fit === best?.fit,
  );
  if (rivals.length > 1) {
    throw new Unreadable(
      `has this table on several sheets (${rivals.map(({sheet}) => sheet).join(', ')}). Keep one.`,
    );
  }
  return {rows: best?.rows ?? []};
}

/** A file's cells, by the separator or from the sheet that fits the table best. */
export async function readGrid(path: string, fit: Fit): Promise<Grid> {
  demandSize((await stat(path)).size, LIMITS.tableBytes);
  const read = /\.xlsx$/i.test(path) ? workbookGrid : csvGrid;
  return read(await readFile(path), fit);
}
