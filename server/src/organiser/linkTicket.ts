import {attachHoldings} from '../account/holdings';
import {transact, type Backend} from '../db/transact';
import {quote} from '../import/findings';
import {email as readEmail} from '../import/read/text';
import {leaveSignal} from '../realtime/signals';
import {UsageError} from '../usageError';

export interface Link {
  subject?: string;
  email?: string;
  /** Takes it from the person who has it now. */
  move?: boolean;
}

/** Gives a ticket to an account, or to whoever first signs in as that person. Imports then leave its holder alone. */
export async function linkTicket(
  backend: Backend,
  typedCode: string,
  link: Link,
) {
  const subject = link.subject?.trim() || null;
  const email = link.email ? readEmail(link.email.trim()) : null;
  if (!subject === !email) {
    throw new UsageError('Give either --email or --subject.');
  }
  const holder = {subject, email};
  const by = subject ? 'subject' : 'email';
  const code = typedCode.trim();

  const linked = await transact(backend, async work => {
    const {db, lock} = work;
    const user = await lock(
      db
        .selectFrom('users')
        .select(['id', 'displayName'])
        .where(by, '=', holder[by])
        .orderBy('createdAt'),
    ).executeTakeFirst();
    const find = (spelling: string) =>
      lock(
        db.selectFrom('tickets').selectAll().where('code', '=', spelling),
      ).executeTakeFirst();
    const ticket = (await find(code)) ?? (await find(code.toUpperCase()));
    if (!ticket) {
      throw new UsageError(
        `No ticket has the code ${quote(code)}. Import it first.`,
      );
    }
    if (ticket.userId && ticket.userId !== user?.id && !link.move) {
      throw new UsageError(
        'This ticket is on another account. Add --move to take it from there.',
      );
    }
    await db
      .updateTable('tickets')
      .set({...holder, userId: user?.id ?? null, deskManaged: 1})
      .where('id', '=', ticket.id)
      .execute();
    for (const userId of new Set([ticket.userId, user?.id])) {
      if (userId) {
        await leaveSignal(work, 'tickets', userId);
      }
    }
    return {
      type: ticket.type,
      status: ticket.status,
      account: user?.displayName,
    };
  });
  await attachHoldings(backend.db, {subject: subject ?? '', email});
  return linked;
}
