import {z} from 'zod';
import {localeSchema} from '../language';
import {prefsChangeSchema, prefsSchema} from './notifications';
import {
  countSchema,
  doneSchema,
  idParams,
  idSchema,
  instantSchema,
} from './primitives';
import type {RouteTable} from './route';

/** Raise this whenever the privacy notice changes in substance. */
export const NOTICE_VERSION = 1;

export const userSchema = z.object({
  id: idSchema,
  subject: z.string(),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  role: z.enum(['attendee', 'staff']),
  boothIds: z.array(idSchema),
  canScanGate: z.boolean(),
  canScanPrizes: z.boolean(),
  locale: localeSchema,
  birthConfirmed: z.boolean(),
  analyticsConsent: z.boolean(),
  noticeVersion: countSchema,
  consentedAt: instantSchema,
  notificationPrefs: prefsSchema,
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

const dataExportSchema = z.object({
  exportedAt: instantSchema,
  /** Every stored row about the person, by table. */
  tables: z.record(z.string(), z.array(z.record(z.string(), z.unknown()))),
});
export type DataExport = z.infer<typeof dataExportSchema>;

const favouriteRoute = {
  path: '/api/me/favourites/:id',
  access: 'user',
  params: idParams,
  reply: doneSchema,
} as const;

export const accountRoutes = {
  signIn: {
    method: 'POST',
    path: '/api/me',
    summary: 'After an interactive sign-in: the user, created if new',
    access: 'user',
    body: userSchema
      .pick({
        locale: true,
        birthConfirmed: true,
        analyticsConsent: true,
        noticeVersion: true,
      })
      .partial({noticeVersion: true}),
    reply: userSchema,
  },
  me: {
    method: 'GET',
    path: '/api/me',
    summary: 'Your profile and grants',
    access: 'user',
    reply: userSchema,
  },
  updateMe: {
    method: 'PATCH',
    path: '/api/me',
    summary: 'Change your language, consent or notification toggles',
    access: 'user',
    body: userSchema
      .pick({locale: true, analyticsConsent: true})
      .extend({notificationPrefs: prefsChangeSchema})
      .partial(),
    reply: userSchema,
  },
  deleteMe: {
    method: 'DELETE',
    path: '/api/me',
    summary: 'Erase your account at once',
    access: 'user',
    reply: doneSchema,
  },
  exportMe: {
    method: 'GET',
    path: '/api/me/export',
    summary: 'Everything stored about you',
    access: 'user',
    reply: dataExportSchema,
  },
  favourites: {
    method: 'GET',
    path: '/api/me/favourites',
    summary: 'The ids of your favourite Circles',
    access: 'user',
    reply: z.array(idSchema),
  },
  addFavourite: {
    ...favouriteRoute,
    method: 'PUT',
    summary: 'Favourite a Circle',
  },
  removeFavourite: {
    ...favouriteRoute,
    method: 'DELETE',
    summary: 'Remove a favourite',
  },
} as const satisfies RouteTable;
