import {execFile, spawnSync} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {existsSync, readdirSync, rmSync} from 'node:fs';
import {chown, mkdtemp} from 'node:fs/promises';
import {createServer, type AddressInfo} from 'node:net';
import {tmpdir} from 'node:os';
import {delimiter, join} from 'node:path';
import {promisify} from 'node:util';
import pg from 'pg';

const DEBIAN_ROOT = '/usr/lib/postgresql';
const NOBODY = 65534;
const STOP = ['-w', '-m', 'immediate', 'stop'];

export function findPostgres() {
  const debian = existsSync(DEBIAN_ROOT)
    ? readdirSync(DEBIAN_ROOT).map(version => join(DEBIAN_ROOT, version, 'bin'))
    : [];
  return [
    ...(process.env.PATH ?? '').split(delimiter),
    ...debian.reverse(),
  ].find(dir => existsSync(join(dir, 'postgres')));
}

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const {port} = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** A PostgreSQL cluster of its own, on loopback, with default durability. */
export async function startPostgres(bin = findPostgres()) {
  if (!bin) {
    throw new Error('PostgreSQL is not installed');
  }
  const dir = await mkdtemp(join(tmpdir(), 'companion-pg-'));
  const port = await freePort();
  // PostgreSQL refuses to run as root.
  const owner =
    process.getuid?.() === 0 ? {uid: NOBODY, gid: NOBODY} : undefined;
  if (owner) {
    await chown(dir, owner.uid, owner.gid);
  }
  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(join(bin, program), ['-D', dir, ...args], {
      cwd: dir,
      ...owner,
    });
  const start = () =>
    run(
      'pg_ctl',
      '-w',
      '-l',
      'log',
      '-o',
      `-p ${port} -h 127.0.0.1 -k ""`,
      'start',
    );
  const stop = () => run('pg_ctl', ...STOP);
  // Synchronous, so that it can also run as the process exits.
  const remove = () => {
    process.off('exit', remove);
    spawnSync(join(bin, 'pg_ctl'), ['-D', dir, ...STOP], {cwd: dir, ...owner});
    rmSync(dir, {recursive: true, force: true});
  };
  process.on('exit', remove);

  await run(
    'initdb',
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--no-locale',
    '--no-sync',
  );
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}`,
    start,
    stop,
    remove,
  };
}

/** The address of a new, empty database in a cluster. */
export async function createDatabase(clusterUrl: string) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(`${clusterUrl}/postgres`);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return `${clusterUrl}/${name}`;
}
