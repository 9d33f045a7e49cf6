import {mapValues, pick} from 'lodash-es';
import {FILE_NAMES, type FileName, type Folder} from './files';
import {describeFinding, someNames, type Finding} from './findings';
import type {Changes} from './plan/changes';
import {labelOf} from './plan/review';

const OUTCOMES = {
  added: 'added',
  changed: 'changed',
  removed: 'removed',
  kept: 'not in the file, kept',
};
type Outcome = keyof typeof OUTCOMES;

/** The rows of each outcome, by code or key. */
type TableSummary = Record<Outcome, string[]> & {unchanged: number};

export interface ImportSummary {
  /** Of the files that the folder has. */
  tables: Partial<Record<FileName, TableSummary>>;
  notes: Finding[];
  /** Whether the folder differs from what was stored. */
  differs: boolean;
}

export const summariseTables = (folder: Folder, changes: Changes) =>
  mapValues(
    pick(
      changes,
      FILE_NAMES.filter(name => folder[name]),
    ),
    (change): TableSummary => ({
      ...mapValues(OUTCOMES, (_words, outcome) =>
        change[outcome as Outcome].map(labelOf),
      ),
      unchanged: change.unchanged.length,
    }),
  );

export function describeSummary({tables, notes}: ImportSummary): string {
  const lines = Object.entries(tables).flatMap(([name, table]) => {
    const facts = Object.entries(OUTCOMES).flatMap(([outcome, words]) => {
      const labels = table[outcome as Outcome];
      // A ticket's code opens the gate, so it stays out of terminals and their logs.
      const names = name === 'tickets' ? '' : `: ${someNames(labels, 6)}`;
      return labels.length > 0 ? `${labels.length} ${words}${names}` : [];
    });
    if (table.unchanged > 0 || facts.length === 0) {
      facts.push(`${table.unchanged} unchanged`);
    }
    return facts.map(
      (fact, index) => (index === 0 ? name : '').padEnd(13) + fact,
    );
  });
  return [
    ...lines,
    ...notes.map(note => `Note: ${describeFinding(note)}`),
  ].join('\n');
}
