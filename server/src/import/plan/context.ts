import {memoize} from 'lodash-es';
import type {EntryOf, FileName, Folder} from '../files';
import {quote, type Findings, type Spot} from '../findings';
import {foldKey, idFor} from '../ids';
import type {Pictures} from '../images';
import {TURNED_INTO_NUMBER} from '../read/text';
import type {AnyRow, Stored, StoredRow} from '../stored';

/** The columns that an import sets. One that is left undefined keeps its stored value. */
export type Draft<Name extends FileName> = Partial<StoredRow<Name>>;

type Keyed = Exclude<FileName, 'days' | 'places' | 'staff' | 'tickets'>;

export interface Sources {
  folder: Folder;
  pictures: Pictures;
  stored: Stored;
  findings: Findings;
  prune: boolean;
  now: number;
}

export type Context = ReturnType<typeof createContext>;

/** Converts an optional column's value, unless the file lacks that column. */
export const ifGiven = <Value, Result>(
  value: Value | undefined,
  convert: (given: Value) => Result,
) => (value === undefined ? undefined : convert(value));

const keyColumn = (name: Keyed) =>
  name === 'halls' || name === 'booths' ? 'code' : 'key';

const keyIn = (name: Keyed, row: object) =>
  foldKey(String((row as AnyRow)[keyColumn(name)]));

export function createContext(sources: Sources) {
  const {folder, stored, findings, prune} = sources;
  const storedByKey = memoize(
    (name: Keyed) =>
      new Map<string, AnyRow>(stored[name].map(row => [keyIn(name, row), row])),
  );
  const keysInFile = memoize((name: Keyed) => {
    const {entries = [], flawed = []} = folder[name] ?? {};
    return new Set([...entries, ...flawed].map(row => keyIn(name, row)));
  });
  const hallCodes = new Map(
    [...(folder.halls?.entries ?? []), ...stored.halls].map(({code}) => [
      foldKey(code),
      code,
    ]),
  );

  /** What the database knows a row by. A hall keeps the spelling that it was first given. */
  const identify = (name: Keyed, key: string) =>
    name === 'halls'
      ? (hallCodes.get(foldKey(key)) ?? key)
      : String(storedByKey(name).get(foldKey(key))?.id ?? idFor(name, key));

  /** Leaves out, as a problem, each row that repeats an earlier one's key. */
  function distinct<Item extends {at: Spot}>(
    entries: Item[],
    column: string,
    keyOf: (entry: Item) => string,
  ) {
    const firstRows = new Map<string, Spot>();
    return entries.filter(entry => {
      const key = keyOf(entry);
      const first = firstRows.get(key);
      if (first) {
        findings.problem(
          {...entry.at, column},
          `${quote(String((entry as AnyRow)[column]))} is already in row ${first.row}.`,
        );
      } else {
        firstRows.set(key, entry.at);
      }
      return !first;
    });
  }

  return {
    ...sources,
    distinct,

    /** A file's rows, each with its id and what is stored under its key. */
    keyed<Name extends Keyed>(name: Name) {
      const entries = (folder[name]?.entries ?? []) as EntryOf<Name>[];
      return distinct(entries, keyColumn(name), entry =>
        keyIn(name, entry),
      ).map(entry => {
        const key = keyIn(name, entry);
        const before = storedByKey(name).get(key) as
          StoredRow<Name> | undefined;
        // Alone, `3.0` may be a hall's real code.
        if (!before && storedByKey(name).has(key.replace(/\.0+$/, ''))) {
          findings.problem(
            {...entry.at, column: keyColumn(name)},
            `${quote(key)} ${TURNED_INTO_NUMBER}`,
          );
        }
        return {entry, id: identify(name, key), before};
      });
    },

    /** The id of the row that a cell names, which must exist once the import is done. */
    refer(name: Keyed, key: string, at: Spot, column: string) {
      const table = folder[name];
      const isStored = storedByKey(name).has(foldKey(key));
      const exists =
        keysInFile(name).has(foldKey(key)) || (isStored && !(prune && table));
      // A file that could not be read has its own problem, and may well hold the key.
      if (!exists && (!table || table.flawed)) {
        const hint = isStored
          ? ', so --prune would remove it'
          : column === 'booths' && /[,;/&\s]/.test(key)
            ? '. Put | between booths'
            : '';
        findings.problem(
          {...at, column},
          `${quote(key)} is not a ${keyColumn(name)} in ${table?.file ?? `${name}.csv`}${hint}.`,
        );
      }
      return identify(name, key);
    },
  };
}
