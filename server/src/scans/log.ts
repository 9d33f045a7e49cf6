import type {ScanOutcome} from '@companion/core';
import {v7 as uuid} from 'uuid';
import type {Work} from '../db/transact';

export async function logScan(
  {db, now}: Work,
  staffId: string,
  code: string,
  {kind, result}: ScanOutcome,
) {
  await db
    .insertInto('scanLogs')
    .values({id: uuid(), staffId, kind, code, result, at: now()})
    .execute();
}
