import {routes} from '@companion/core';
import {api, fromRoute} from '../../store/api';

export const favouritesApi = api.injectEndpoints({
  endpoints: build => ({
    favourites: build.query(fromRoute(routes.favourites)),
    setFavourite: build.mutation<
      unknown,
      {id: string; on: boolean; key: string}
    >({
      query: ({on, ...call}) => ({
        ...call,
        route: on ? routes.addFavourite : routes.removeFavourite,
      }),
    }),
  }),
});
