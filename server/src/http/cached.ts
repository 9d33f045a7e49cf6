import {hash} from 'node:crypto';
import {promisify} from 'node:util';
import {brotliCompress, constants, gzip} from 'node:zlib';
import {negotiate} from '@fastify/accept-negotiator';
import type {FastifyReply, FastifyRequest} from 'fastify';
import {once} from 'lodash-es';
import {LRUCache} from 'lru-cache';

interface Source<Content> {
  /** A cheap reading that differs whenever the content does. */
  revision(): Promise<string>;
  read(): Promise<Content>;
  /** The ETag, where the content carries its own digest. */
  digest?(content: Content): string;
}

function encode<Content>(content: Content, digest: string | undefined) {
  const plain = Buffer.from(JSON.stringify(content));
  return {
    etag: `"${digest ?? hash('sha1', plain, 'base64url')}"`,
    plain,
    br: once(() =>
      promisify(brotliCompress)(plain, {
        params: {[constants.BROTLI_PARAM_QUALITY]: 6},
      }),
    ),
    gzip: once(() =>
      promisify(gzip)(plain, {level: constants.Z_BEST_COMPRESSION}),
    ),
  };
}

/** A handler for a large reply that every phone asks for: it is read and compressed once for each revision. */
export function cachedReply<Content>({
  revision,
  read,
  digest,
}: Source<Content>) {
  const byRevision = new LRUCache<string, ReturnType<typeof encode>>({
    max: 2,
    ignoreFetchAbort: true,
    fetchMethod: () =>
      read().then(content => encode(content, digest?.(content))),
  });

  return async ({headers}: FastifyRequest, reply: FastifyReply) => {
    const encoded = await byRevision.forceFetch(await revision());
    reply.headers({
      etag: encoded.etag,
      'cache-control': 'no-cache',
      vary: 'accept-encoding',
    });
    if (headers['if-none-match']?.includes(encoded.etag)) {
      return reply.code(304).send();
    }
    const encoding = negotiate(headers['accept-encoding'] ?? '', [
      'br',
      'gzip',
    ] as ['br', 'gzip']);
    if (encoding) {
      reply.header('content-encoding', encoding);
    }
    return reply
      .type('application/json; charset=utf-8')
      .send(encoding ? await encoded[encoding]() : encoded.plain);
  };
}
