import {REASON_STATUS, Refusal} from '@companion/core';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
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
export const describeError = (error: unknown) =>
  (error instanceof Error && error.stack) || String(error);

export const refuseWith =
  (engine: Engine) =>
  (error: unknown, request: FastifyRequest, reply: FastifyReply) => {
    const {body, cause} = toRefusal(error, engine);
    if (body.reason === 'unavailable') {
      request.log.warn(body.params, String(cause));
      reply.header('retry-after', 2);
    } else if (cause) {
      request.log.error(
        {route: request.routeOptions.url},
        describeError(cause),
      );
    }
    reply.code(REASON_STATUS[body.reason]).send(body);
  };
