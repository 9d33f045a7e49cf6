import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {afterAll, beforeAll, vi} from 'vitest';
import {startDemoProvider} from '../../src/demo/provider';
import {startServer} from '../../src/server';
import {createFixtures} from './fixtures';

/**
 * A real server and OIDC provider for the surrounding suite, with the fixtures
 * on it. The server's clock stands at `venue.time`, which tests move.
 */
export function useVenue(newDatabase = async () => ':memory:') {
  const venue = {time: Date.parse('2027-03-06T03:00:00Z')};

  async function start() {
    venue.server = await startServer(venue.settings, {now: () => venue.time});
    venue.db = venue.server.backend.db;
  }

  /** Stops the server, lets time pass, and starts it again at the same address. */
  venue.restart = async (downMs = 0) => {
    venue.settings.port = Number(new URL(venue.server.url).port);
    await venue.server.close();
    venue.time += downMs;
    await start();
    // By then `fetch` has noticed that its kept connections are gone.
    await vi.waitFor(() => venue.visitor().health(), 20_000);
  };

  beforeAll(async () => {
    venue.provider = await startDemoProvider();
    venue.settings = {
      dataDir: await mkdtemp(join(tmpdir(), 'companion-')),
      databaseUrl: await newDatabase(),
      host: '127.0.0.1',
      port: 0,
      oidc: venue.provider.oidc,
      logLevel: 'error',
    };
    await start();
    Object.assign(
      venue,
      createFixtures(venue.provider, () => venue.server),
    );
  });

  afterAll(async () => {
    await venue.server.close();
    await venue.provider.close();
    await rm(venue.settings.dataDir, {recursive: true});
  });

  return venue;
}
