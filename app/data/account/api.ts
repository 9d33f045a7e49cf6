import {routes} from '@companion/core';
import {api, fromRoute} from '../../store/api';

export const accountApi = api.injectEndpoints({
  endpoints: build => ({
    me: build.query(fromRoute(routes.me)),
    signIn: build.mutation(fromRoute(routes.signIn)),
    updateMe: build.mutation(fromRoute(routes.updateMe)),
  }),
});

export const {useUpdateMeMutation} = accountApi;
