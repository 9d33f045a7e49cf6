import {routes, type Artwork} from '@companion/core';
import {readRevision} from '../catalogue/catalogue';
import {mediaUrl} from '../catalogue/media';
import {fromJson} from '../db/columns';
import type {Db} from '../db/tables';
import type {Api} from '../http/api';
import {cachedReply} from '../http/cached';
import {missing} from '../http/missing';
import {placeBid} from './bidding';
import {presentLot, presentLotDetail, selectLot} from './lots';

async function readArtworks(db: Db): Promise<Artwork[]> {
  const rows = await db
    .selectFrom('artworks')
    .selectAll()
    .orderBy('position')
    .execute();
  return rows.map(
    ({id, circleId, title, medium, image, thumbnail, width, height}) => ({
      id,
      circleId,
      title: fromJson(title),
      medium,
      imageUrl: mediaUrl(image),
      thumbnailUrl: mediaUrl(thumbnail),
      width,
      height,
    }),
  );
}

export function auctionRoutes(api: Api) {
  const {db, now} = api.backend;

  api.custom(
    routes.artworks,
    cachedReply({
      revision: () => readRevision(db),
      read: () => readArtworks(db),
    }),
  );

  api.public(routes.lots, async () => {
    const rows = await db
      .selectFrom('lots')
      .selectAll()
      .orderBy('position')
      .execute();
    return rows.map(row => presentLot(row, now()));
  });

  api.public(routes.lot, async ({params}) =>
    presentLotDetail(
      db,
      await selectLot(db, params.id).executeTakeFirstOrThrow(missing),
      now(),
    ),
  );

  api.write(routes.placeBid, (work, user, {params, body}) =>
    placeBid(work, user.id, params.id, body.amount),
  );
}
