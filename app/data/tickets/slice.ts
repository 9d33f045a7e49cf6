import type {Ticket} from '@companion/core';
import {createSlice} from '@reduxjs/toolkit';
import type {RootState} from '../../store';
import {ticketsApi} from './api';

const initialState: {items: Ticket[] | null} = {items: null};

export const ticketsSlice = createSlice({
  name: 'tickets',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder.addMatcher(
      ticketsApi.endpoints.myTickets.matchFulfilled,
      (state, {payload}) => {
        state.items = payload;
      },
    ),
});

/** Null until they have been fetched once. */
export const selectTickets = (state: RootState) => state.personal.tickets.items;
