import {routes} from '@companion/core';
import {api, fromRoute} from '../../store/api';

export const notificationsApi = api.injectEndpoints({
  endpoints: build => ({
    news: build.query(fromRoute(routes.news)),
    inbox: build.query(fromRoute(routes.inbox)),
    markRead: build.mutation(fromRoute(routes.markRead)),
    registerDevice: build.mutation(fromRoute(routes.registerDevice)),
  }),
});

export const {useMarkReadMutation} = notificationsApi;
