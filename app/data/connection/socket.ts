import {eventSchemas, type EventName} from '@companion/core';
import {io, type Socket} from 'socket.io-client';
import {settings} from '../../src/device/settings';
import type {AppDispatch} from '../../store';
import {heard} from '../../store/actions';
import {readKnown} from '../../store/readKnown';
import {accessToken} from '../../store/tokens';

/** A socket whose events become actions. It carries the private channel too when `signedIn`. */
export function openSocket(dispatch: AppDispatch, signedIn: boolean): Socket {
  const socket: Socket = io(settings.apiUrl, {
    forceNew: true,
    // Some venue networks let only plain HTTP through.
    transports: ['websocket', 'polling'],
    tryAllTransports: true,
    reconnectionDelayMax: 15_000,
    async auth(send) {
      const {engine} = socket.io;
      const token = signedIn
        ? await accessToken().catch(() => null)
        : undefined;
      // During a slow refresh, a newer connection may have taken over.
      if (engine !== socket.io.engine) {
        return;
      }
      if (token === null) {
        // Going on as a visitor would look live, and miss the user's own call.
        socket.disconnect();
      } else {
        send({token});
      }
    },
  });

  for (const name of Object.keys(eventSchemas) as EventName[]) {
    socket.on(name, (payload: unknown) => {
      const event = readKnown(eventSchemas[name], payload);
      if (event) {
        dispatch(heard[name](event as never));
      }
    });
  }
  return socket;
}
