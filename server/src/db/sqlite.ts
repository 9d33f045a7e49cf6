import Sqlite from 'better-sqlite3';
import {sql, SqliteAdapter, SqliteDialect, type SqliteStatement} from 'kysely';
import {LRUCache} from 'lru-cache';
import {errorCode, type Engine} from './engine';

/** Kysely migrates SQLite outside a transaction unless told that it can do better. */
class AtomicDialect extends SqliteDialect {
  override createAdapter() {
    return new (class extends SqliteAdapter {
      override get supportsTransactionalDdl() {
        return true;
      }
    })();
  }
}

export function sqliteEngine(file: string): Engine {
  const connection = new Sqlite(file);
  connection.pragma('journal_mode = WAL');
  // Not kept in the file: WAL would fall back to NORMAL, which can lose a commit.
  connection.pragma('synchronous = FULL');
  // A rush rewrites the same index pages over and over. A longer log copies each of them back once.
  connection.pragma('wal_autocheckpoint = 4000');
  connection.pragma('foreign_keys = ON');
  connection.pragma('secure_delete = ON');

  const statements = new LRUCache<string, SqliteStatement>({
    maxSize: 200_000,
    sizeCalculation: (_statement, text) => text.length,
    memoMethod: text => connection.prepare(text),
  });

  return {
    dialect: new AtomicDialect({
      database: {
        // Taking the write lock at the start stands in for every row lock.
        prepare: text =>
          statements.memo(text === 'begin' ? 'begin immediate' : text),
        close: () => connection.close(),
      },
    }),
    lock: query => query,
    isRemote: false,
    // The connection is the transaction's: there is only one.
    insertAllIn: db => async (table, rows: Record<string, unknown>[]) => {
      if (rows[0]) {
        const columns = Object.keys(rows[0]);
        const query = sql`insert into ${sql.table(table)} (${sql.join(columns.map(sql.ref))}) values (${sql.join(columns)})`;
        const insert = statements.memo(query.compile(db).sql);
        rows.forEach(row => insert.run(columns.map(column => row[column])));
      }
    },
    isConflict: () => false,
    isOutage: error => /^SQLITE_(BUSY|FULL|IOERR)/.test(errorCode(error)),
  };
}
