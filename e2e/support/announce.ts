import {transact} from '../../server/src/db/transact';
import {announce as publish} from '../../server/src/notifications/announcements';

/** What the organiser's `announce` command does. */
export const announce = (show, draft) =>
  transact(show.server.backend, work => publish(work, {body: {}, ...draft}));
