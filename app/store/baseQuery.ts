import {
  IDEMPOTENCY_HEADER,
  refusalSchema,
  routes,
  SERVER_TIME_HEADER,
  type Route,
} from '@companion/core';
import {
  fetchBaseQuery,
  type BaseQueryApi,
  type BaseQueryFn,
} from '@reduxjs/toolkit/query';
import type {RootState} from '.';
import {settings} from '../src/device/settings';
import {clockCompared, sessionRefused} from './actions';
import {failure, FIRST_RETRYABLE_STATUS, type Failure} from './failure';
import {readKnown} from './readKnown';
import type {Timing} from './timing';
import {accessToken} from './tokens';

const TIMEOUT_MS = 15_000;
/** Network Authentication Required. */
const PORTAL_STATUS = 511;

export interface Call {
  route: Route;
  id?: string;
  body?: unknown;
  /** The idempotency key of a write. */
  key?: string;
  /** The version that the phone holds. The reply is null if it is still current. */
  unlessVersion?: string;
}

type Outcome = {data: unknown; error?: undefined} | {error: Failure};

const http = fetchBaseQuery();

async function exchange(
  {route, id = '', body, key, unlessVersion}: Call,
  token: string | undefined,
  deadline: number,
  context: BaseQueryApi,
): Promise<Outcome> {
  const sentAt = Date.now();
  const {data, error, meta} = await http(
    {
      url: settings.apiUrl + route.path.replace(':id', encodeURIComponent(id)),
      method: route.method,
      body,
      headers: {
        authorization: token && `Bearer ${token}`,
        [IDEMPOTENCY_HEADER]: key,
        'if-none-match': unlessVersion && `"${unlessVersion}"`,
      },
      timeout: Math.max(1, deadline - sentAt),
    },
    context,
    {},
  );

  const serverTime = Number(meta?.response?.headers.get(SERVER_TIME_HEADER));
  const cutShort = typeof error?.status === 'string';
  if (!serverTime || cutShort) {
    // Whatever answered, if anything did, was a proxy or a captive portal.
    const timedOut =
      error?.status === 'TIMEOUT_ERROR' || Date.now() >= deadline;
    const status = meta?.response?.status ?? 0;
    const proxyFailed = status >= 500 && status !== PORTAL_STATUS;
    return {
      error: failure(
        timedOut ? 'timeout' : proxyFailed ? 'unavailable' : 'offline',
      ),
    };
  }
  context.dispatch(
    clockCompared({
      atLeast: serverTime - Date.now(),
      atMost: serverTime - sentAt,
    }),
  );

  if (error?.status === 304) {
    return {data: null};
  }
  if (error) {
    const unexplained =
      Number(error.status) < FIRST_RETRYABLE_STATUS
        ? 'refused'
        : 'server_error';
    return {
      error: refusalSchema.safeParse(error.data).data ?? failure(unexplained),
    };
  }
  const reply = readKnown(route.reply, data);
  return reply ? {data: reply} : {error: failure('server_error')};
}

/** Undefined if the provider has given no verdict by the deadline. */
const tokenBy = (deadline: number, rejected?: string) =>
  new Promise<string | null | undefined>(resolve => {
    const giveUp = () => resolve(undefined);
    const timer = setTimeout(giveUp, deadline - Date.now());
    void accessToken(rejected)
      .then(resolve, giveUp)
      .finally(() => clearTimeout(timer));
  });

const userIdOf = ({getState}: BaseQueryApi): string | undefined =>
  (getState() as RootState).personal.account.user?.id;

async function exchangeSignedIn(
  call: Call,
  deadline: number,
  context: BaseQueryApi,
  rejected?: string,
): Promise<Outcome> {
  const nobody = {error: failure('unauthenticated')};
  const askedBy = userIdOf(context);
  if (!askedBy && call.route !== routes.signIn) {
    return nobody;
  }
  const token = await tokenBy(deadline, rejected);
  if (token === undefined) {
    return {error: failure('offline')};
  }
  // What one account asked must neither go out with the next one's token nor come back into its cache.
  const hasLeft = () => userIdOf(context) !== askedBy;
  const outcome =
    token === null || hasLeft()
      ? nobody
      : await exchange(call, token, deadline, context);
  if (hasLeft()) {
    return nobody;
  }
  if (token === null || outcome.error?.reason === 'no_account') {
    context.dispatch(sessionRefused({noAccount: token !== null}));
  } else if (outcome.error?.reason === 'unauthenticated' && !rejected) {
    return exchangeSignedIn(call, deadline, context, token);
  }
  return outcome;
}

/** Makes one call of the contract, and checks its reply. */
export const baseQuery: BaseQueryFn<
  Call,
  unknown,
  Failure,
  object,
  Timing
> = async (call, context) => {
  const askedAt = Date.now();
  const deadline = askedAt + TIMEOUT_MS;
  const outcome = await (call.route.access === 'public'
    ? exchange(call, undefined, deadline, context)
    : exchangeSignedIn(call, deadline, context));
  return {...outcome, meta: {askedAt, heardAt: Date.now()}};
};
