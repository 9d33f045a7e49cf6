import {deepStrictEqual} from 'node:assert';
import {eventSchemas, refusalSchema, routes} from '@companion/core';
import {mapValues, maxBy} from 'lodash-es';
import {io} from 'socket.io-client';

/**
 * Calls the API over HTTP, with a method for each route in the contract:
 * `client.joinQueue({id, body, key})` gives the reply, or `{status, reason, params}`.
 */
export function createClient(url, token) {
  const call =
    route =>
    async ({id, body, key} = {}) => {
      const response = await fetch(url + route.path.replace(':id', id), {
        method: route.method,
        headers: {
          ...(token && {authorization: `Bearer ${token}`}),
          ...(body !== undefined && {'content-type': 'application/json'}),
          ...(key && {'idempotency-key': key}),
        },
        body: JSON.stringify(body),
      });
      const json = await response.json();
      // Parsing drops what the contract does not name, so a leaked field fails here.
      deepStrictEqual(
        json,
        (response.ok ? route.reply : refusalSchema).parse(json),
      );
      return response.ok ? json : {status: response.status, ...json};
    };

  /** Connects a socket. `heard(name)` lists that event's payloads so far. */
  async function listen() {
    const socket = io(url, {
      auth: {token},
      transports: ['websocket'],
      forceNew: true,
      reconnection: false,
    });
    const events = [];
    socket.onAny((name, payload) =>
      events.push({name, payload: eventSchemas[name].parse(payload)}),
    );
    await new Promise((resolve, reject) =>
      socket.on('connect', resolve).on('connect_error', reject),
    );
    const heard = name =>
      events.filter(event => event.name === name).map(event => event.payload);
    /** The newest state heard of a booth's queue. */
    const queue = boothId =>
      maxBy(
        [...heard('queue:update'), ...heard('queues:update').flat()].filter(
          state => state.boothId === boothId,
        ),
        'version',
      );
    return {socket, events, heard, queue};
  }

  return {...mapValues(routes, call), listen, token};
}
