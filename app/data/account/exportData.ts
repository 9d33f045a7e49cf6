import {eventDate} from '@companion/core';
import {shareFile} from '../../src/device/shareFile';
import type {AppThunk} from '../../store';
import {accountApi} from './api';

/** Hands the user a file of all that the server keeps about them. */
export const exportData = (): AppThunk<Promise<void>> => async dispatch => {
  const data = await dispatch(
    accountApi.endpoints.exportMe.initiate(undefined, {track: false}),
  ).unwrap();
  await shareFile(
    `convention-companion-${eventDate(data.exportedAt)}.json`,
    JSON.stringify(data, null, 2),
  );
};
