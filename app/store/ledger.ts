import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import {wasOvertaken, type Timing} from './timing';

/** Items by id, each with the time at which the phone heard of it. */
export type Ledger<Item> = Record<string, {item: Item; heardAt: number}>;

/** Merges what arrives by socket and by HTTP, in any order, so that nothing turns back. For use in reducers. */
export function createLedger<Item>(
  idOf: (item: Item) => string,
  versionOf: (item: Item) => number,
) {
  function put(
    ledger: Ledger<Item>,
    item: Item,
    {heardAt}: Pick<Timing, 'heardAt'>,
  ) {
    const held = ledger[idOf(item)];
    if (!held || versionOf(item) > versionOf(held.item)) {
      ledger[idOf(item)] = {item, heardAt};
    }
  }

  /** A full list outranks all that was heard before it was asked for, as after a restored backup. */
  function replace(ledger: Ledger<Item>, items: Item[], timing: Timing) {
    const listed = keyBy(items, idOf);
    for (const [id, held] of Object.entries(ledger)) {
      if (
        !wasOvertaken(timing, held.heardAt) &&
        !isEqual(held.item, listed[id])
      ) {
        delete ledger[id];
      }
    }
    items.forEach(item => put(ledger, item, timing));
  }

  return {put, replace};
}

export const itemsOf = <Item>(ledger: Ledger<Item>): Item[] =>
  Object.values(ledger).map(entry => entry.item);
