import type {Migration} from 'kysely';
import type {Engine} from '../engine';
import {createTables} from './001-tables';

/** A released migration never changes: add another. */
export const migrations = (engine: Engine): Record<string, Migration> => ({
  '001-tables': {up: db => createTables(db, engine)},
});
