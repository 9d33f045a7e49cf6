import type {InboxItem} from '@companion/core';
import once from 'lodash/once';
import {randomId} from './phone';
import {storage} from './storage';
import type {PushService} from './types';

const HANDLE_KEY = 'push-handle';

const handlers = new Set<(message: InboxItem) => void>();

/** Push without a vendor: the app itself emits what its private channel brings, and test messages. */
export const localPush: PushService & {emit(message: InboxItem): void} = {
  register: once(async () => {
    const handle = (await storage.getItem(HANDLE_KEY)) ?? `local:${randomId()}`;
    await storage.setItem(HANDLE_KEY, handle);
    return handle;
  }),

  onMessage(handler) {
    handlers.add(handler);
    return () => {
      handlers.delete(handler);
    };
  },

  emit: message => handlers.forEach(handler => handler(message)),
};

export const push: PushService = localPush;
