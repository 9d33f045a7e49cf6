import {routes, type Catalogue} from '@companion/core';
import {api} from '../../store/api';

export const catalogueApi = api.injectEndpoints({
  endpoints: build => ({
    /** Given the version that the phone holds. Null if that is current. */
    catalogue: build.query<Catalogue | null, string | undefined>({
      query: unlessVersion => ({route: routes.catalogue, unlessVersion}),
      serializeQueryArgs: ({endpointName}) => endpointName,
      // Frozen at the top, its thousands of rows are not walked again.
      transformResponse: (reply: Catalogue | null) => Object.freeze(reply),
      structuralSharing: false,
    }),
  }),
});
