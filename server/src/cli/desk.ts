import {LOCALES} from '@companion/core';
import {camelCase} from 'lodash-es';
import {counted} from '../import/findings';
import {sendNotice, type Notice} from '../organiser/announcing';
import {linkTicket, type Link} from '../organiser/linkTicket';
import {withEvent} from '../organiser/storage';
import {readStorage} from '../settings';

type AnnounceOptions = Pick<Notice, 'category'> &
  Record<string, string | undefined>;

export async function announce(options: AnnounceOptions) {
  const texts = (part: string) => ({
    plain: options[part],
    ...Object.fromEntries(
      LOCALES.map(locale => [locale, options[camelCase(`${part}-${locale}`)]]),
    ),
  });
  const {category, inboxes} = await withEvent(readStorage(), backend =>
    sendNotice(backend, {
      ...options,
      title: texts('title'),
      body: texts('body'),
    }),
  );
  console.log(`Announced as ${category}, to ${counted(inboxes, 'account')}.`);
}

export async function link(code: string, options: Link) {
  const {type, status, account} = await withEvent(readStorage(), backend =>
    linkTicket(backend, code, options),
  );
  const person = options.email ?? options.subject;
  console.log(
    account === undefined
      ? `Nobody has signed in as ${person} yet. The ticket (${type}, ${status}) will be theirs when they do.`
      : `The ticket (${type}, ${status}) is now on the account of ${account ? `${account} (${person})` : person}.`,
  );
}
