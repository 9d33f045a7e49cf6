import {Refusal} from '@companion/core';

/** For `executeTakeFirstOrThrow`, where the caller named a row that is not there. */
export const missing = () => new Refusal('not_found');
