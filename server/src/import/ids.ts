import {parse, v5 as uuid} from 'uuid';
import type {Tables} from '../db/tables';

const NAMESPACE = parse('6f1d2c0a-8b57-4e93-a4c1-3d9e7b52f608');

/** Keys and booth codes are the same whatever their case or width. */
export const foldKey = (key: string) => key.normalize('NFKC').toLowerCase();

/** For what is compared letter for letter: ticket codes and subjects. */
export const exactId = (table: keyof Tables, key: string) =>
  uuid(Buffer.from(`${table}:${key}`), NAMESPACE);

/** A row's id follows from its key, so it is the same in every import and on every server. */
export const idFor = (table: keyof Tables, key: string) =>
  exactId(table, foldKey(key));
