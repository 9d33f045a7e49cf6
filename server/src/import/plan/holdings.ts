import {groupBy, keyBy, uniq} from 'lodash-es';
import {toFlag, toJson} from '../../db/columns';
import type {Row} from '../../db/tables';
import {exactId} from '../ids';
import {boothIdsIn} from './catalogue';
import {ifGiven, type Context, type Draft} from './context';

type Holder = Pick<Row<'tickets'>, 'subject' | 'email' | 'userId'>;

const NOBODY = 'is empty. Give an email or a subject.';

/** A row that no longer names its holder lets go of their account, to be attached afresh. */
function holderOf(given: Partial<Holder>, before?: Holder): Partial<Holder> {
  const same = (['subject', 'email'] as const).every(
    by => given[by] === undefined || given[by] === before?.[by],
  );
  const {subject = null, email = null} = given;
  return same ? {} : {subject, email, userId: null};
}

/** Someone on several rows gets all that they grant. */
export function draftStaff(context: Context): Draft<'staff'>[] {
  const {staff} = context.stored;
  const stored = keyBy(staff, 'id');
  const bySubject = new Map(staff.map(grant => [grant.subject, grant]));
  const byEmail = new Map(staff.map(grant => [grant.email, grant]));

  const people = groupBy(
    context.folder.staff?.entries,
    ({subject, email, at}) => {
      if (!subject && !email) {
        context.findings.problem({...at, column: 'email'}, NOBODY);
      }
      // Adding or dropping someone's subject must not leave their old grant behind.
      const sameEmail = email ? byEmail.get(email) : undefined;
      const before =
        (subject && bySubject.get(subject)) ||
        (subject && sameEmail?.subject ? undefined : sameEmail);
      return (
        before?.id ??
        exactId('grants', subject ? `subject ${subject}` : `email ${email}`)
      );
    },
  );
  return Object.entries(people).map(([id, rows]) => {
    const granted = (column: 'gate' | 'prizes') =>
      ifGiven(rows[0]?.[column], () => toFlag(rows.some(row => row[column])));
    return {
      id,
      ...holderOf(rows[0] ?? {}, stored[id]),
      boothIds: ifGiven(rows[0]?.booths, () =>
        toJson(uniq(rows.flatMap(row => boothIdsIn(context, row)))),
      ),
      gate: granted('gate'),
      prizes: granted('prizes'),
    };
  });
}

export function draftTickets({
  folder,
  stored,
  findings,
  distinct,
}: Context): Draft<'tickets'>[] {
  const byCode = new Map(stored.tickets.map(ticket => [ticket.code, ticket]));
  return distinct(folder.tickets?.entries ?? [], 'code', ({code}) => code).map(
    entry => {
      const before = byCode.get(entry.code);
      if (!entry.subject && !entry.email && !before?.deskManaged) {
        findings.problem({...entry.at, column: 'email'}, NOBODY);
      }
      return {
        id: before?.id ?? exactId('tickets', entry.code),
        code: entry.code,
        type: entry.type,
        // The file can take back its own "used", but never the gate's.
        ...(!before?.usedAt && {
          status: ifGiven(entry.status, status => status ?? 'valid'),
        }),
        ...(!before?.deskManaged && holderOf(entry, before)),
      };
    },
  );
}
