import {isFull, type QueueState} from '@companion/core';
import {createSlice} from '@reduxjs/toolkit';
import type {RootState} from '../../store';
import {heard} from '../../store/actions';
import {createLedger, type Ledger} from '../../store/ledger';
import {timingOf} from '../../store/timing';
import {selectBooth} from '../catalogue/slice';
import {queueApi} from './api';
import {cardArrived} from './cardsSlice';

const ledger = createLedger<QueueState>(
  queue => queue.boothId,
  queue => queue.version,
);
const initialState: {byBooth: Ledger<QueueState>} = {byBooth: {}};

export const queuesSlice = createSlice({
  name: 'queues',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(heard['queue:update'], ({byBooth}, action) =>
        ledger.put(byBooth, action.payload, timingOf(action)),
      )
      .addCase(heard['queues:update'], ({byBooth}, action) =>
        action.payload.forEach(queue =>
          ledger.put(byBooth, queue, timingOf(action)),
        ),
      )
      .addMatcher(cardArrived, ({byBooth}, action) =>
        ledger.put(byBooth, action.payload.queue, timingOf(action)),
      )
      .addMatcher(
        queueApi.endpoints.queues.matchFulfilled,
        ({byBooth}, action) =>
          ledger.replace(byBooth, action.payload, timingOf(action)),
      ),
});

/** Undefined for a booth that runs no queue. The object changes only when that queue does. */
export const selectQueue = (
  state: RootState,
  boothId = '',
): QueueState | undefined =>
  selectBooth(state, boothId)?.queueEnabled
    ? state.queues.byBooth[boothId]?.item
    : undefined;

/** Whether a newcomer could take a card. */
export const hasRoom = (queue: QueueState | undefined): boolean =>
  queue !== undefined && queue.queueOpen && !isFull(queue);
