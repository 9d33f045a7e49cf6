import {chunk} from 'lodash-es';
import type {Work} from '../../db/transact';
import {refreshQueues} from '../../queue/queues';
import {FILE_NAMES, type FileName} from '../files';
import type {Changes} from '../plan/changes';
import {anyTable, primaryKeyOf, tableOf, type AnyRow} from '../stored';
import {ROWS_A_STATEMENT} from './guard';

async function upsert({db}: Work, name: FileName, rows: AnyRow[]) {
  const primaryKey = primaryKeyOf(name);
  const columns = Object.keys(rows[0] ?? {}).filter(
    column => column !== primaryKey,
  );
  for (const batch of chunk(rows, ROWS_A_STATEMENT)) {
    await anyTable(db)
      .insertInto(tableOf(name))
      .values(batch)
      .onConflict(conflict =>
        conflict
          .column(primaryKey)
          .doUpdateSet(eb =>
            Object.fromEntries(
              columns.map(column => [column, eb.ref(`excluded.${column}`)]),
            ),
          ),
      )
      .execute();
  }
}

async function remove(
  {db}: Work,
  table: string,
  column: string,
  values: unknown[],
) {
  for (const batch of chunk(values, ROWS_A_STATEMENT)) {
    await anyTable(db).deleteFrom(table).where(column, 'in', batch).execute();
  }
}

export async function applyChanges(work: Work, changes: Changes) {
  for (const lot of changes.lots.changed) {
    lot.version++;
  }
  for (const name of FILE_NAMES) {
    const {added, changed, reordered} = changes[name];
    await work.insertAll(tableOf(name), added);
    await upsert(work, name, [...changed, ...reordered]);
  }

  const {added, changed, removed} = changes.booths;
  await refreshQueues(
    work,
    [...added, ...changed]
      .filter(booth => booth.queueEnabled)
      .map(({id}) => id),
  );
  await remove(
    work,
    'queueCards',
    'boothId',
    removed.map(({id}) => id),
  );
  for (const name of FILE_NAMES.toReversed()) {
    const primaryKey = primaryKeyOf(name);
    const keys = changes[name].removed.map((row: AnyRow) => row[primaryKey]);
    await remove(work, tableOf(name), primaryKey, keys);
  }
}
