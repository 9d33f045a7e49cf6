import {routes} from '@companion/core';
import {DONE, type Api} from '../http/api';
import {cachedReply} from '../http/cached';
import {readCatalogue, readRevision} from './catalogue';

export function catalogueRoutes(api: Api) {
  const {db} = api.backend;

  api.public(routes.health, () => readRevision(db).then(() => DONE));

  api.custom(
    routes.catalogue,
    cachedReply({
      revision: () => readRevision(db),
      read: () => readCatalogue(db),
      digest: catalogue => catalogue.version,
    }),
  );
}
