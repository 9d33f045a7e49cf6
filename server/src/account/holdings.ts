import type {Db, Row} from '../db/tables';

/**
 * Gives unclaimed tickets and grants to the users they name, or to one user.
 * Sign-in and import each call this after they commit, so that when the two
 * overlap, the later one sees both.
 */
export async function attachHoldings(
  db: Db,
  only?: Pick<Row<'users'>, 'subject' | 'email'>,
) {
  for (const table of ['tickets', 'grants'] as const) {
    for (const by of ['subject', 'email'] as const) {
      const unclaimed = db
        .updateTable(table)
        .set({
          userId: eb =>
            eb
              .selectFrom('users')
              .select('users.id')
              .whereRef(`users.${by}`, '=', `${table}.${by}`)
              .orderBy('users.createdAt')
              .limit(1),
        })
        .where('userId', 'is', null);
      await (
        only
          ? unclaimed.where(by, '=', only[by])
          : unclaimed.where(by, 'in', db.selectFrom('users').select(by))
      ).execute();
    }
  }
}
