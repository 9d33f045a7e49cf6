import {routes} from '@companion/core';
import {api, fromRoute} from '../../store/api';

export const accountApi = api.injectEndpoints({
  endpoints: build => ({
    me: build.query(fromRoute(routes.me)),
    signIn: build.mutation(fromRoute(routes.signIn)),
    updateMe: build.mutation(fromRoute(routes.updateMe)),
    deleteMe: build.mutation(fromRoute(routes.deleteMe)),
    // As a mutation, so that the reply is not cached.
    exportMe: build.mutation(fromRoute(routes.exportMe)),
  }),
});

export const {useUpdateMeMutation, useDeleteMeMutation} = accountApi;
