import {isRejectedWithValue} from '@reduxjs/toolkit';
import {heard} from '../../store/actions';
import {api} from '../../store/api';
import {toFailure} from '../../store/failure';
import {listen} from '../../store/listeners';
import {reloadTopic} from '../connection/catchUp';
import {selectConsole, selectIsBehind} from './slice';

/** The broadcast of a console's own action may just beat the reply, which makes a fetch needless. */
const OWN_REPLY_MS = 100;

listen({
  actionCreator: heard['queue:update'],
  async effect(
    {payload: queue},
    {dispatch, getState, getOriginalState, delay},
  ) {
    const id = queue.boothId;
    const shown = selectConsole(getOriginalState(), id);
    // A join is told in full by its broadcast.
    if (
      !shown ||
      (queue.lastIssued > shown.lastIssued &&
        queue.nowServing === shown.nowServing)
    ) {
      return;
    }
    await delay(OWN_REPLY_MS);
    if (selectIsBehind(getState(), id)) {
      dispatch(api.util.invalidateTags([{type: 'Console', id}]));
    }
  },
});

// A refusal may be the first news that a grant was withdrawn.
listen({
  predicate: action =>
    isRejectedWithValue(action) &&
    toFailure(action.payload).reason === 'forbidden',
  async effect(_action, {dispatch}) {
    await dispatch(reloadTopic('profile')).catch(() => {});
  },
});
