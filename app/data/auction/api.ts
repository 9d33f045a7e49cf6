import {routes} from '@companion/core';
import {api, fromRoute} from '../../store/api';

export const auctionApi = api.injectEndpoints({
  endpoints: build => ({
    lots: build.query({...fromRoute(routes.lots), providesTags: ['Lots']}),
    lot: build.query({...fromRoute(routes.lot), providesTags: ['Lots']}),
    placeBid: build.mutation({
      ...fromRoute(routes.placeBid),
      // A refusal shows that the phone is behind, and a bid with no answer may have counted.
      invalidatesTags: (_lot, error) => (error ? ['Lots'] : []),
    }),
  }),
});

export const {useLotsQuery, useLotQuery, usePlaceBidMutation} = auctionApi;
