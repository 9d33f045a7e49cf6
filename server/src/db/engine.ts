import type {Dialect, SelectQueryBuilder} from 'kysely';
import type {Pool} from 'pg';
import type {Db, Row, Tables} from './tables';

/** Holds a query's rows until the transaction ends. Lock users first, then queues, each in id order. */
export type Lock = <Schema, From extends keyof Schema, Result>(
  query: SelectQueryBuilder<Schema, From, Result>,
) => SelectQueryBuilder<Schema, From, Result>;

/** Inserts any number of whole rows, the way that is quickest on the engine. */
export type InsertAll = <Table extends keyof Tables>(
  table: Table,
  rows: Row<Table>[],
) => Promise<void>;

/** All that differs between SQLite and PostgreSQL. */
export interface Engine {
  dialect: Dialect;
  lock: Lock;
  insertAllIn(transaction: Db): InsertAll;
  /** Its statements run in another process, which leaves this one free meanwhile. */
  isRemote: boolean;
  /** The transaction lost to another and was rolled back: run it again. */
  isConflict(error: unknown): boolean;
  /** The database is away or busy, and the caller may retry. */
  isOutage(error: unknown): boolean;
  /** Connections for Socket.IO's adapter, where processes can share the database. */
  createPool?: (size: number) => Pool;
}

export const errorCode = (error: unknown): string =>
  error instanceof Error && 'code' in error ? String(error.code) : '';
