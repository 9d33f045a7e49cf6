import {toIso, type Announcement} from '@companion/core';
import {v7 as uuid} from 'uuid';
import {fromJson, toFlag, toJson} from '../db/columns';
import type {Db, Row} from '../db/tables';
import type {Work} from '../db/transact';
import {leaveSignal} from '../realtime/signals';

const NEWS_LIMIT = 50;

const copyFor = (
  userId: string,
  {circleId, ...announcement}: Row<'announcements'>,
  silent: boolean,
): Row<'notifications'> => ({
  ...announcement,
  userId,
  kind: 'announcement',
  targetId: circleId,
  silent: toFlag(silent),
  readAt: null,
});

export type Draft = Pick<Announcement, 'category' | 'title' | 'body'> & {
  /** Sends it only to those who have favourited this Circle. */
  circleId?: string;
};

/** Publishes an announcement, and returns how many inboxes it reached. */
export async function announce(
  work: Work,
  {category, title, body, circleId}: Draft,
): Promise<number> {
  const {db, now} = work;
  const announcement = {
    id: uuid(),
    category,
    circleId: circleId ?? null,
    title: toJson(title),
    body: toJson(body),
    createdAt: now(),
  };
  await db.insertInto('announcements').values(announcement).execute();

  const everyone = db
    .selectFrom('users')
    .select(['id', `${category}Alerts as listening`]);
  const audience = await (
    circleId
      ? everyone.where(
          'id',
          'in',
          db
            .selectFrom('favourites')
            .select('userId')
            .where('circleId', '=', circleId),
        )
      : everyone
  ).execute();
  const copies = audience
    .filter(user => user.listening || category === 'important')
    .map(user => copyFor(user.id, announcement, !user.listening));
  await work.insertAll('notifications', copies);
  await leaveSignal(work, 'announcement', announcement.id);
  return copies.length;
}

const addressedToAll = (db: Db) =>
  db.selectFrom('announcements').selectAll().where('circleId', 'is', null);

/** Someone who signs up late still finds what was Important in their inbox. */
export async function copyImportantAnnouncements(
  {db, insertAll}: Work,
  userId: string,
) {
  const earlier = await addressedToAll(db)
    .where('category', '=', 'important')
    .execute();
  await insertAll(
    'notifications',
    earlier.map(announcement => copyFor(userId, announcement, true)),
  );
}

export async function readNews(db: Db): Promise<Announcement[]> {
  const rows = await addressedToAll(db)
    .where('category', 'in', ['news', 'important'])
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(NEWS_LIMIT)
    .execute();
  return rows.map(row => ({
    id: row.id,
    category: row.category,
    title: fromJson(row.title),
    body: fromJson(row.body),
    createdAt: toIso(row.createdAt),
  }));
}
