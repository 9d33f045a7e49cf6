import {max} from 'lodash-es';
import {FILE_NAMES, type FileName} from '../files';
import {primaryKeyOf, type AnyRow, type StoredRow} from '../stored';
import {
  draftArtworks,
  draftCheckpoints,
  draftLots,
  draftPrizes,
} from './activities';
import {
  DEFAULT_SERVICE_MIN,
  draftBooths,
  draftCircles,
  draftDays,
  draftHalls,
} from './catalogue';
import {createContext, type Context, type Draft, type Sources} from './context';
import {draftStaff, draftTickets} from './holdings';
import {draftPlaces} from './places';

interface Change<Row> {
  added: Row[];
  changed: Row[];
  unchanged: Row[];
  /** Those of the unchanged that stand elsewhere in the file now. */
  reordered: Row[];
  /** Missing from the file. */
  kept: Row[];
  removed: Row[];
  /** The table as the import leaves it. */
  after: Row[];
}

export type Changes = {[Name in FileName]: Change<StoredRow<Name>>};

interface Planner<Name extends FileName> {
  draft(context: Context): Draft<Name>[];
  /** What a new row has in the columns that its draft leaves out, unless that is null. */
  blank?: AnyRow;
  unordered?: boolean;
}

const PLANNERS: {[Name in FileName]: Planner<Name>} = {
  days: {draft: draftDays, unordered: true},
  halls: {draft: draftHalls},
  booths: {
    draft: draftBooths,
    blank: {queueEnabled: 0, plannedServiceMin: DEFAULT_SERVICE_MIN},
  },
  places: {draft: draftPlaces},
  circles: {
    draft: draftCircles,
    blank: {description: '{}', tags: '[]', socialLinks: '[]'},
  },
  staff: {
    draft: draftStaff,
    blank: {boothIds: '[]', gate: 0, prizes: 0},
    unordered: true,
  },
  tickets: {
    draft: draftTickets,
    blank: {status: 'valid', deskManaged: 0},
    unordered: true,
  },
  checkpoints: {draft: draftCheckpoints},
  prizes: {draft: draftPrizes, blank: {claimed: 0}},
  artworks: {draft: draftArtworks},
  lots: {
    draft: draftLots,
    blank: {extendedMs: 0, announcedStatus: 'scheduled', version: 0},
  },
};

function compare(name: FileName, context: Context): Change<AnyRow> {
  const {draft, blank, unordered} = PLANNERS[name];
  const primaryKey = primaryKeyOf(name);
  const drafts: AnyRow[] = draft(context);
  const stored: AnyRow[] = context.stored[name];
  const byKey = new Map(stored.map(row => [row[primaryKey], row]));
  const inFile = new Set(drafts.map(row => row[primaryKey]));
  const missing = stored.filter(row => !inFile.has(row[primaryKey]));
  // Only a file that was read in full can say what is missing from it.
  const whole = context.folder[name]?.flawed?.length === 0;
  const [kept, removed] =
    context.prune && whole ? [[], missing] : [missing, []];
  const change: Change<AnyRow> = {
    added: [],
    changed: [],
    unchanged: [],
    reordered: [],
    kept,
    removed,
    after: [...kept],
  };

  let lastPosition = Number(max(stored.map(row => row.position)));
  for (const [index, given] of drafts.entries()) {
    const before = byKey.get(given[primaryKey]);
    const row = {...(before ?? blank)};
    let differs = false;
    for (const [column, value] of Object.entries(given)) {
      if (value !== undefined && value !== row[column]) {
        row[column] = value;
        differs = true;
      }
    }
    if (!unordered) {
      // A file with only some of the rows says nothing of their order.
      row.position =
        kept.length === 0 ? index : (before?.position ?? ++lastPosition);
    }
    change[!before ? 'added' : differs ? 'changed' : 'unchanged'].push(row);
    if (before && !differs && row.position !== before.position) {
      change.reordered.push(row);
    }
    change.after.push(row);
  }
  return change;
}

/** Works out, without touching the database, what the folder changes. */
export function planChanges(sources: Sources): Changes {
  const context = createContext(sources);
  return Object.fromEntries(
    FILE_NAMES.map(name => [name, compare(name, context)]),
  ) as Changes;
}
