import type {
  EventPayload,
  PrivateEvent,
  PublicEvent,
  QueueState,
} from '@companion/core';

export type Message =
  | {to: 'user'; userId: string; event: PrivateEvent; payload: unknown}
  | {to: 'everyone'; event: PublicEvent; payload: unknown}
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

  toEveryone<Name extends PublicEvent>(
    event: Name,
    payload: EventPayload<Name>,
  ) {
    this.messages.push({to: 'everyone', event, payload});
  }

  /** For a change that moves nobody's turn closer: only the queue's latest state is sent. */
  toEveryoneSoon(queue: QueueState) {
    this.messages.push({to: 'everyone-soon', queue});
  }

  disconnect(userId: string) {
    this.messages.push({to: 'disconnect', userId});
  }
}
