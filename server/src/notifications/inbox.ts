import {toIso, type Category, type InboxItem} from '@companion/core';
import {chunk} from 'lodash-es';
import {v7 as uuid} from 'uuid';
import {fromJson, toJson} from '../db/columns';
import type {Row} from '../db/tables';
import type {Work} from '../db/transact';

/** Keeps a statement under both engines' limits on parameters. */
const ROWS_A_STATEMENT = 1000;

export type Alert = Pick<InboxItem, 'kind' | 'targetId' | 'title' | 'body'> & {
  userId: string;
};

export const presentNotification = (row: Row<'notifications'>): InboxItem => ({
  id: row.id,
  category: row.category,
  kind: row.kind,
  targetId: row.targetId,
  title: fromJson(row.title),
  body: fromJson(row.body),
  silent: Boolean(row.silent),
  createdAt: toIso(row.createdAt),
  readAt: row.readAt === null ? null : toIso(row.readAt),
});

/** Stores and sends each alert whose user has the category on. */
export async function sendAlerts(
  {db, insertAll, now, outbox}: Work,
  category: Category,
  alerts: Alert[],
) {
  for (const some of chunk(alerts, ROWS_A_STATEMENT)) {
    const users = await db
      .selectFrom('users')
      .select('id')
      .where(
        'id',
        'in',
        some.map(alert => alert.userId),
      )
      .where(`${category}Alerts`, '=', 1)
      .execute();
    const listening = new Set(users.map(user => user.id));
    const rows = some
      .filter(alert => listening.has(alert.userId))
      .map((alert): Row<'notifications'> => ({
        ...alert,
        id: uuid(),
        category,
        title: toJson(alert.title),
        body: toJson(alert.body),
        silent: 0,
        createdAt: now(),
        readAt: null,
      }));
    await insertAll('notifications', rows);
    for (const row of rows) {
      outbox.toUser(row.userId, 'notification:new', presentNotification(row));
    }
  }
}
