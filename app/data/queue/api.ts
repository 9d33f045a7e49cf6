import {routes} from '@companion/core';
import {api, fromRoute} from '../../store/api';

export const queueApi = api.injectEndpoints({
  endpoints: build => ({
    queues: build.query(fromRoute(routes.queues)),
    myCards: build.query(fromRoute(routes.myCards)),
    joinQueue: build.mutation(fromRoute(routes.joinQueue)),
    cancelCard: build.mutation(fromRoute(routes.cancelCard)),
  }),
});

export const {useJoinQueueMutation, useCancelCardMutation} = queueApi;
