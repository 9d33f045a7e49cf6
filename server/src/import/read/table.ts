import {basename} from 'node:path';
import {groupBy} from 'lodash-es';
import {
  counted,
  quote,
  someNames,
  Unreadable,
  type Findings,
  type Spot,
} from '../findings';
import {LIMITS} from '../limits';
import type {Column, Columns} from './columns';
import {dateCellText} from './dates';
import {readGrid, type Cell} from './grid';
import {habitsOf, type Habits} from './habits';
import {headerFinder, type Header} from './header';
import {trimmed} from './text';

export type Entry<Values> = Values & {at: Spot};

export interface Table<Values> {
  file: string;
  entries: Entry<Values>[];
  /** What could be read of the rows that have a problem. Absent when no row could be tried. */
  flawed?: Partial<Values>[];
}

const isBlank = (cell: Cell) => typeof cell === 'string' && !trimmed(cell);

function textOf(cell: Cell = '', {takesDates}: Column) {
  if (typeof cell === 'string') {
    return trimmed(cell);
  }
  if (!takesDates) {
    throw new Unreadable(
      'was turned into a date by the spreadsheet. Format the column as Text, then type it again.',
    );
  }
  return dateCellText(cell);
}

function checkHeader(columns: Columns, {headings, rowIndex}: Header) {
  const faults = [
    ...Object.entries(columns)
      .filter(([, column]) => !column.mayBeAbsent)
      .filter(([name]) => !headings.some(heading => heading.name === name))
      .map(([name]) => `has no column ${name}`),
    ...Object.entries(groupBy(headings, 'label'))
      .filter(([, same]) => same.length > 1)
      .map(([label]) => `has the column ${label} twice`),
  ];
  if (faults.length > 0) {
    throw new Unreadable(`the header ${faults.join(', ')}.`, rowIndex + 1);
  }
}

function rowReader(
  columns: Columns,
  {headings}: Header,
  habits: Habits,
  findings: Findings,
) {
  const sources = Object.entries(groupBy(headings, 'name'));
  return (cells: Cell[], at: Spot) => {
    const values: Record<string, unknown> = {at};
    for (const [name, itsHeadings] of sources) {
      const column = columns[name] as Column;
      let value: unknown = null;
      for (const {index, language = 'plain', label} of itsHeadings) {
        try {
          const text = textOf(cells[index], column);
          if (text) {
            const read = column.read(text, habits);
            value = column.perLanguage
              ? {...(value as object), [language]: read}
              : read;
          }
        } catch (error) {
          findings.caught({...at, column: label}, error);
          value = undefined;
        }
      }
      if (value === null && !column.mayBeEmpty) {
        findings.problem({...at, column: name}, 'is empty.');
      }
      values[name] = value;
    }
    return values;
  };
}

/** Reads every row, telling `findings` of each cell that is wrong. Throws `Unreadable` if it cannot start. */
export async function readTable<Values>(
  path: string,
  columns: Columns,
  findings: Findings,
): Promise<Table<Values>> {
  const file = basename(path);
  const findHeader = headerFinder(columns);
  const {rows, separator} = await readGrid(
    path,
    top => findHeader(top)?.headings.length ?? 0,
  );
  const header = findHeader(rows);
  if (!header) {
    throw new Unreadable(
      `${rows.length > 0 ? 'has no header' : 'is empty'}. One of its first ${LIMITS.headerRow} rows must name the columns: ${Object.keys(columns).join(', ')}.`,
    );
  }
  checkHeader(columns, header);
  if (header.unknown.length > 0) {
    findings.note(
      {file},
      `ignored ${counted(header.unknown.length, 'unknown column')}: ${someNames(header.unknown.map(quote))}.`,
    );
  }

  const body = rows
    .map((cells, index) => ({cells, row: index + 1}))
    .slice(header.rowIndex + 1)
    .filter(({cells}) => !cells.every(isBlank));
  if (body.length > LIMITS.rows) {
    throw new Unreadable(
      `has ${counted(body.length, 'row')}. The limit is ${counted(LIMITS.rows, 'row')}.`,
    );
  }
  const habits = habitsOf(
    header.headings.flatMap(({index}) =>
      body.map(({cells}) => String(cells[index])),
    ),
    separator,
  );
  const readRow = rowReader(columns, header, habits, findings);

  const entries: Entry<Values>[] = [];
  const flawed: Entry<Values>[] = [];
  for (const {cells, row} of body) {
    const problemsBefore = findings.problems.length;
    if (separator && !cells.slice(header.width).every(isBlank)) {
      findings.problem(
        {file, row},
        `has more cells than the header. Put quotes round any text that holds ${quote(separator)}.`,
      );
    }
    const entry = readRow(cells, {file, row}) as Entry<Values>;
    (findings.problems.length > problemsBefore ? flawed : entries).push(entry);
  }
  return {file, entries, flawed};
}
