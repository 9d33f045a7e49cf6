import {MINUTE_MS, REASON_STATUS, Refusal} from '@companion/core';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {LRUCache} from 'lru-cache';
import type {Engine} from '../db/engine';

export function toRefusal(error: unknown, engine: Engine): Refusal {
  if (error instanceof Refusal) {
    return error;
  }
  const {statusCode = 500, message} = error as FastifyError;
  if (statusCode === 413) {
    return new Refusal('too_large');
  }
  if (statusCode < 500) {
    return new Refusal('bad_request', {detail: message.slice(0, 300)});
  }
  return engine.isOutage(error)
    ? new Refusal('unavailable', {service: 'database'}, {cause: error})
    : new Refusal('server_error', {}, {cause: error});
}

/** The message and stack alone: a driver's other fields can quote a row, codes included. */
const describeError = (error: unknown) =>
  (error instanceof Error && error.stack) || String(error);

export function refuseWith(engine: Engine) {
  // An outage would otherwise write a line for every call of every phone.
  const warned = new LRUCache<string, true>({max: 100, ttl: MINUTE_MS});

  return (error: unknown, request: FastifyRequest, reply: FastifyReply) => {
    const {body, cause} = toRefusal(error, engine);
    if (body.reason === 'server_error') {
      request.log.error(
        {route: request.routeOptions.url},
        describeError(cause),
      );
    } else if (cause && !warned.has(String(cause))) {
      warned.set(String(cause), true);
      request.log.warn(body, String(cause));
    }
    if (body.reason === 'unavailable') {
      reply.header('retry-after', 2);
    }
    reply.code(REASON_STATUS[body.reason]).send(body);
  };
}
