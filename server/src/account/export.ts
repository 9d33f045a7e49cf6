import {toIso, type DataExport} from '@companion/core';
import {mapValues} from 'lodash-es';
import type {Row} from '../db/tables';
import type {Backend} from '../db/transact';

const PERSONAL_TABLES = [
  'devices',
  'favourites',
  'grants',
  'tickets',
  'queueCards',
  'stamps',
  'claims',
  'bids',
  'notifications',
] as const;

function readable(value: unknown, column: string) {
  if (typeof value === 'number' && /^at$|At$/.test(column)) {
    return toIso(value);
  }
  return ['title', 'body', 'boothIds'].includes(column)
    ? JSON.parse(String(value))
    : value;
}

export async function exportAccount(
  {db, now}: Backend,
  user: Row<'users'>,
): Promise<DataExport> {
  const tables: DataExport['tables'] = {users: [user]};
  for (const table of PERSONAL_TABLES) {
    tables[table] = await db
      .selectFrom(table)
      .selectAll()
      .where('userId', '=', user.id)
      .execute();
  }
  const codes = Object.values(tables)
    .flat()
    .flatMap(({code}) => (typeof code === 'string' ? code : []));
  const scans = db.selectFrom('scanLogs').select(['kind', 'result', 'at']);
  tables.scansOfYourCodes =
    codes.length > 0
      ? await scans.select('code').where('code', 'in', codes).execute()
      : [];
  // Without the codes, which are other people's.
  tables.scansByYou = await scans.where('staffId', '=', user.id).execute();
  return {
    exportedAt: toIso(now()),
    tables: mapValues(tables, rows =>
      rows.map(row => mapValues(row, readable)),
    ),
  };
}
