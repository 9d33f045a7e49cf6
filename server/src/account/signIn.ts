import {
  NOTICE_VERSION,
  Refusal,
  type BodyOf,
  type routes,
} from '@companion/core';
import {v4 as randomId} from 'uuid';
import type {Profile} from '../auth/profile';
import {toFlag} from '../db/columns';
import {transact, type Backend} from '../db/transact';
import {copyImportantAnnouncements} from '../notifications/announcements';
import {attachHoldings} from './holdings';

type Consent = BodyOf<typeof routes.signIn>;

/** Creates the user or refreshes their profile. Repeating it changes nothing, so it stores no reply. */
export async function signIn(
  backend: Backend,
  subject: string,
  profile: Profile,
  consent: Consent,
) {
  if (!consent.birthConfirmed) {
    throw new Refusal('age_not_confirmed');
  }
  const noticeVersion = consent.noticeVersion ?? NOTICE_VERSION;
  const details = {
    ...profile,
    locale: consent.locale,
    analyticsConsent: toFlag(consent.analyticsConsent),
    noticeVersion,
  };
  const id = randomId();
  const now = backend.now();

  const user = await transact(backend, async work => {
    const row = await work.db
      .insertInto('users')
      .values({id, subject, ...details, consentedAt: now, createdAt: now})
      .onConflict(conflict =>
        conflict.column('subject').doUpdateSet(eb => ({
          ...details,
          consentedAt: eb
            .case()
            .when('users.noticeVersion', '=', noticeVersion)
            .then(eb.ref('users.consentedAt'))
            .else(eb.ref('excluded.consentedAt'))
            .end(),
        })),
      )
      .returningAll()
      .executeTakeFirstOrThrow();
    if (row.id === id) {
      await copyImportantAnnouncements(work, id);
    }
    return row;
  });
  await attachHoldings(backend.db, user);
  return user;
}
