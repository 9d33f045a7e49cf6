import {v7 as uuid} from 'uuid';
import type {Db, Row} from '../db/tables';
import type {Work} from '../db/transact';
import {presentNotification} from '../notifications/inbox';
import {Outbox, type Message} from './outbox';

type Signal = Row<'signals'>;

/** Tells running servers of a command's change. The target is an announcement's id, or a user's for `tickets`. */
export async function leaveSignal(
  {db, now}: Work,
  kind: Signal['kind'],
  targetId: string | null = null,
) {
  await db
    .insertInto('signals')
    .values({id: uuid(), kind, targetId, createdAt: now()})
    .execute();
}

async function messagesFor(
  db: Db,
  {kind, targetId}: Signal,
): Promise<Message[]> {
  const outbox = new Outbox();
  if (kind === 'import') {
    outbox.toEveryone('content:update', {topic: 'event'});
  } else if (kind === 'tickets' && targetId) {
    outbox.toUser(targetId, 'me:update', {topic: 'tickets'});
  } else if (targetId) {
    const copies = await db
      .selectFrom('notifications')
      .selectAll()
      .where('id', '=', targetId)
      .execute();
    for (const copy of copies) {
      outbox.toUser(copy.userId, 'notification:new', presentNotification(copy));
    }
    outbox.toEveryone('content:update', {topic: 'news'});
  }
  return outbox.messages;
}

/** Returns a check that passes on each signal left since the last check. */
export async function watchSignals(
  db: Db,
  deliverHere: (messages: Message[]) => void,
) {
  const read = () =>
    db.selectFrom('signals').selectAll().orderBy('id').execute();
  const seen = new Set((await read()).map(signal => signal.id));
  return async () => {
    for (const signal of await read()) {
      if (!seen.has(signal.id)) {
        deliverHere(await messagesFor(db, signal));
        seen.add(signal.id);
      }
    }
  };
}
