import {z} from 'zod';
import {localTextSchema} from '../language';
import {doneSchema, idSchema, instantSchema, lineSchema} from './primitives';
import type {RouteTable} from './route';

export const CATEGORIES = [
  'important',
  'queue',
  'activity',
  'following',
  'news',
] as const;
const categorySchema = z.enum(CATEGORIES);
export type Category = z.infer<typeof categorySchema>;

export const prefsSchema = z.record(categorySchema, z.boolean());
export type NotificationPrefs = z.infer<typeof prefsSchema>;
export const prefsChangeSchema = z.partialRecord(categorySchema, z.boolean());

const announcementSchema = z.object({
  id: idSchema,
  category: categorySchema,
  title: localTextSchema,
  body: localTextSchema,
  createdAt: instantSchema,
});
export type Announcement = z.infer<typeof announcementSchema>;

export const notificationSchema = announcementSchema.extend({
  kind: z.enum(['near', 'called', 'queue_ended', 'outbid', 'announcement']),
  /** What a tap opens: the card, the lot, or the Circle of a Following item. */
  targetId: idSchema.nullable(),
  /** Kept in the inbox without an alert: Important, with its toggle off. */
  silent: z.boolean(),
  readAt: instantSchema.nullable(),
});
export type InboxItem = z.infer<typeof notificationSchema>;

export const INBOX_LIMIT = 200;

export const deviceSchema = z.object({
  pushHandle: lineSchema(256),
  platform: lineSchema(64),
});

export const notificationRoutes = {
  news: {
    method: 'GET',
    path: '/api/news',
    summary: 'The latest News and Important announcements',
    access: 'public',
    reply: z.array(announcementSchema),
  },
  inbox: {
    method: 'GET',
    path: '/api/me/notifications',
    summary: 'Your latest notifications, newest first',
    access: 'user',
    reply: z.array(notificationSchema),
  },
  markRead: {
    method: 'POST',
    path: '/api/me/notifications/read',
    summary: 'Mark notifications as read',
    access: 'user',
    body: z.object({ids: z.array(idSchema).min(1).max(INBOX_LIMIT)}),
    reply: doneSchema,
  },
  registerDevice: {
    method: 'PUT',
    path: '/api/me/device',
    summary: "Record this phone's push handle",
    access: 'user',
    body: deviceSchema,
    reply: doneSchema,
  },
} as const satisfies RouteTable;
