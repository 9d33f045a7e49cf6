// The real server with the demo event, in a process of its own, since Jest cannot load it.
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {queueUp} from '../../e2e/support/queue.ts';
import {planTour} from '../../e2e/support/tour.ts';
import {withFixtures} from '../../e2e/support/withFixtures.ts';
import {stageDemo} from '../../server/src/demo/demo.ts';
import {startDemoProvider} from '../../server/src/demo/provider.ts';
import {startServer} from '../../server/src/server.ts';

const dataDir = mkdtempSync(join(tmpdir(), 'companion-jest-'));
process.on('disconnect', () => {
  rmSync(dataDir, {recursive: true});
  process.exit();
});

const dir = join(import.meta.dirname, '../../demo-event');
const provider = await startDemoProvider(
  await stageDemo({dataDir}, {dir, isOurs: true}),
);
const serve = port =>
  startServer({
    dataDir,
    port,
    host: '127.0.0.1',
    oidc: provider.oidc,
    logLevel: 'silent',
  });
const show = await withFixtures({provider, server: await serve(0)});
let line;

const commands = {
  async queueUp(ahead) {
    line = await queueUp(show, ahead);
    const {me, card} = line;
    await show.ticket({userId: me.id, subject: me.subject});
    return {card, token: me.token, user: await me.me()};
  },
  async tour() {
    const tour = await planTour(show);
    return tour.map(({as, screens}) => ({token: as?.token, screens}));
  },
  next: times => line.next(times),
  serve: () => line.serve(),
  goDown: () => show.server.close(),
  async comeBack() {
    show.server = await serve(Number(new URL(show.server.url).port));
  },
  asHolder: (call, input) => line.me[call](input),
};

process.on('message', async ([name, ...input]) =>
  process.send((await commands[name](...input)) ?? null),
);
process.send(show.server.url);
