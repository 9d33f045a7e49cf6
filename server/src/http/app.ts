import {mkdirSync} from 'node:fs';
import {MINUTE_MS, Refusal, SERVER_TIME_HEADER} from '@companion/core';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import serveFiles from '@fastify/static';
import fastify, {LogController, type FastifyInstance} from 'fastify';
import {validatorCompiler} from 'fastify-type-provider-zod';
import {MEDIA_PATH, mediaDir} from '../catalogue/media';
import type {Engine} from '../db/engine';
import type {ServerSettings} from '../settings';
import {refuseWith} from './errors';

const BODY_LIMIT_BYTES = 16_384;
const CALLS_A_MINUTE = {user: 600, staff: 6000};

/** Fastify, with everything that is common to all routes. */
export async function createApp(
  settings: Pick<ServerSettings, 'dataDir' | 'tls' | 'logLevel'>,
  engine: Engine,
  now: () => number,
): Promise<FastifyInstance> {
  const app: FastifyInstance = fastify({
    ...(settings.tls && {https: settings.tls}),
    logger: {
      level: settings.logLevel,
      hooks: {
        // The compressor reports each phone that loses its signal during a reply.
        logMethod(entry, write) {
          if (!(
            entry[0] instanceof Error && entry[0].message === 'premature close'
          )) {
            write.apply(this, entry);
          }
        },
      },
    },
    logController: new LogController({disableRequestLogging: true}),
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 30_000,
    // Calls on open connections are still answered while the server drains.
    return503OnClosing: false,
    frameworkErrors: refuseWith(engine),
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(refuseWith(engine));
  app.setNotFoundHandler(() => {
    throw new Refusal('not_found');
  });
  app.decorateRequest('subject', '');

  // Clients put all kinds of label on a write, even on one without a body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    '*',
    {parseAs: 'string'},
    (request, body, done) =>
      body === '' ? done(null) : parseJson(request, body, done),
  );

  app.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header(SERVER_TIME_HEADER, now());
    if (!reply.hasHeader('cache-control')) {
      reply.header('cache-control', 'no-store');
    }
    if (!reply.hasHeader('content-security-policy')) {
      reply.header('content-security-policy', "default-src 'none'");
    }
    // Kept alive, a connection would hold up the shutdown that has begun.
    if (!app.server.listening) {
      reply.header('connection', 'close');
    }
    done();
  });

  // Helmet builds its policy anew for every call, and the rest are for browsers that are long gone.
  await app.register(helmet, {
    contentSecurityPolicy: false,
    xDnsPrefetchControl: false,
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
    xXssProtection: false,
  });
  await app.register(compress, {
    threshold: 4096,
    encodings: ['gzip'],
    globalDecompression: false,
  });
  // By user, never by address: a whole venue shares one.
  await app.register(rateLimit, {
    hook: 'preParsing',
    timeWindow: MINUTE_MS,
    cache: 20_000,
    keyGenerator: request =>
      request.routeOptions.config.access + request.subject,
    allowList: request => request.subject === '',
    max: (_request, key) =>
      CALLS_A_MINUTE[key.startsWith('staff') ? 'staff' : 'user'],
    errorResponseBuilder: () => new Refusal('rate_limited'),
  });

  const root = mediaDir(settings.dataDir);
  mkdirSync(root, {recursive: true});
  await app.register(serveFiles, {
    root,
    prefix: MEDIA_PATH,
    index: false,
    immutable: true,
    maxAge: '365d',
  });
  return app;
}
