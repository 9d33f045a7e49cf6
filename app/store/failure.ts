import {REASON_STATUS, type Reason, type RefusalBody} from '@companion/core';

export const FIRST_RETRYABLE_STATUS = 429;

/** Why a call gave no result: the server's refusal, or no verdict at all. */
export interface Failure {
  /** `refused` stands for a reason that is newer than this app. */
  reason: Reason | 'refused' | 'offline' | 'timeout';
  params: RefusalBody['params'];
}

export const failure = (reason: Failure['reason']): Failure => ({
  reason,
  params: {},
});

export const toFailure = (error: unknown): Failure =>
  typeof error === 'object' && error !== null && 'params' in error
    ? (error as Failure)
    : failure('server_error');

/** The same call may yet succeed. */
export const isRetryable = ({reason}: Failure): boolean =>
  reason === 'offline' ||
  reason === 'timeout' ||
  (reason !== 'refused' && REASON_STATUS[reason] >= FIRST_RETRYABLE_STATUS);
