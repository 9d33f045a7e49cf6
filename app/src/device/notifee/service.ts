import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
} from '@notifee/react-native';
import {AppState} from 'react-native';
import {oneAtATime} from '../oneAtATime';
import type {OngoingNotice} from '../types';
import {notificationOf} from './content';

const ID = 'place-in-queue';
/** Android 15 crashes an app whose dataSync service runs six hours without the app being opened. */
const LONGEST_UNATTENDED_MS = 5.5 * 3_600_000;

const inTurn = oneAtATime();
let wanted: OngoingNotice | null = null;
let running = false;
let endTask: (() => void) | undefined;
let deadline: ReturnType<typeof setTimeout> | undefined;

async function display(notice: OngoingNotice) {
  const channelId = await notifee.createChannel({
    id: ID,
    name: notice.channelName,
    importance: AndroidImportance.LOW,
    vibration: false,
    badge: false,
  });
  await notifee.displayNotification(
    notificationOf(ID, notice, {
      channelId,
      ongoing: true,
      autoCancel: false,
      onlyAlertOnce: true,
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_DATA_SYNC,
      ],
    }),
  );
  running = true;
}

async function stop() {
  if (running) {
    await notifee.stopForegroundService();
    endTask?.();
    running = false;
  }
}

async function reconcile() {
  if (!wanted) {
    await stop();
  } else if (running || AppState.currentState === 'active') {
    // Android 12 and later refuse to start one from the background.
    await display(wanted);
  }
}

export function setService(notice: OngoingNotice | null): Promise<void> {
  wanted = notice;
  return inTurn(reconcile);
}

export function registerService() {
  // In the background, React Native runs timers only while a task such as this is pending.
  notifee.registerForegroundService(
    () =>
      new Promise(resolve => {
        endTask = resolve;
      }),
  );
  AppState.addEventListener('change', state => {
    clearTimeout(deadline);
    if (state === 'active') {
      void inTurn(reconcile);
    } else {
      deadline = setTimeout(() => inTurn(stop), LONGEST_UNATTENDED_MS);
    }
  });
}
