import {Refusal, type User} from '@companion/core';
import {uniq} from 'lodash-es';
import {fromJson} from '../db/columns';
import type {Db} from '../db/tables';

export type Grants = Pick<User, 'boothIds' | 'canScanGate' | 'canScanPrizes'>;

export async function readGrants(db: Db, userId: string): Promise<Grants> {
  const rows = await db
    .selectFrom('grants')
    .select(['boothIds', 'gate', 'prizes'])
    .where('userId', '=', userId)
    .execute();
  return {
    boothIds: uniq(rows.flatMap(row => fromJson(row.boothIds))),
    canScanGate: rows.some(row => row.gate),
    canScanPrizes: rows.some(row => row.prizes),
  };
}

export const isStaff = (grants: Grants) =>
  grants.boothIds.length > 0 || grants.canScanGate || grants.canScanPrizes;

export function demand(granted: boolean) {
  if (!granted) {
    throw new Refusal('forbidden');
  }
}

export async function demandBooth(db: Db, userId: string, boothId: string) {
  demand((await readGrants(db, userId)).boothIds.includes(boothId));
}
