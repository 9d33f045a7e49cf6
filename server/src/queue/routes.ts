import {routes} from '@companion/core';
import {demandBooth} from '../account/grants';
import {createBatcher} from '../db/batcher';
import type {Work} from '../db/transact';
import {answerOnce, type Call, type Caller} from '../http/answerOnce';
import {callOf, sendAnswer, type Api} from '../http/api';
import {cachedReply} from '../http/cached';
import {missing} from '../http/missing';
import {logScan} from '../scans/log';
import {advance, serve, skipNoShow} from './calling';
import {cancelCard} from './cancel';
import {readCards} from './cards';
import {presentConsole} from './console';
import {endQueue} from './end';
import {joinQueues} from './join';
import {lockQueue} from './lock';
import {
  loadQueues,
  presentQueue,
  readQueuesRevision,
  saveQueue,
  selectQueues,
  type Queue,
} from './queues';

/** Checks the booth's grant, locks its queue, acts, and replies with the console. */
const atConsole =
  <Body>(
    act: (work: Work, queue: Queue, body: Body, staff: Caller) => Promise<void>,
  ) =>
  async (
    work: Work,
    staff: Caller,
    {params, body}: {params: {id: string}; body: Body},
  ) => {
    await demandBooth(work.db, staff.id, params.id);
    const queue = await lockQueue(work, params.id);
    await act(work, queue, body, staff);
    return presentConsole(work, queue);
  };

export function queueRoutes(api: Api) {
  const {backend} = api;

  api.custom(
    routes.queues,
    cachedReply({
      revision: () => readQueuesRevision(backend.db),
      read: async () =>
        (await loadQueues(selectQueues(backend.db))).map(presentQueue),
    }),
  );

  api.read(routes.myCards, user => readCards(backend, user.id));

  const join = createBatcher(
    backend,
    (work, calls: (Call & {boothId: string})[]) =>
      answerOnce(work, calls, fresh =>
        joinQueues(
          work,
          fresh.map(({call, user}) => ({
            userId: user.id,
            boothId: call.boothId,
          })),
        ),
      ),
  );
  api.custom(routes.joinQueue, async (request, reply) =>
    sendAnswer(
      reply,
      await join({...callOf(request), boothId: request.params.id}),
    ),
  );

  api.write(routes.cancelCard, (work, user, {params}) =>
    cancelCard(work, user.id, params.id),
  );

  api.read(routes.boothConsole, async (staff, {params}) => {
    await demandBooth(backend.db, staff.id, params.id);
    const [queue] = await loadQueues(
      selectQueues(backend.db).where('boothId', '=', params.id),
    );
    if (!queue) {
      throw missing();
    }
    return presentConsole(backend, queue);
  });

  api.write(
    routes.configureQueue,
    atConsole(
      (work, queue, {open = queue.queueOpen, lastNumber = queue.lastNumber}) =>
        saveQueue(
          work,
          Object.assign(queue, {queueOpen: open, lastNumber}),
          'soon',
        ),
    ),
  );
  api.write(
    routes.callNext,
    atConsole((work, queue, body) =>
      advance(work, queue, body.expectedNowServing),
    ),
  );
  api.write(
    routes.callNumber,
    atConsole((work, queue, body) =>
      advance(work, queue, body.expectedNowServing, body.number),
    ),
  );
  api.write(
    routes.skipNoShow,
    atConsole((work, queue, body) => skipNoShow(work, queue, body.number)),
  );
  api.write(
    routes.endQueue,
    atConsole((work, queue, body) => endQueue(work, queue, body.reason)),
  );
  api.write(
    routes.serveNumber,
    atConsole(async (work, queue, body, staff) => {
      const {code} = await serve(work, queue, body.number);
      await logScan(work, staff.id, code, {kind: 'queue', result: 'valid'});
    }),
  );
}
