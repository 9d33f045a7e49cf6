import type {QueueState} from '@companion/core';
import {isAnyOf, isRejectedWithValue} from '@reduxjs/toolkit';
import {heard} from '../../store/actions';
import {api} from '../../store/api';
import {toFailure} from '../../store/failure';
import {listen} from '../../store/listeners';
import {selectUser} from '../account/slice';
import {reloadTopic} from '../connection/catchUp';
import {selectConsole, selectIsBehind} from './slice';

/** The broadcast of a console's own action may just beat the reply, which makes a fetch needless. */
const OWN_REPLY_MS = 100;

/** Anything but a join, which its broadcast tells in full, may have changed the called cards. */
const needsFetch = (before?: QueueState, after?: QueueState) =>
  before &&
  after &&
  after.version > before.version &&
  (after.lastIssued === before.lastIssued ||
    after.nowServing !== before.nowServing);

listen({
  matcher: isAnyOf(heard['queue:update'], heard['queues:update']),
  async effect(_action, {dispatch, getState, getOriginalState, delay}) {
    const changed = selectUser(getState())?.boothIds.filter(id =>
      needsFetch(
        selectConsole(getOriginalState(), id),
        selectConsole(getState(), id),
      ),
    );
    for (const id of changed ?? []) {
      await delay(OWN_REPLY_MS);
      if (selectIsBehind(getState(), id)) {
        dispatch(api.util.invalidateTags([{type: 'Console', id}]));
      }
    }
  },
});

// A refusal may be the first news that a grant was withdrawn, or that the queue has moved.
listen({
  predicate: action => isRejectedWithValue(action),
  async effect({payload}, {dispatch}) {
    const {reason} = toFailure(payload);
    if (reason === 'forbidden') {
      await dispatch(reloadTopic('profile')).catch(() => {});
    } else if (reason === 'queue_moved' || reason === 'card_not_called') {
      dispatch(api.util.invalidateTags(['Console']));
    }
  },
});
