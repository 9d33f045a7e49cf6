import {eventDate, eventTime, formatMoney, localize} from '@companion/core';
import {groupBy, uniqBy} from 'lodash-es';
import writeWorkbook from 'write-excel-file/node';
import {presentLot} from '../auction/lots';
import {fromJson} from '../db/columns';
import {transact, type Backend} from '../db/transact';

type LotResult = Awaited<ReturnType<typeof readResults>>[number];
type Bidder = LotResult['bidders'][number];

/** Each lot with its two highest bidders. The lock waits for a last-second bid, so that "closed" is final. */
export const readResults = (backend: Backend) =>
  transact(backend, async ({db, lock, now}) => {
    await lock(db.selectFrom('lots').select('id').orderBy('id')).execute();
    const lots = await db
      .selectFrom('lots')
      .innerJoin('artworks', 'artworks.id', 'lots.artworkId')
      .innerJoin('circles', 'circles.id', 'artworks.circleId')
      .selectAll('lots')
      .select(['artworks.title', 'circles.name as circle'])
      .orderBy('lots.position')
      .execute();
    const bids = await db
      .selectFrom('bids')
      .leftJoin('users', 'users.id', 'bids.userId')
      .select(['lotId', 'alias', 'amount', 'displayName', 'email', 'subject'])
      .orderBy('lotVersion', 'desc')
      .execute();
    const bidsByLot = groupBy(bids, 'lotId');
    return lots.map(lot => {
      const {status, endsAt} = presentLot(lot, now());
      return {
        key: lot.key,
        title: localize(fromJson(lot.title), 'en'),
        circle: lot.circle,
        status,
        ends: `${eventDate(endsAt)} ${eventTime(endsAt)}`,
        bidders: uniqBy(bidsByLot[lot.id], 'alias').slice(0, 2),
      };
    });
  });

const nameOf = ({displayName}: Bidder) => displayName ?? '(deleted account)';

export function describeResult({
  key,
  title,
  circle,
  status,
  ends,
  bidders,
}: LotResult) {
  const ranks =
    status === 'closed' ? ['Winner', 'Runner-up'] : ['Leading', 'Second'];
  const lines = bidders.map((bidder, rank) =>
    `  ${ranks[rank]}: ${formatMoney(bidder.amount)} THB  ${nameOf(bidder)}  ${bidder.email ?? bidder.subject ?? ''}`.trimEnd(),
  );
  return [
    `Lot ${key}: ${title} by ${circle} (${status === 'closed' ? 'closed' : `${status}; ends`} ${ends})`,
    ...(lines.length > 0 ? lines : ['  No bids']),
  ].join('\n');
}

const HEADER = [
  ...['lot', 'artwork', 'circle', 'status', 'ends'],
  ...['winner', 'runner_up'].flatMap(rank =>
    ['bid', 'name', 'email', 'subject'].map(fact => `${rank}_${fact}`),
  ),
];

/** A workbook's cells are typed, so a name such as `=1+1` or `007` stays text, as it would not in a CSV. */
export const resultsWorkbook = (results: LotResult[]) =>
  writeWorkbook(
    [
      HEADER,
      ...results.map(({key, title, circle, status, ends, bidders}) => [
        ...[key, title, circle, status, ends],
        ...bidders.flatMap(bidder => [
          Number(bidder.amount),
          nameOf(bidder),
          bidder.email,
          bidder.subject,
        ]),
      ]),
    ],
    {columns: HEADER.map(() => ({width: 20})), stickyRowsCount: 1},
  ).toBuffer();
