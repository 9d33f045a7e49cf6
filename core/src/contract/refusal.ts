import {z} from 'zod';

/** Every reason that the server gives, with its HTTP status. */
export const REASON_STATUS = {
  bad_request: 400,
  /** The token is missing, expired or not ours: refresh it. */
  unauthenticated: 401,
  /** The token is good but has no user: sign in again. */
  no_account: 401,
  forbidden: 403,
  age_not_confirmed: 403,
  not_found: 404,
  too_large: 413,
  idempotency_key_reused: 422,
  rate_limited: 429,
  /** params: `cardId` */
  already_in_queue: 409,
  /** params: `max` */
  too_many_cards: 409,
  queue_closed: 409,
  queue_full: 409,
  /** params: `nowServing` */
  queue_moved: 409,
  queue_empty: 409,
  cannot_cancel: 409,
  /** params: `number` */
  card_not_called: 409,
  invalid_checkpoint: 422,
  already_collected: 409,
  /** params: `required` */
  prize_locked: 409,
  already_claimed: 409,
  out_of_stock: 409,
  lot_not_live: 409,
  /** params: `minimum` */
  bid_too_low: 409,
  server_error: 500,
  /** The database or the account service is away: retry. */
  unavailable: 503,
} as const;

export type Reason = keyof typeof REASON_STATUS;

export const refusalSchema = z.object({
  reason: z.enum(Object.keys(REASON_STATUS) as Reason[]),
  params: z.record(z.string(), z.union([z.string(), z.number()])),
});
export type RefusalBody = z.infer<typeof refusalSchema>;

/** Thrown by a rule that says no. */
export class Refusal extends Error {
  readonly body: RefusalBody;

  constructor(
    reason: Reason,
    params: RefusalBody['params'] = {},
    options?: ErrorOptions,
  ) {
    super(reason, options);
    this.body = {reason, params};
  }
}
