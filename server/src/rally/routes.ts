import {routes, toIso} from '@companion/core';
import {fromJson} from '../db/columns';
import type {Api} from '../http/api';
import {claimPrize, collectStamp} from './rally';

export function rallyRoutes(api: Api) {
  const {db} = api.backend;

  api.public(routes.rally, async () => {
    const checkpoints = await db
      .selectFrom('checkpoints')
      .select(['id', 'name', 'hall'])
      .orderBy('position')
      .execute();
    const prizes = await db
      .selectFrom('prizes')
      .selectAll()
      .orderBy('requiredCount')
      .orderBy('position')
      .execute();
    return {
      checkpoints: checkpoints.map(checkpoint => ({
        ...checkpoint,
        name: fromJson(checkpoint.name),
      })),
      prizes: prizes.map(({id, name, requiredCount, supply, claimed}) => ({
        id,
        name: fromJson(name),
        requiredCount,
        stock: Math.max(0, supply - claimed),
      })),
    };
  });

  api.read(routes.myRally, async user => {
    const stamps = await db
      .selectFrom('stamps')
      .select(['checkpointId', 'scannedAt'])
      .where('userId', '=', user.id)
      .execute();
    return {
      stamps: stamps.map(stamp => ({
        ...stamp,
        scannedAt: toIso(stamp.scannedAt),
      })),
      claims: await db
        .selectFrom('claims')
        .select(['id', 'prizeId', 'code', 'status'])
        .where('userId', '=', user.id)
        .execute(),
    };
  });

  api.write(routes.collectStamp, (work, user, {body}) =>
    collectStamp(work, user.id, body.code),
  );
  api.write(routes.claimPrize, (work, user, {params}) =>
    claimPrize(work, user.id, params.id),
  );
}
