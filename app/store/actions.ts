import {eventSchemas, type EventName, type EventPayload} from '@companion/core';
import {createAction} from '@reduxjs/toolkit';
import mapValues from 'lodash/mapValues';

/** Wipes everything personal. `expired` is for a session that ended without the user asking. */
export const signedOut = createAction<{expired: boolean}>('signedOut');

/** A call found that the provider has ended the session, or that the server has no such account. */
export const sessionRefused = createAction<{noAccount: boolean}>(
  'sessionRefused',
);

/** A reply showed that the server's clock is ahead of the phone's by between these two figures. */
export const clockCompared = createAction<{atLeast: number; atMost: number}>(
  'clockCompared',
);

const eventAction = <Name extends EventName>(name: Name) =>
  createAction(`socket/${name}`, (payload: EventPayload<Name>) => ({
    payload,
    meta: {baseQueryMeta: {heardAt: Date.now()}},
  }));

/** An action for each socket event, timed as a reply is, for the domains to answer. */
export const heard = mapValues(eventSchemas, (_schema, name) =>
  eventAction(name as EventName),
) as {
  [Name in EventName]: ReturnType<typeof eventAction<Name>>;
};
