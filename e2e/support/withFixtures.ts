import {createFixtures} from '../../server/test/support/fixtures';

/** Adds the server tests' fixtures to a show, and ways to look up its booths. */
export async function withFixtures(show) {
  const fixtures = createFixtures(show.provider, () => show.server);
  const catalogue = await fixtures.visitor().catalogue();
  const boothAt = code => catalogue.booths.find(booth => booth.code === code);
  const circleAt = code =>
    catalogue.circles.find(circle =>
      circle.boothIds.includes(boothAt(code).id),
    );
  return Object.assign(show, fixtures, {catalogue, boothAt, circleAt});
}
