import type {QueueState} from '@companion/core';
import type {Server} from 'socket.io';
import type {Message, Move} from './outbox';
import {createPacer} from './pacer';

/** Sends messages to this process's phones. The people concerned hear before the crowd. */
export function createDelivery(io: Server) {
  const sendMove = createPacer<Move & {version: number}>({
    restRatio: 1,
    gatherMs: 0,
    atOnce: 1,
    broadcast: moves =>
      moves.forEach(({event, payload}) => io.local.emit(event, payload)),
  });
  const sendSoon = createPacer<QueueState>({
    restRatio: 9,
    gatherMs: 100,
    atOnce: 100,
    broadcast: queues =>
      queues.length === 1
        ? io.local.emit('queue:update', queues[0])
        : io.local.emit('queues:update', queues),
  });

  function send(message: Message) {
    switch (message.to) {
      case 'user':
        // Socket.IO would encode the event even for an empty room.
        if (io.sockets.adapter.rooms.has(message.userId)) {
          io.local.to(message.userId).emit(message.event, message.payload);
        }
        return;
      case 'everyone':
        return message.event === 'content:update'
          ? void io.local.emit(message.event, message.payload)
          : sendMove(subjectOf(message), {
              ...message,
              version: message.payload.version,
            });
      case 'everyone-soon':
        return sendSoon(message.queue.boothId, message.queue);
      case 'disconnect':
        return io.local.in(message.userId).disconnectSockets(true);
    }
  }

  return (messages: Message[]) => messages.forEach(send);
}

const subjectOf = (move: Move) =>
  move.event === 'queue:update' ? move.payload.boothId : move.payload.lotId;
