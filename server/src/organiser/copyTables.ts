import {sql} from 'kysely';
import type {Db, Tables} from '../db/tables';
import {anyTable, type AnyRow} from '../import/stored';

const PAGE = 1000;

/** Parents before children. Its type makes the compiler ask for any new table. */
const IN_ORDER: Record<Exclude<keyof Tables, 'signals'>, true> = {
  event: true,
  days: true,
  halls: true,
  booths: true,
  places: true,
  circles: true,
  users: true,
  devices: true,
  favourites: true,
  grants: true,
  tickets: true,
  queues: true,
  queueCards: true,
  scanLogs: true,
  checkpoints: true,
  stamps: true,
  prizes: true,
  claims: true,
  artworks: true,
  lots: true,
  bids: true,
  announcements: true,
  notifications: true,
  replies: true,
};

export const TABLES = Object.keys(IN_ORDER);

/** Reads a table a page at a time, since inboxes can outgrow memory. */
type Pager = (db: Db, table: string) => AsyncGenerator<AnyRow[]>;

export const sqlitePages: Pager = async function* (db, table) {
  const page: AnyRow[] = [];
  for await (const row of anyTable(db).selectFrom(table).selectAll().stream()) {
    if (page.push(row) === PAGE) {
      yield page.splice(0);
    }
  }
  yield page;
};

export const postgresPages: Pager = async function* (db, table) {
  await sql`declare page no scroll cursor for select * from ${sql.table(table)}`.execute(
    db,
  );
  let rows;
  do {
    ({rows} = await sql<AnyRow>`fetch ${sql.lit(PAGE)} from page`.execute(db));
    yield rows;
  } while (rows.length === PAGE);
  await sql`close page`.execute(db);
};

export async function copyTables(from: Db, pages: Pager, to: Db) {
  for (const table of TABLES) {
    for await (const rows of pages(from, table)) {
      if (rows.length > 0) {
        await anyTable(to).insertInto(table).values(rows).execute();
      }
    }
  }
}

export async function holdsAnything(db: Db) {
  for (const table of TABLES) {
    if (
      await anyTable(db)
        .selectFrom(table)
        .selectAll()
        .limit(1)
        .executeTakeFirst()
    ) {
      return true;
    }
  }
  return false;
}
