import {countBy, times} from 'lodash-es';

export const atOnce = (count, act) => Promise.all(times(count, act));

/** How many replies were `ok`, and how many gave each reason. */
export const tally = replies => countBy(replies, reply => reply.reason ?? 'ok');
