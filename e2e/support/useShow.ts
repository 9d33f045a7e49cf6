import {afterAll, afterEach, beforeAll, expect} from 'vitest';
import {openShow} from './show';
import {withFixtures} from './withFixtures';

/** A show for the surrounding suite, with the server tests' fixtures on it. An uncaught error in a page fails the test. */
export function useShow(eventDir = () => undefined) {
  const suite = {};

  beforeAll(async () => {
    const show = await openShow(await eventDir());
    Object.setPrototypeOf(suite, await withFixtures(show));
  });

  afterEach(async () => {
    await suite.putPhonesAway();
    expect(suite.crashes.splice(0)).toEqual([]);
  });

  afterAll(() => suite.close());

  return suite;
}
