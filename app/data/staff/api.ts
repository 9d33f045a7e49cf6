import {routes} from '@companion/core';
import {api, fromRoute} from '../../store/api';

export const staffApi = api.injectEndpoints({
  endpoints: build => ({
    boothConsole: build.query({
      ...fromRoute(routes.boothConsole),
      providesTags: (_reply, _error, {id}) => [{type: 'Console', id}],
    }),
    configureQueue: build.mutation(fromRoute(routes.configureQueue)),
    callNext: build.mutation(fromRoute(routes.callNext)),
    callNumber: build.mutation(fromRoute(routes.callNumber)),
    skipNoShow: build.mutation(fromRoute(routes.skipNoShow)),
    serveNumber: build.mutation(fromRoute(routes.serveNumber)),
    endQueue: build.mutation(fromRoute(routes.endQueue)),
    scan: build.mutation(fromRoute(routes.scan)),
  }),
});

export const {
  useBoothConsoleQuery,
  useConfigureQueueMutation,
  useCallNextMutation,
  useCallNumberMutation,
  useSkipNoShowMutation,
  useServeNumberMutation,
  useEndQueueMutation,
  useScanMutation,
} = staffApi;
