import {z} from 'zod';
import {localTextSchema} from '../language';
import {
  countSchema,
  idParams,
  idSchema,
  instantSchema,
  moneySchema,
  versionSchema,
} from './primitives';
import type {RouteTable} from './route';

const artworkSchema = z.object({
  id: idSchema,
  circleId: idSchema,
  title: localTextSchema,
  medium: z.string(),
  imageUrl: z.string(),
  thumbnailUrl: z.string(),
  width: z.number(),
  height: z.number(),
});
export type Artwork = z.infer<typeof artworkSchema>;

const lotSchema = z.object({
  id: idSchema,
  artworkId: idSchema,
  startPrice: moneySchema,
  increment: moneySchema,
  currentBid: moneySchema.nullable(),
  leaderUserId: idSchema.nullable(),
  startsAt: instantSchema,
  endsAt: instantSchema,
  status: z.enum(['scheduled', 'live', 'closed']),
  version: versionSchema,
});
export type AuctionLot = z.infer<typeof lotSchema>;

const bidSchema = z.object({
  id: idSchema,
  /** The bidder's number within this lot. */
  alias: countSchema,
  amount: moneySchema,
  createdAt: instantSchema,
});
export type Bid = z.infer<typeof bidSchema>;

const lotDetailSchema = lotSchema.extend({bids: z.array(bidSchema)});
export type LotDetail = z.infer<typeof lotDetailSchema>;

export const lotUpdateSchema = lotSchema
  .pick({
    currentBid: true,
    leaderUserId: true,
    endsAt: true,
    status: true,
    version: true,
  })
  .extend({lotId: idSchema, bid: bidSchema.optional()});
export type LotUpdate = z.infer<typeof lotUpdateSchema>;

export const auctionRoutes = {
  artworks: {
    method: 'GET',
    path: '/api/artworks',
    summary: 'The gallery',
    access: 'public',
    reply: z.array(artworkSchema),
  },
  lots: {
    method: 'GET',
    path: '/api/lots',
    summary: 'Every auction lot',
    access: 'public',
    reply: z.array(lotSchema),
  },
  lot: {
    method: 'GET',
    path: '/api/lots/:id',
    summary: 'A lot with its bids, newest first',
    access: 'public',
    params: idParams,
    reply: lotDetailSchema,
  },
  placeBid: {
    method: 'POST',
    path: '/api/lots/:id/bids',
    summary: 'Bid on a live lot',
    access: 'user',
    params: idParams,
    body: z.object({amount: moneySchema}),
    reply: lotDetailSchema,
  },
} as const satisfies RouteTable;
