import {
  CATEGORIES,
  Refusal,
  toIso,
  type NotificationPrefs,
  type User,
} from '@companion/core';
import type {Db, Row} from '../db/tables';
import {isStaff, readGrants} from './grants';

export const requireUser = (db: Db, subject: string) =>
  db
    .selectFrom('users')
    .selectAll()
    .where('subject', '=', subject)
    .executeTakeFirstOrThrow(() => new Refusal('no_account'));

export async function presentUser(db: Db, user: Row<'users'>): Promise<User> {
  const grants = await readGrants(db, user.id);
  const prefs = CATEGORIES.map(category => [
    category,
    Boolean(user[`${category}Alerts`]),
  ]);
  return {
    id: user.id,
    subject: user.subject,
    displayName: user.displayName,
    avatarUrl: user.avatarUrl,
    role: isStaff(grants) ? 'staff' : 'attendee',
    ...grants,
    locale: user.locale,
    // No user is created without it.
    birthConfirmed: true,
    analyticsConsent: Boolean(user.analyticsConsent),
    noticeVersion: user.noticeVersion,
    consentedAt: toIso(user.consentedAt),
    notificationPrefs: Object.fromEntries(prefs) as NotificationPrefs,
    createdAt: toIso(user.createdAt),
  };
}
