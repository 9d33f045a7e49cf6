import {z} from 'zod';
import {localTextSchema} from '../language';
import {countSchema, idSchema, instantSchema, lineSchema} from './primitives';
import type {RouteTable} from './route';

export const ticketSchema = z.object({
  id: idSchema,
  code: z.string(),
  type: z.string(),
  status: z.enum(['valid', 'used', 'void']),
  usedAt: instantSchema.nullable(),
});
export type Ticket = z.infer<typeof ticketSchema>;

export const scannedCodeSchema = lineSchema(512);

const scanOutcomeSchema = z.object({
  result: z.enum(['valid', 'already_used', 'wrong_booth', 'invalid']),
  kind: z.enum(['ticket', 'queue', 'prize']).optional(),
  /** Why the code is invalid. */
  reason: z
    .enum(['unknown', 'void', 'early', 'cancelled', 'noshow'])
    .optional(),
  usedAt: instantSchema.optional(),
  /** Of a ticket. */
  ticketType: z.string().optional(),
  /** Of a queue card. */
  boothId: idSchema.optional(),
  number: countSchema.optional(),
  /** Of a prize claim. */
  prizeName: localTextSchema.optional(),
});
export type ScanOutcome = z.infer<typeof scanOutcomeSchema>;

export const scanRoutes = {
  myTickets: {
    method: 'GET',
    path: '/api/me/tickets',
    summary: 'Your entry tickets',
    access: 'user',
    reply: z.array(ticketSchema),
  },
  scan: {
    method: 'POST',
    path: '/api/scans',
    summary: 'Check and use a ticket, queue card or prize claim',
    access: 'staff',
    body: z.object({code: scannedCodeSchema, boothId: idSchema.nullish()}),
    reply: scanOutcomeSchema,
  },
} as const satisfies RouteTable;
