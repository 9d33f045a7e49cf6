import {routes} from '@companion/core';
import {api, fromRoute} from '../../store/api';

export const ticketsApi = api.injectEndpoints({
  endpoints: build => ({myTickets: build.query(fromRoute(routes.myTickets))}),
});
