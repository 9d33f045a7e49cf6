import type {BodyOf, ParamsOf, ReplyOf, Route} from '@companion/core';
import {createApi} from '@reduxjs/toolkit/query/react';
import {baseQuery, type Call} from './baseQuery';

/** For replies that are fetched while a screen shows them. Each catch-up renews them all. */
export const TAGS = ['Console', 'Gallery', 'Lots', 'Rally'] as const;

/** Each domain under `data/` injects its endpoints here. */
export const api = createApi({
  baseQuery,
  tagTypes: TAGS,
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});

type Input<R extends Route> = (ParamsOf<R> extends undefined
  ? unknown
  : ParamsOf<R>) &
  (BodyOf<R> extends undefined ? unknown : {body: BodyOf<R>}) &
  (R['method'] extends 'GET' ? unknown : {key: string});
type Argument<R extends Route> = unknown extends Input<R> ? void : Input<R>;

/** An endpoint's definition, typed by its route: it takes `{id, body, key}` as the route needs them. */
export const fromRoute = <R extends Route>(route: R) => ({
  query: (input: Argument<R>): Call => ({route, ...(input as object)}),
  transformResponse: (reply: ReplyOf<R>) => reply,
});
