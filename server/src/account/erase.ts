import {Refusal} from '@companion/core';
import type {Work} from '../db/transact';
import {releaseCardsOf} from '../queue/cancel';

/**
 * Erases a person. Deleting the user's row does most of it: the schema removes
 * their own rows with it, and blanks their id in bids and scan logs.
 */
export async function eraseAccount(work: Work, subject: string) {
  const {db, lock, outbox} = work;
  const {id, email} = await lock(
    db
      .selectFrom('users')
      .select(['id', 'email'])
      .where('subject', '=', subject),
  ).executeTakeFirstOrThrow(() => new Refusal('no_account'));
  await releaseCardsOf(work, id);

  for (const table of ['tickets', 'queueCards', 'claims'] as const) {
    await db
      .updateTable('scanLogs')
      .set({code: ''})
      .where(
        'code',
        'in',
        db.selectFrom(table).select('code').where('userId', '=', id),
      )
      .execute();
  }
  await db
    .updateTable('tickets')
    .set({userId: null, subject: null, email: null, deskManaged: 1})
    .where('userId', '=', id)
    .execute();
  for (const table of ['grants', 'replies'] as const) {
    await db.deleteFrom(table).where('userId', '=', id).execute();
  }
  // A row can name this person and yet belong to another account, or to none.
  for (const [by, value] of [
    ['subject', subject],
    ['email', email],
  ] as const) {
    await db
      .updateTable('tickets')
      .set({[by]: null, deskManaged: 1})
      .where(by, '=', value)
      .execute();
    await db
      .updateTable('grants')
      .set({[by]: null})
      .where(by, '=', value)
      .execute();
  }
  await db.deleteFrom('users').where('id', '=', id).execute();
  outbox.disconnect(id);
}
