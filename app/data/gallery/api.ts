import {routes} from '@companion/core';
import {api, fromRoute} from '../../store/api';

const galleryApi = api.injectEndpoints({
  endpoints: build => ({
    artworks: build.query({
      ...fromRoute(routes.artworks),
      providesTags: ['Gallery'],
    }),
  }),
});

/** Only an import changes the gallery, and a catch-up follows each, so opening a screen fetches nothing anew. */
export const useArtworks = () =>
  galleryApi.useArtworksQuery(undefined, {refetchOnMountOrArgChange: false});
