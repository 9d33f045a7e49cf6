import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {afterAll, beforeAll, onTestFinished} from 'vitest';
import {openDatabase} from '../../src/db/database';
import {commandBackend} from '../../src/db/transact';
import {startDemoProvider} from '../../src/demo/provider';
import {createClient} from './client';
import {createFixtures} from './fixtures';
import {bundle, environmentFor, spawnServer} from './process';

/**
 * As `useVenue`, for tests that run `serve` in processes of its own, on the real
 * clock. The fixtures call the server that `site.serve()` started last.
 */
export function useSite(newDatabase = async () => undefined) {
  const site = {};
  let program, settings, url;

  beforeAll(async () => {
    program = await bundle();
    site.provider = await startDemoProvider();
    settings = {
      dataDir: await mkdtemp(join(tmpdir(), 'companion-')),
      databaseUrl: await newDatabase(),
      oidc: site.provider.oidc,
    };
    const backend = commandBackend(await openDatabase(settings));
    Object.assign(
      site,
      {backend, db: backend.db},
      createFixtures(site.provider, () => ({url, backend})),
    );
  });

  afterAll(async () => {
    await Promise.all([
      site.db.destroy(),
      site.provider.close(),
      program.remove(),
    ]);
    await rm(settings.dataDir, {recursive: true});
  });

  /** A server that lasts until the test ends. `server.as(person)` is that person's client on it. */
  site.serve = async env => {
    const server = await spawnServer(program.file, {
      ...environmentFor(settings),
      ...env,
    });
    onTestFinished(() => server.stop('SIGKILL'));
    url = server.url;
    return {...server, as: ({token}) => createClient(server.url, token)};
  };

  return site;
}
