import {isActive} from '@companion/core';
import {chunk, countBy} from 'lodash-es';
import type {Work} from '../../db/transact';
import {cardState, IN_LINE} from '../../queue/cards';
import {selectQueues} from '../../queue/queues';
import type {FileName} from '../files';
import {counted} from '../findings';
import type {Changes} from '../plan/changes';
import type {Sources} from '../plan/context';
import {fileOf} from '../plan/review';
import {anyTable} from '../stored';

export const ROWS_A_STATEMENT = 500;

/** Locks these booths' queues, so that nobody joins between the count and the commit. */
async function countActiveCards({db, lock, now}: Work, boothIds: string[]) {
  const cards = [];
  for (const ids of chunk(boothIds.toSorted(), ROWS_A_STATEMENT)) {
    await lock(selectQueues(db).where('boothId', 'in', ids)).execute();
    cards.push(
      await db
        .selectFrom('queueCards')
        .selectAll()
        .where('boothId', 'in', ids)
        .where('status', 'in', [...IN_LINE, 'called'])
        .execute(),
    );
  }
  return countBy(
    cards.flat().filter(card => isActive(cardState(card, now()).status)),
    'boothId',
  );
}

/** Refuses, by name, every change that would take away something that an attendee holds. */
export async function guardHoldings(
  work: Work,
  sources: Sources,
  changes: Changes,
) {
  const {findings, stored} = sources;
  const refuse = (name: FileName, message: string) =>
    findings.problem(fileOf(sources, name), message);

  const staying = new Map(changes.booths.after.map(booth => [booth.id, booth]));
  const losingQueue = stored.booths.filter(
    booth => booth.queueEnabled && !staying.get(booth.id)?.queueEnabled,
  );
  const cards = await countActiveCards(
    work,
    losingQueue.map(({id}) => id),
  );
  for (const {id, code} of losingQueue) {
    if (cards[id]) {
      refuse(
        'booths',
        `${staying.has(id) ? 'cannot turn off the queue of' : '--prune cannot remove'} ${code}, which has ${counted(cards[id], 'active card')}. End its queue from the Booth Console first.`,
      );
    }
  }

  for (const {code, usedAt, deskManaged, subject, email} of changes.tickets
    .removed) {
    if (usedAt || (deskManaged && (subject ?? email))) {
      refuse(
        'tickets',
        `--prune cannot remove ${code}, which was ${usedAt ? 'used at the gate' : 'linked at the desk'}. Put its row back.`,
      );
    }
  }

  for (const [name, held, column] of [
    ['circles', 'favourite', 'circleId'],
    ['checkpoints', 'stamp', 'checkpointId'],
    ['prizes', 'claim', 'prizeId'],
    ['lots', 'bid', 'lotId'],
  ] as const) {
    const keys = new Map(changes[name].removed.map(({id, key}) => [id, key]));
    for (const ids of chunk([...keys.keys()], ROWS_A_STATEMENT)) {
      const tallies = await anyTable(work.db)
        .selectFrom(`${held}s`)
        .select(eb => [
          eb.ref(column).as('id'),
          eb.fn.countAll<number>().as('count'),
        ])
        .where(column, 'in', ids)
        .groupBy(column)
        .execute();
      for (const {id, count} of tallies) {
        const key = keys.get(String(id));
        // A Circle that has withdrawn must be able to leave the list.
        if (name === 'circles') {
          findings.note(
            fileOf(sources, name),
            `removing ${key} also removes its ${counted(count, held)}.`,
          );
        } else {
          refuse(
            name,
            `--prune cannot remove ${key}, which has ${counted(count, held)}. Put its row back.`,
          );
        }
      }
    }
  }
}
