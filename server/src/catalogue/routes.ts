import {promisify} from 'node:util';
import {brotliCompress, constants, gzip} from 'node:zlib';
import {routes} from '@companion/core';
import {negotiate} from '@fastify/accept-negotiator';
import {LRUCache} from 'lru-cache';
import type {Db} from '../db/tables';
import {DONE, type Api} from '../http/api';
import {readCatalogue} from './catalogue';

const ENCODINGS = ['br', 'gzip'] as const;

async function encodeCatalogue(db: Db) {
  const catalogue = await readCatalogue(db);
  const plain = Buffer.from(JSON.stringify(catalogue));
  const [br, gzipped] = await Promise.all([
    promisify(brotliCompress)(plain, {
      params: {[constants.BROTLI_PARAM_QUALITY]: 6},
    }),
    promisify(gzip)(plain, {level: constants.Z_BEST_COMPRESSION}),
  ]);
  return {etag: `"${catalogue.version}"`, plain, br, gzip: gzipped};
}

export function catalogueRoutes(api: Api) {
  const {db} = api.backend;
  const readRevision = async () =>
    (await db.selectFrom('event').select('revision').executeTakeFirst())
      ?.revision ?? '';
  const byRevision = new LRUCache<
    string,
    Awaited<ReturnType<typeof encodeCatalogue>>
  >({max: 2, ignoreFetchAbort: true, fetchMethod: () => encodeCatalogue(db)});

  api.public(routes.health, () => readRevision().then(() => DONE));

  api.custom(routes.catalogue, async ({headers}, reply) => {
    const encoded = await byRevision.forceFetch(await readRevision());
    reply.headers({
      etag: encoded.etag,
      'cache-control': 'no-cache',
      vary: 'accept-encoding',
    });
    if (headers['if-none-match']?.includes(encoded.etag)) {
      return reply.code(304).send();
    }
    const encoding = negotiate(headers['accept-encoding'] ?? '', [
      ...ENCODINGS,
    ]);
    if (encoding) {
      reply.header('content-encoding', encoding);
    }
    return reply
      .type('application/json; charset=utf-8')
      .send(encoded[encoding ?? 'plain']);
  });
}
