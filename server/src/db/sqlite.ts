import Sqlite from 'better-sqlite3';
import {SqliteAdapter, SqliteDialect, type SqliteStatement} from 'kysely';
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
  connection.pragma('foreign_keys = ON');
  connection.pragma('secure_delete = ON');

  const statements = new LRUCache<string, SqliteStatement>({
    maxSize: 200_000,
    sizeCalculation: (_statement, sql) => sql.length,
    memoMethod: sql => connection.prepare(sql),
  });

  return {
    dialect: new AtomicDialect({
      database: {
        // Taking the write lock at the start stands in for every row lock.
        prepare: sql =>
          statements.memo(sql === 'begin' ? 'begin immediate' : sql),
        close: () => connection.close(),
      },
    }),
    lock: query => query,
    isConflict: () => false,
    isOutage: error => /^SQLITE_(BUSY|FULL|IOERR)/.test(errorCode(error)),
  };
}
