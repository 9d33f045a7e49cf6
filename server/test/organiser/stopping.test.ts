import {execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import {connect} from 'node:net';
import {join} from 'node:path';
import {noop} from 'lodash-es';
import {expect, onTestFinished, test} from 'vitest';
import {folderOf} from '../import/folder';
import {environmentFor, spawnServer} from '../support/process';
import {useCommand} from './command';

const {file, project} = useCommand();

const settings = async () =>
  environmentFor({
    dataDir: await folderOf(),
    oidc: {issuer: 'http://127.0.0.1', audience: 'api'},
  });

/** A client that sends this much, and never hangs up. */
async function stall({url}, text = '') {
  const {hostname: host, port} = new URL(url);
  const socket = connect({host, port, allowHalfOpen: true}).on('error', noop);
  onTestFinished(() => socket.destroy());
  await once(socket, 'connect');
  socket.resume().write(text);
  return socket;
}

test('SIGTERM drops a silent connection at once, answers a slow call, and gives up on a stalled one', async () => {
  const server = await spawnServer(file(), await settings());
  const silent = await stall(server);
  const halfSent = 'GET /api/health HTTP/1.1\r\nHost: 127.0.0.1';
  await stall(server, halfSent);
  const late = await stall(server, halfSent);
  const polling = `${server.url}/socket.io/?EIO=4&transport=polling`;
  const {sid} = JSON.parse((await (await fetch(polling)).text()).slice(1));
  fetch(`${polling}&sid=${sid}`).catch(noop);

  const exit = server.stop();
  await once(silent, 'end');
  late.write('\r\n\r\n');
  expect(String(await once(late, 'data'))).toContain('200 OK');
  expect(await exit).toBe(0);
});

test('an unfinished TLS handshake does not hold the exit', async () => {
  const cwd = await folderOf();
  execFileSync(
    'openssl',
    'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -out cert -keyout key'.split(
      ' ',
    ),
    {cwd, stdio: 'ignore'},
  );
  const server = await spawnServer(file(), {
    ...(await settings()),
    TLS_CERT: join(cwd, 'cert'),
    TLS_KEY: join(cwd, 'key'),
  });
  await stall(server);
  await stall(server, '\x16\x03');
  await expect.poll(server.output).toContain('No event has been imported');
  expect(await server.stop()).toBe(0);
});

test('stopping npm stops the server that it started', async () => {
  const npm = spawn('npm', ['run', '-s', 'companion', '--', 'serve'], {
    cwd: await project(),
    env: {PATH: process.env.PATH, ...(await settings())},
  });
  const {pid, msg} = JSON.parse(await once(npm.stdout, 'data'));
  const ended = once(npm.stdout, 'end');
  onTestFinished(() => npm.stdout.readableEnded || process.kill(pid));
  npm.kill();
  await ended;
  await expect(fetch(msg.split(' ').at(-1))).rejects.toThrow('fetch failed');
});
