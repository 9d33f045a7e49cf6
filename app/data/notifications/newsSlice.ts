import type {Announcement} from '@companion/core';
import {createSlice} from '@reduxjs/toolkit';
import type {RootState} from '../../store';
import {notificationsApi} from './api';

const initialState: {items: Announcement[] | null} = {items: null};

export const newsSlice = createSlice({
  name: 'news',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder.addMatcher(
      notificationsApi.endpoints.news.matchFulfilled,
      (state, {payload}) => {
        state.items = payload;
      },
    ),
});

/** Newest first. Null until it has been fetched once. */
export const selectNews = (state: RootState) => state.news.items;
