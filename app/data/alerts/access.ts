import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {alerts} from '../../src/device/alerts';
import type {Permission} from '../../src/device/types';
import type {AppThunk, RootState} from '../../store';
import {selectUser} from '../account/slice';

interface Access {
  /** Null until the system has answered. */
  permission: Permission | null;
  queueBlocked: boolean;
}

const initialState: Access = {permission: null, queueBlocked: false};

/** What the phone's own settings let through. */
export const alertAccessSlice = createSlice({
  name: 'alertAccess',
  initialState,
  reducers: {checked: (_state, {payload}: PayloadAction<Access>) => payload},
});

export const checkAlertAccess =
  (): AppThunk<Promise<void>> => async dispatch => {
    const [permission, queueBlocked] = await Promise.all([
      alerts.permission(),
      alerts.isBlocked('queue'),
    ]);
    dispatch(alertAccessSlice.actions.checked({permission, queueBlocked}));
  };

export const selectWantsQueueAlerts = (state: RootState): boolean =>
  selectUser(state)?.notificationPrefs.queue === true;

/** Whether a Queue alert can reach someone who has left the app: only if `granted`. */
export function selectQueueReach(state: RootState): Permission | 'off' | null {
  if (!selectWantsQueueAlerts(state)) {
    return 'off';
  }
  const {permission, queueBlocked} = state.alertAccess;
  return queueBlocked ? 'denied' : permission;
}

/** Shows the system's question, unless it has been answered or the user wants no Queue alerts. */
export const askForAlerts =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    if (selectQueueReach(getState()) === 'undecided') {
      await alerts.requestPermission();
      await dispatch(checkAlertAccess());
    }
  };
