import {isUtf8} from 'node:buffer';
import {readFile, stat} from 'node:fs/promises';
import {CsvError, parse, type Options} from 'csv-parse/sync';
import {maxBy} from 'lodash-es';
import {Unreadable} from '../findings';
import {LIMITS, megabytes} from '../limits';

export type Cell = string | Date;

export interface Grid {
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

function csvGrid(bytes: Buffer, fit: Fit): Grid {
  if (!isUtf8(bytes)) {
    const before = bytes.toString().split('\ufffd', 1).join('');
    throw new Unreadable(
      'is not UTF-8. Save it as "CSV UTF-8" or as .xlsx.',
      before.split('\n').length,
    );
  }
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

async function workbookGrid(bytes: Buffer, fit: Fit): Promise<Grid> {
  const {default: readWorkbook} = await import('read-excel-file/node');
  const workbook = await readWorkbook(bytes, {
    parseNumber: numberAsShown,
  }).catch(() => {
    throw new Unreadable(
      'is damaged, locked with a password, or not an .xlsx workbook. Save it again as .xlsx.',
    );
  });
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
  const {size} = await stat(path);
  if (size > LIMITS.tableBytes) {
    throw new Unreadable(
      `is ${megabytes(size)}. The limit is ${megabytes(LIMITS.tableBytes)}.`,
    );
  }
  const read = /\.xlsx$/i.test(path) ? workbookGrid : csvGrid;
  return read(await readFile(path), fit);
}
