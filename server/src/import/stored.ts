import type {Kysely} from 'kysely';
import type {Db, Row} from '../db/tables';
import type {Work} from '../db/transact';
import {FILE_NAMES, type FileName, type Folder} from './files';

type TableOf<Name extends FileName> = Name extends 'staff'
  ? 'grants'
  : Exclude<Name, 'staff'>;

type Rows = {[Name in FileName]: Row<TableOf<Name>>};

export type StoredRow<Name extends FileName> = Rows[Name];
export type Stored = {[Name in FileName]: StoredRow<Name>[]};
export type AnyRow = Record<string, unknown>;

export const tableOf = (name: FileName) => (name === 'staff' ? 'grants' : name);

export const primaryKeyOf = (name: FileName) =>
  name === 'days' ? 'date' : name === 'halls' ? 'code' : 'id';

/** For statements that are the same on every table. */
export const anyTable = (db: Db) =>
  db as unknown as Kysely<Record<string, AnyRow>>;

/** Attendees and staff change these too, so they are held still from reading to writing. */
const SHARED_WITH_PHONES: FileName[] = ['staff', 'tickets', 'prizes', 'lots'];

export async function readStored(
  {db, lock}: Work,
  folder: Folder,
): Promise<Stored> {
  const stored: Record<string, AnyRow[]> = {};
  for (const name of FILE_NAMES) {
    const all = anyTable(db).selectFrom(tableOf(name)).selectAll();
    const query =
      folder[name] && SHARED_WITH_PHONES.includes(name) ? lock(all) : all;
    // Tickets are many, and no other table refers to them.
    stored[name] =
      name === 'tickets' && !folder.tickets ? [] : await query.execute();
  }
  return stored as Stored;
}
