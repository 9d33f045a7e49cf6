import {REASON_STATUS, type Reason, type RefusalBody} from '@companion/core';

/** Why a call gave no result: the server's refusal, or no verdict at all. */
export interface Failure {
  reason: Reason | 'offline' | 'timeout';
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
  reason === 'offline' || reason === 'timeout' || REASON_STATUS[reason] >= 429;
