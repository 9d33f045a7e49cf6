import {groupBy, sortBy, truncate} from 'lodash-es';
import {UsageError} from '../usageError';

/** One spoilt column of a long file must not bury the other problems. */
const PROBLEMS_SHOWN_A_COLUMN = 500;
const NAMES_SHOWN = 12;

export interface Spot {
  file: string;
  /** As a spreadsheet numbers it. */
  row?: number;
  column?: string;
}

export interface Finding extends Spot {
  message: string;
}

export const describeFinding = ({file, row, column, message}: Finding) =>
  `${file}${row ? `, row ${row}` : ''}${column ? `, column ${column}` : ''}: ${message}`;

/** Escapes what a terminal would act on. */
export const quote = (text: string) =>
  JSON.stringify(truncate(text, {length: 60})).replace(/\p{Cc}/gu, '?');

export const counted = (count: number, noun: string) =>
  `${count.toLocaleString('en')} ${noun}${count === 1 ? '' : 's'}`;

const firstOf = (items: string[], shown: number) =>
  items.length > shown
    ? [...items.slice(0, shown), `and ${items.length - shown} more`]
    : items;

export const someNames = (names: string[], shown = NAMES_SHOWN) =>
  firstOf(names, shown).join(', ');

export class ImportRefused extends UsageError {
  constructor(readonly problems: Finding[]) {
    super(
      [
        ...Object.values(
          groupBy(problems, ({file, column}) => `${file} ${column}`),
        ).flatMap(alike =>
          firstOf(alike.map(describeFinding), PROBLEMS_SHOWN_A_COLUMN),
        ),
        `${counted(problems.length, 'problem')}. Nothing was changed.`,
      ].join('\n'),
    );
  }
}

/** Says what is wrong with a value or file. Whoever catches it knows where that stands. */
export class Unreadable extends UsageError {
  constructor(
    message: string,
    readonly row?: number,
  ) {
    super(message);
  }
}

export function refuse(text: string, why: string): never {
  throw new Unreadable(`${quote(text)} ${why}`);
}

/** For a library's failure on a file, whose own words would not help an organiser. */
export const blame =
  (why: string) =>
  (error: unknown): never => {
    throw error instanceof Unreadable ? error : new Unreadable(why);
  };

/** Gathers everything to tell the organiser. A problem stops the import; a note does not. */
export class Findings {
  constructor(
    readonly problems: Finding[] = [],
    readonly notes: Finding[] = [],
  ) {}

  copy() {
    return new Findings([...this.problems], [...this.notes]);
  }

  problem(spot: Spot, message: string) {
    this.problems.push({...spot, message});
  }

  note(spot: Spot, message: string) {
    this.notes.push({...spot, message});
  }

  caught(spot: Spot, error: unknown, subject = '') {
    if (!(error instanceof Unreadable)) {
      throw error;
    }
    this.problem({row: error.row, ...spot}, subject + error.message);
  }

  stopOnProblems() {
    if (this.problems.length > 0) {
      throw new ImportRefused(
        sortBy(this.problems, 'file', problem => problem.row ?? 0),
      );
    }
  }
}
