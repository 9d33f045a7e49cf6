import {z} from 'zod';
import {
  countSchema,
  idParams,
  idSchema,
  instantSchema,
  versionSchema,
} from './primitives';
import type {RouteTable} from './route';

export const queueStateSchema = z.object({
  boothId: idSchema,
  queueOpen: z.boolean(),
  nowServing: countSchema,
  lastIssued: countSchema,
  /** Set by staff with limited stock: no number is issued past it. */
  lastNumber: countSchema.nullable(),
  /** Cancelled numbers above `nowServing`, rising. With them a phone works out its own place. */
  gaps: z.array(countSchema),
  avgServiceMin: z.number(),
  version: versionSchema,
});
export type QueueState = z.infer<typeof queueStateSchema>;

const cardStatusSchema = z.enum([
  'waiting',
  'near',
  'called',
  'served',
  'cancelled',
  'noshow',
]);
export type CardStatus = z.infer<typeof cardStatusSchema>;

const endReasonSchema = z.enum(['sold_out', 'day_ended']);
export type EndReason = z.infer<typeof endReasonSchema>;

export const queueCardSchema = z.object({
  id: idSchema,
  userId: idSchema,
  boothId: idSchema,
  number: countSchema,
  code: z.string(),
  status: cardStatusSchema,
  createdAt: instantSchema,
  calledAt: instantSchema.nullable(),
  /** Why a cancelled card's queue ended; null when its holder cancelled. */
  endReason: endReasonSchema.nullable(),
  version: versionSchema,
  peopleAhead: countSchema,
  /** The booth's queue when this copy was made. */
  queue: queueStateSchema,
});
export type QueueCard = z.infer<typeof queueCardSchema>;

const consoleCardSchema = queueCardSchema.pick({
  number: true,
  status: true,
  calledAt: true,
});
export type ConsoleCard = z.infer<typeof consoleCardSchema>;

/** Who is coming follows from the queue's own figures: see `comingNumbers`. */
const boothConsoleSchema = queueStateSchema.extend({
  called: z.array(consoleCardSchema),
  /** The latest no-shows, who can still be served by number. */
  noShows: z.array(consoleCardSchema),
  servedCount: countSchema,
});
export type BoothConsole = z.infer<typeof boothConsoleSchema>;

const shownNumber = z.object({expectedNowServing: countSchema});
const namedCard = z.object({number: countSchema});
const consoleRoute = {
  access: 'staff',
  params: idParams,
  reply: boothConsoleSchema,
} as const;

export const queueRoutes = {
  queues: {
    method: 'GET',
    path: '/api/queues',
    summary: 'The state of every queue',
    access: 'public',
    reply: z.array(queueStateSchema),
  },
  myCards: {
    method: 'GET',
    path: '/api/me/queue-cards',
    summary: 'Your queue cards, newest first',
    access: 'user',
    reply: z.array(queueCardSchema),
  },
  joinQueue: {
    method: 'POST',
    path: '/api/booths/:id/queue-cards',
    summary: 'Take the next number',
    access: 'user',
    params: idParams,
    reply: queueCardSchema,
  },
  cancelCard: {
    method: 'POST',
    path: '/api/queue-cards/:id/cancel',
    summary: 'Give up a waiting or near card',
    access: 'user',
    params: idParams,
    reply: queueCardSchema,
  },
  boothConsole: {
    ...consoleRoute,
    method: 'GET',
    path: '/api/booths/:id/queue',
    summary: 'The queue as its staff see it',
  },
  configureQueue: {
    ...consoleRoute,
    method: 'PUT',
    path: '/api/booths/:id/queue',
    summary: 'Open or close the queue, or set its last number',
    body: z
      .object({open: z.boolean(), lastNumber: countSchema.nullable()})
      .partial()
      .refine(body => Object.keys(body).length > 0, 'Give open or lastNumber'),
  },
  callNext: {
    ...consoleRoute,
    method: 'POST',
    path: '/api/booths/:id/queue/next',
    summary: 'Move on by exactly one number',
    body: shownNumber,
  },
  callNumber: {
    ...consoleRoute,
    method: 'POST',
    path: '/api/booths/:id/queue/call',
    summary: 'Move past cancelled numbers to the next active card',
    body: shownNumber.extend(namedCard.shape),
  },
  skipNoShow: {
    ...consoleRoute,
    method: 'POST',
    path: '/api/booths/:id/queue/skip',
    summary: 'Mark a called card as a no-show',
    body: namedCard,
  },
  serveNumber: {
    ...consoleRoute,
    method: 'POST',
    path: '/api/booths/:id/queue/serve',
    summary: 'Serve a called or no-show card without scanning it',
    body: namedCard,
  },
  endQueue: {
    ...consoleRoute,
    method: 'POST',
    path: '/api/booths/:id/queue/end',
    summary: 'Close the queue and cancel everyone still waiting',
    body: z.object({reason: endReasonSchema}),
  },
} as const satisfies RouteTable;
