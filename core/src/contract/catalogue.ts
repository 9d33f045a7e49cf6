import {z} from 'zod';
import {localTextSchema} from '../language';
import {doneSchema, idSchema, instantSchema} from './primitives';
import type {RouteTable} from './route';

/** In floor-image pixels, from the top left. */
const rectSchema = z.object({
  x: z.number(),
  y: z.number(),
  w: z.number(),
  h: z.number(),
});
export type Rect = z.infer<typeof rectSchema>;

const eventDaySchema = z.object({
  date: z.iso.date(),
  opensAt: instantSchema,
  closesAt: instantSchema,
});

const hallSchema = z.object({
  code: z.string(),
  name: localTextSchema,
  /** Like every media address: a path on the server, named after its content. */
  imageUrl: z.string(),
  width: z.number(),
  height: z.number(),
  metresPerPixel: z.number(),
});
export type Hall = z.infer<typeof hallSchema>;

const boothSchema = rectSchema.extend({
  id: idSchema,
  code: z.string(),
  hall: z.string(),
  queueEnabled: z.boolean(),
});
export type Booth = z.infer<typeof boothSchema>;

export const PLACE_KINDS = [
  'entrance',
  'exit',
  'toilet',
  'desk',
  'first-aid',
  'food',
  'stage',
  'blocked',
] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

const placeSchema = rectSchema.extend({
  id: idSchema,
  hall: z.string(),
  kind: z.enum(PLACE_KINDS),
  name: localTextSchema,
  /** For a door: the code of the hall behind it. */
  leadsTo: z.string().nullable(),
});
export type Place = z.infer<typeof placeSchema>;

const circleSchema = z.object({
  id: idSchema,
  name: z.string(),
  names: localTextSchema.optional(),
  reading: z.string().nullable(),
  description: localTextSchema,
  bannerUrl: z.string().nullable(),
  thumbnailUrl: z.string().nullable(),
  tags: z.array(z.string()),
  socialLinks: z.array(z.string()),
  boothIds: z.array(idSchema),
});
export type Circle = z.infer<typeof circleSchema>;

export const catalogueSchema = z.object({
  /** A digest of the content. In quotes, it is the reply's ETag. */
  version: z.string(),
  eventName: localTextSchema,
  days: z.array(eventDaySchema),
  halls: z.array(hallSchema),
  booths: z.array(boothSchema),
  places: z.array(placeSchema),
  circles: z.array(circleSchema),
});
export type Catalogue = z.infer<typeof catalogueSchema>;

export const catalogueRoutes = {
  health: {
    method: 'GET',
    path: '/api/health',
    summary: 'Whether the server can reach its database',
    access: 'public',
    reply: doneSchema,
  },
  catalogue: {
    method: 'GET',
    path: '/api/catalogue',
    summary: 'The event, its floors and its Circles; 304 when unchanged',
    access: 'public',
    reply: catalogueSchema,
  },
} as const satisfies RouteTable;
