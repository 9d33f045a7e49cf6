import {routes} from '@companion/core';
import {api, fromRoute} from '../../store/api';

export const rallyApi = api.injectEndpoints({
  endpoints: build => ({
    rally: build.query({...fromRoute(routes.rally), providesTags: ['Rally']}),
    myRally: build.query({
      ...fromRoute(routes.myRally),
      providesTags: ['Rally'],
    }),
    collectStamp: build.mutation({
      ...fromRoute(routes.collectStamp),
      invalidatesTags: ['Rally'],
    }),
    claimPrize: build.mutation({
      ...fromRoute(routes.claimPrize),
      invalidatesTags: ['Rally'],
    }),
  }),
});

export const {
  useRallyQuery,
  useMyRallyQuery,
  useCollectStampMutation,
  useClaimPrizeMutation,
} = rallyApi;
