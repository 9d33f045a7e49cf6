import {
  lotStatusAt,
  toIso,
  type AuctionLot,
  type LotDetail,
  type LotUpdate,
} from '@companion/core';
import type {Db, Row} from '../db/tables';
import {transact, type Backend} from '../db/transact';

const BIDS_LISTED = 100;

export const selectLot = (db: Db, id: string) =>
  db.selectFrom('lots').selectAll().where('id', '=', id);

export function presentLot(row: Row<'lots'>, now: number): AuctionLot {
  const {
    id,
    artworkId,
    startPrice,
    increment,
    currentBid,
    leaderUserId,
    version,
  } = row;
  const times = {
    startsAt: toIso(row.startsAt),
    endsAt: toIso(row.plannedEndsAt + row.extendedMs),
  };
  return {
    id,
    artworkId,
    startPrice,
    increment,
    currentBid,
    leaderUserId,
    version,
    ...times,
    status: lotStatusAt(times, now),
  };
}

export async function presentLotDetail(
  db: Db,
  row: Row<'lots'>,
  now: number,
): Promise<LotDetail> {
  const bids = await db
    .selectFrom('bids')
    .select(['id', 'alias', 'amount', 'createdAt'])
    .where('lotId', '=', row.id)
    .where('lotVersion', '<=', row.version)
    .orderBy('lotVersion', 'desc')
    .limit(BIDS_LISTED)
    .execute();
  return {
    ...presentLot(row, now),
    bids: bids.map(bid => ({...bid, createdAt: toIso(bid.createdAt)})),
  };
}

export const lotUpdate = ({
  id,
  currentBid,
  leaderUserId,
  endsAt,
  status,
  version,
}: AuctionLot): LotUpdate => ({
  lotId: id,
  currentBid,
  leaderUserId,
  endsAt,
  status,
  version,
});

/** Tells phones of lots that have opened or closed: once, however many servers try. */
export async function sweepLots(backend: Backend) {
  for (const row of await backend.db.selectFrom('lots').selectAll().execute()) {
    const {status} = presentLot(row, backend.now());
    if (status !== row.announcedStatus) {
      await transact(backend, async ({db, now, outbox}) => {
        const changed = await db
          .updateTable('lots')
          .set({announcedStatus: status, version: row.version + 1})
          .where('id', '=', row.id)
          .where('version', '=', row.version)
          .returningAll()
          .executeTakeFirst();
        if (changed) {
          outbox.toEveryone(
            'lot:update',
            lotUpdate(presentLot(changed, now())),
          );
        }
      });
    }
  }
}
