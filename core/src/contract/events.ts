import {z} from 'zod';
import {lotUpdateSchema} from './auction';
import {notificationSchema} from './notifications';
import {queueCardSchema, queueStateSchema} from './queue';

/** Socket.IO events that every connection hears. */
const publicEvents = {
  'queue:update': queueStateSchema,
  /** Several queues whose length or settings changed together: take each as a `queue:update`. */
  'queues:update': z.array(queueStateSchema),
  'lot:update': lotUpdateSchema,
  /** The organiser imported or announced something: refetch, with jitter. */
  'content:update': z.object({topic: z.enum(['event', 'news'])}),
};

/** Events for one user, heard by connections that sent `auth: {token}`. */
const privateEvents = {
  'card:update': queueCardSchema,
  'notification:new': notificationSchema,
  /** Something else of theirs changed: refetch it. */
  'me:update': z.object({topic: z.enum(['profile', 'tickets', 'rally'])}),
};

export const eventSchemas = {...publicEvents, ...privateEvents};

export type PublicEvent = keyof typeof publicEvents;
export type PrivateEvent = keyof typeof privateEvents;
export type EventName = PublicEvent | PrivateEvent;
export type EventPayload<Name extends EventName> = z.infer<
  (typeof eventSchemas)[Name]
>;
