import {INBOX_LIMIT, routes} from '@companion/core';
import {DONE, type Api} from '../http/api';
import {readNews} from './announcements';
import {presentNotification} from './inbox';

export function notificationRoutes(api: Api) {
  const {backend} = api;

  api.public(routes.news, () => readNews(backend.db));

  api.read(routes.inbox, async user => {
    const rows = await backend.db
      .selectFrom('notifications')
      .selectAll()
      .where('userId', '=', user.id)
      .orderBy('createdAt', 'desc')
      .orderBy('id', 'desc')
      .limit(INBOX_LIMIT)
      .execute();
    return rows.map(presentNotification);
  });

  api.write(routes.markRead, async ({db, now}, user, {body}) => {
    await db
      .updateTable('notifications')
      .set({readAt: now()})
      .where('userId', '=', user.id)
      .where('id', 'in', body.ids)
      .where('readAt', 'is', null)
      .execute();
    return DONE;
  });

  api.write(routes.registerDevice, async ({db, now}, user, {body}) => {
    const device = {...body, userId: user.id, updatedAt: now()};
    await db
      .insertInto('devices')
      .values(device)
      .onConflict(conflict => conflict.column('pushHandle').doUpdateSet(device))
      .execute();
    return DONE;
  });
}
