import {afterAll, afterEach, beforeAll, expect} from 'vitest';
import {createFixtures} from '../../server/test/support/fixtures';
import {openShow} from './show';

/** A show for the surrounding suite, with the server tests' fixtures on it. An uncaught error in a page fails the test. */
export function useShow(eventDir = () => undefined) {
  const suite = {};

  beforeAll(async () => {
    const show = await openShow(await eventDir());
    Object.setPrototypeOf(suite, show);
    Object.assign(
      suite,
      createFixtures(show.provider, () => show.server),
    );
    const catalogue = await suite.visitor().catalogue();
    const boothAt = code => catalogue.booths.find(booth => booth.code === code);
    const circleAt = code =>
      catalogue.circles.find(circle =>
        circle.boothIds.includes(boothAt(code).id),
      );
    Object.assign(suite, {catalogue, boothAt, circleAt});
  });

  afterEach(async () => {
    await suite.putPhonesAway();
    expect(suite.crashes.splice(0)).toEqual([]);
  });

  afterAll(() => suite.close());

  return suite;
}
