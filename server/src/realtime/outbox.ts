import type {
  EventPayload,
  PrivateEvent,
  PublicEvent,
  QueueState,
} from '@companion/core';

type Public<Name extends PublicEvent> = {
  to: 'everyone';
  event: Name;
  payload: EventPayload<Name>;
};

/** A change that the crowd is waiting to hear of. */
export type Move = Public<'queue:update'> | Public<'lot:update'>;
type Broadcast = Move | Public<'content:update'>;

export type Message =
  | {to: 'user'; userId: string; event: PrivateEvent; payload: unknown}
  | Broadcast
  | {to: 'everyone-soon'; queue: QueueState}
  | {to: 'disconnect'; userId: string};

export class Outbox {
  readonly messages: Message[] = [];

  toUser<Name extends PrivateEvent>(
    userId: string,
    event: Name,
    payload: EventPayload<Name>,
  ) {
    this.messages.push({to: 'user', userId, event, payload});
  }

  toEveryone<Name extends Broadcast['event']>(
    event: Name,
    payload: EventPayload<Name>,
  ) {
    this.messages.push({to: 'everyone', event, payload} as Broadcast);
  }

  /** For a change that moves nobody's turn closer: only the queue's latest state is sent. */
  toEveryoneSoon(queue: QueueState) {
    this.messages.push({to: 'everyone-soon', queue});
  }

  disconnect(userId: string) {
    this.messages.push({to: 'disconnect', userId});
  }
}
