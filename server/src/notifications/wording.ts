import type {InboxItem, Locale} from '@companion/core';
import {mapValues} from 'lodash-es';

export type Wording = Pick<InboxItem, 'title' | 'body'>;

/** An alert's text, which must come in every language. */
export const wording = (
  texts: Record<Locale, [title: string, body: string]>,
): Wording => ({
  title: mapValues(texts, ([title]) => title),
  body: mapValues(texts, ([, body]) => body),
});
