import {z} from 'zod';
import {localTextSchema} from '../language';
import {countSchema, idParams, idSchema, instantSchema} from './primitives';
import type {RouteTable} from './route';
import {scannedCodeSchema} from './scans';

const checkpointSchema = z.object({
  id: idSchema,
  name: localTextSchema,
  hall: z.string(),
});
export type Checkpoint = z.infer<typeof checkpointSchema>;

const prizeSchema = z.object({
  id: idSchema,
  name: localTextSchema,
  requiredCount: countSchema,
  stock: countSchema,
});
export type Prize = z.infer<typeof prizeSchema>;

const stampSchema = z.object({
  checkpointId: idSchema,
  scannedAt: instantSchema,
});
export type RallyStamp = z.infer<typeof stampSchema>;

const claimSchema = z.object({
  id: idSchema,
  prizeId: idSchema,
  code: z.string(),
  status: z.enum(['issued', 'redeemed']),
});
export type PrizeClaim = z.infer<typeof claimSchema>;

export const rallyProgressSchema = z.object({
  stamps: z.array(stampSchema),
  claims: z.array(claimSchema),
});

export const rallyRoutes = {
  rally: {
    method: 'GET',
    path: '/api/rally',
    summary: 'Checkpoints and prize tiers',
    access: 'public',
    reply: z.object({
      checkpoints: z.array(checkpointSchema),
      prizes: z.array(prizeSchema),
    }),
  },
  myRally: {
    method: 'GET',
    path: '/api/me/rally',
    summary: 'Your stamps and prize claims',
    access: 'user',
    reply: rallyProgressSchema,
  },
  collectStamp: {
    method: 'POST',
    path: '/api/rally/stamps',
    summary: "Collect a checkpoint by its QR's text",
    access: 'user',
    body: z.object({code: scannedCodeSchema}),
    reply: stampSchema,
  },
  claimPrize: {
    method: 'POST',
    path: '/api/prizes/:id/claims',
    summary: 'Claim an unlocked prize',
    access: 'user',
    params: idParams,
    reply: claimSchema,
  },
} as const satisfies RouteTable;
