import {
  NO_PACE,
  serviceMinutes,
  type Pace,
  type QueueState,
} from '@companion/core';
import {fromJson, toFlag, toJson} from '../db/columns';
import type {Db} from '../db/tables';
import type {Work} from '../db/transact';

/** A booth's queue. A transaction that has locked it changes it in place, then saves it. */
export interface Queue extends Omit<QueueState, 'avgServiceMin'> {
  boothCode: string;
  plannedServiceMin: number;
  pace: Pace;
  lastJoinAt: number;
}

export const selectQueues = (db: Db) =>
  db
    .selectFrom('queues')
    .innerJoin('booths', 'booths.id', 'queues.boothId')
    .selectAll('queues')
    .select(['booths.code as boothCode', 'booths.plannedServiceMin'])
    .where('booths.queueEnabled', '=', 1)
    .orderBy('queues.boothId');

export async function loadQueues(
  query: ReturnType<typeof selectQueues>,
): Promise<Queue[]> {
  const rows = await query.execute();
  return rows.map(row => ({
    ...row,
    queueOpen: Boolean(row.queueOpen),
    gaps: fromJson(row.gaps),
    pace: fromJson(row.pace),
  }));
}

export const presentQueue = (queue: Queue): QueueState => ({
  boothId: queue.boothId,
  queueOpen: queue.queueOpen,
  nowServing: queue.nowServing,
  lastIssued: queue.lastIssued,
  lastNumber: queue.lastNumber,
  gaps: queue.gaps,
  avgServiceMin: serviceMinutes(queue.pace, queue.plannedServiceMin),
  version: queue.version,
});

/** Differs after any change to any queue, since versions only rise. */
export async function readQueuesRevision(db: Db): Promise<string> {
  return JSON.stringify(
    await db
      .selectFrom('queues')
      .select(eb => [
        eb.fn.countAll().as('count'),
        eb.fn.sum('version').as('versions'),
        eb.selectFrom('event').select('revision').as('imported'),
      ])
      .executeTakeFirst(),
  );
}

const LIVE_COLUMNS = [
  'queueOpen',
  'nowServing',
  'lastIssued',
  'lastNumber',
  'gaps',
  'pace',
  'lastJoinAt',
  'version',
] as const;

/** Writes locked queues under new versions, and tells everyone: `now` if the served number has moved. */
export async function saveQueues(
  {db, outbox}: Work,
  queues: Queue[],
  tell: 'now' | 'soon',
) {
  for (const queue of queues) {
    queue.version++;
    if (tell === 'now') {
      outbox.toEveryone('queue:update', presentQueue(queue));
    } else {
      outbox.toEveryoneSoon(presentQueue(queue));
    }
  }
  const rows = queues.map(({boothCode, plannedServiceMin, ...queue}) => ({
    ...queue,
    queueOpen: toFlag(queue.queueOpen),
    gaps: toJson(queue.gaps),
    pace: toJson(queue.pace),
  }));
  // An upsert is the one form in which both engines update many rows at once.
  await db
    .insertInto('queues')
    .values(rows)
    .onConflict(conflict =>
      conflict
        .column('boothId')
        .doUpdateSet(eb =>
          Object.fromEntries(
            LIVE_COLUMNS.map(column => [column, eb.ref(`excluded.${column}`)]),
          ),
        ),
    )
    .execute();
}

export const saveQueue = (work: Work, queue: Queue, tell: 'now' | 'soon') =>
  saveQueues(work, [queue], tell);

/** After an import has added or changed these booths: a new one gets a closed queue, the others a new version. */
export async function refreshQueues({db}: Work, boothIds: string[]) {
  for (const boothId of boothIds.toSorted()) {
    await db
      .insertInto('queues')
      .values({boothId, gaps: toJson([]), pace: toJson(NO_PACE)})
      .onConflict(conflict =>
        conflict
          .column('boothId')
          .doUpdateSet(eb => ({version: eb('queues.version', '+', 1)})),
      )
      .execute();
  }
}
