import {hash} from 'node:crypto';
import {
  IDEMPOTENCY_HEADER,
  Refusal,
  type BodyOf,
  type ParamsOf,
  type ReplyOf,
  type Route,
} from '@companion/core';
import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import {sql} from 'kysely';
import {isEmpty, pick} from 'lodash-es';
import {requireUser} from '../account/users';
import type {AccountService} from '../auth/accountService';
import type {Row} from '../db/tables';
import {transact, type Backend, type Work} from '../db/transact';
import {answerOnce, type Answer, type Call, type Caller} from './answerOnce';

declare module 'fastify' {
  interface FastifyRequest {
    /** From the validated access token. Empty on public routes. */
    subject: string;
  }
  interface FastifyContextConfig {
    access?: Route['access'];
  }
}

interface Input<R extends Route> {
  params: ParamsOf<R>;
  body: BodyOf<R>;
}
type Reply<R extends Route> = Promise<ReplyOf<R>>;

export const MAX_KEY_LENGTH = 200;

export const DONE = {ok: true} as const;

export function bearerToken(request: FastifyRequest): string {
  const token = /^Bearer +(\S+)$/i.exec(
    request.headers.authorization ?? '',
  )?.[1];
  if (!token) {
    throw new Refusal('unauthenticated');
  }
  return token;
}

export function callOf({
  subject,
  headers,
  method,
  url,
  body,
}: FastifyRequest): Call {
  const key = headers[IDEMPOTENCY_HEADER]?.toString();
  if (key && key.length > MAX_KEY_LENGTH) {
    throw new Refusal('bad_request', {
      detail: `Idempotency-Key is over ${MAX_KEY_LENGTH} characters`,
    });
  }
  // A body may hold someone's code, so only its digest is kept.
  const digest = isEmpty(body)
    ? ''
    : hash('sha1', JSON.stringify(body), 'base64');
  return {
    subject,
    key,
    fingerprint: `${method} ${url.split('?', 1)} ${digest}`,
  };
}

export const sendAnswer = (reply: FastifyReply, {status, body}: Answer) =>
  reply.code(status).type('application/json; charset=utf-8').send(body);

/** Undoes what a refused action wrote or meant to send, while the transaction lives on to store the refusal. */
async function outcomeOf({db, outbox}: Work, action: () => Promise<unknown>) {
  await sql`savepoint attempt`.execute(db);
  return action().catch(async (error: unknown) => {
    if (!(error instanceof Refusal)) {
      throw error;
    }
    await sql`rollback to savepoint attempt`.execute(db);
    outbox.messages.length = 0;
    return error;
  });
}

export type Api = ReturnType<typeof createApi>;

/** How a domain puts the contract's routes on the server. */
export function createApi(
  app: FastifyInstance,
  backend: Backend,
  accounts: AccountService,
) {
  async function authenticate(request: FastifyRequest) {
    request.subject = (await accounts.identify(bearerToken(request))).subject;
  }

  /** Checks the token and the input, and leaves the rest to the handler. */
  function custom<R extends Route>(
    route: R,
    handler: (
      request: FastifyRequest & Input<R>,
      reply: FastifyReply,
    ) => Promise<ReplyOf<R> | FastifyReply>,
  ) {
    app.route({
      method: route.method,
      url: route.path,
      config: {access: route.access},
      schema: pick(route as Route, 'params', 'body'),
      onRequest: route.access === 'public' ? [] : [authenticate],
      handler: (request, reply) =>
        handler(request as FastifyRequest & Input<R>, reply),
    });
  }

  return {
    backend,
    accounts,
    custom,

    public<R extends Route & {access: 'public'}>(
      route: R,
      handler: (input: Input<R>) => Reply<R>,
    ) {
      custom(route, handler);
    },

    read<R extends Route & {method: 'GET'}>(
      route: R,
      handler: (user: Row<'users'>, input: Input<R>) => Reply<R>,
    ) {
      custom(route, async request =>
        handler(await requireUser(backend.db, request.subject), request),
      );
    },

    /** One transaction, with the user's row locked, run once for each idempotency key. */
    write<R extends Route>(
      route: R,
      handler: (work: Work, user: Caller, input: Input<R>) => Reply<R>,
    ) {
      custom(route, async (request, reply) => {
        const calls = [callOf(request)];
        const [answer] = await transact(backend, work =>
          answerOnce(work, calls, fresh =>
            Promise.all(
              fresh.map(({user}) =>
                outcomeOf(work, () => handler(work, user, request)),
              ),
            ),
          ),
        );
        return sendAnswer(reply, answer!);
      });
    },
  };
}
