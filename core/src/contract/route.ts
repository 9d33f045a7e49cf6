import type {z} from 'zod';

export const IDEMPOTENCY_HEADER = 'idempotency-key';

/** On every reply: the server's clock, in milliseconds since 1970. */
export const SERVER_TIME_HEADER = 'x-server-time';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /** A `staff` route also checks the grant that its subject needs. */
  access: 'public' | 'user' | 'staff';
  params?: z.ZodType<Record<string, string>>;
  body?: z.ZodType;
  reply: z.ZodType;
}

export type RouteTable = Record<string, Route>;

type Part<R, Key extends string> =
  R extends Record<Key, infer Schema extends z.ZodType>
    ? z.output<Schema>
    : undefined;

export type ParamsOf<R extends Route> = Part<R, 'params'>;
export type BodyOf<R extends Route> = Part<R, 'body'>;
export type ReplyOf<R extends Route> = z.output<R['reply']>;
