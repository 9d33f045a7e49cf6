import {localize, type Category} from '@companion/core';
import {mapValues, pickBy} from 'lodash-es';
import {transact, type Backend} from '../db/transact';
import {quote} from '../import/findings';
import {idFor} from '../import/ids';
import {toLocalText, type Texts} from '../import/read/columns';
import {line, paragraph, trimmed} from '../import/read/text';
import {announce} from '../notifications/announcements';
import {UsageError} from '../usageError';

export interface Notice {
  category?: Category;
  /** A key in the circles file. */
  circle?: string;
  title: Texts;
  body: Texts;
}

function readable(part: string, texts: Texts, read: (text: string) => string) {
  const text = toLocalText(
    pickBy(mapValues(texts, (typed = '') => read(trimmed(typed)))),
  );
  const needed = part === 'title' || Object.keys(text).length > 0;
  if (needed && !localize(text, 'en')) {
    throw new UsageError(
      `Give --${part}, --${part}-en or --${part}-th: other languages fall back to those.`,
    );
  }
  return text;
}

export async function sendNotice(backend: Backend, notice: Notice) {
  const {circle: key, category = key === undefined ? 'news' : 'following'} =
    notice;
  if (category === 'following' && key === undefined) {
    throw new UsageError(
      'Following is news from one Circle. Name it with --circle.',
    );
  }
  const title = readable('title', notice.title, line);
  const body = readable('body', notice.body, paragraph);

  return transact(backend, async work => {
    const circle =
      key === undefined
        ? undefined
        : await work.db
            .selectFrom('circles')
            .select('id')
            .where('id', '=', idFor('circles', key.trim()))
            .executeTakeFirstOrThrow(
              () => new UsageError(`No Circle has the key ${quote(key)}.`),
            );
    const inboxes = await announce(work, {
      category,
      title,
      body,
      circleId: circle?.id,
    });
    return {category, inboxes};
  });
}
