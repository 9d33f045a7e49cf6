import {CATEGORIES, routes} from '@companion/core';
import type {Updateable} from 'kysely';
import {toFlag} from '../db/columns';
import type {Tables} from '../db/tables';
import {transact} from '../db/transact';
import {bearerToken, DONE, type Api} from '../http/api';
import {missing} from '../http/missing';
import {eraseAccount} from './erase';
import {exportAccount} from './export';
import {signIn} from './signIn';
import {presentUser} from './users';

const flagIfGiven = (on: boolean | undefined) =>
  on === undefined ? on : toFlag(on);

export function accountRoutes(api: Api) {
  const {backend} = api;

  api.custom(routes.signIn, async request => {
    const profile = await api.accounts.profile(bearerToken(request));
    return presentUser(
      backend.db,
      await signIn(backend, request.subject, profile, request.body),
    );
  });

  api.read(routes.me, user => presentUser(backend.db, user));

  api.write(routes.updateMe, async ({db, outbox}, {id, subject}, {body}) => {
    // With the unchanged subject in it, an empty change is still a valid statement.
    const change: Updateable<Tables['users']> = {
      subject,
      locale: body.locale,
      analyticsConsent: flagIfGiven(body.analyticsConsent),
    };
    for (const category of CATEGORIES) {
      change[`${category}Alerts`] = flagIfGiven(
        body.notificationPrefs?.[category],
      );
    }
    const user = await db
      .updateTable('users')
      .set(change)
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
    outbox.toUser(id, 'me:update', {topic: 'profile'});
    return presentUser(db, user);
  });

  // Nothing is left to store a reply against: a retry gets `no_account`.
  api.custom(routes.deleteMe, async ({subject}) => {
    await transact(backend, work => eraseAccount(work, subject));
    return DONE;
  });

  api.read(routes.exportMe, user => exportAccount(backend, user));

  api.read(routes.favourites, async user => {
    const rows = await backend.db
      .selectFrom('favourites')
      .select('circleId')
      .where('userId', '=', user.id)
      .orderBy('createdAt')
      .execute();
    return rows.map(row => row.circleId);
  });

  api.write(routes.addFavourite, async ({db, now}, user, {params}) => {
    const circle = await db
      .selectFrom('circles')
      .select('id')
      .where('id', '=', params.id)
      .executeTakeFirstOrThrow(missing);
    await db
      .insertInto('favourites')
      .values({userId: user.id, circleId: circle.id, createdAt: now()})
      .onConflict(conflict => conflict.doNothing())
      .execute();
    return DONE;
  });

  api.write(routes.removeFavourite, async ({db}, user, {params}) => {
    await db
      .deleteFrom('favourites')
      .where('userId', '=', user.id)
      .where('circleId', '=', params.id)
      .execute();
    return DONE;
  });
}
