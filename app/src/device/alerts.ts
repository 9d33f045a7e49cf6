import notifee, {
  AndroidImportance,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import {notificationOf} from './notifee/content';
import {registerService, setService} from './notifee/service';
import {initialLink, onOpen, registerTaps} from './notifee/taps';
import {openAppSettings} from './phone';
import {storage} from './storage';
import type {Alert, Alerts, Permission} from './types';

const ASKED_KEY = 'alerts-asked';
const ANDROID_13 = 33;
/** Notifee refuses a time that has passed. */
const SOONEST_MS = 2000;

const onAndroid = Platform.OS === 'android';

async function permission(): Promise<Permission> {
  const {authorizationStatus} = await notifee.getNotificationSettings();
  if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
    return 'granted';
  }
  // Android reports "denied" before it has ever asked.
  const unasked = onAndroid
    ? Number(Platform.Version) >= ANDROID_13 &&
      !(await storage.getItem(ASKED_KEY))
    : authorizationStatus === AuthorizationStatus.NOT_DETERMINED;
  return unasked ? 'undecided' : 'denied';
}

async function compose(alert: Alert) {
  const urgent = ['queue', 'important'].includes(alert.channel.id);
  const channelId = await notifee.createChannel({
    ...alert.channel,
    importance: urgent ? AndroidImportance.HIGH : AndroidImportance.DEFAULT,
    sound: 'default',
    vibration: true,
  });
  return notificationOf(alert.id, alert, {channelId});
}

export const alerts: Alerts = {
  background: onAndroid ? 'service' : 'reminder',
  permission,

  async requestPermission() {
    await notifee.requestPermission();
    await storage.setItem(ASKED_KEY, 'true');
    return permission();
  },

  isBlocked: async category => onAndroid && notifee.isChannelBlocked(category),

  openSettings() {
    if (onAndroid) {
      void notifee.openNotificationSettings();
    } else {
      openAppSettings();
    }
  },

  async show(alert) {
    await notifee.displayNotification(await compose(alert));
  },

  async schedule(alert) {
    await notifee.createTriggerNotification(await compose(alert), {
      type: TriggerType.TIMESTAMP,
      timestamp: Math.max(alert.at, Date.now() + SOONEST_MS),
    });
  },

  cancel: id => notifee.cancelNotification(id),
  cancelAll: () => notifee.cancelAllNotifications(),

  async keepAlive(notice) {
    if (onAndroid) {
      await setService(notice);
    }
  },

  initialLink,
  onOpen,
};

/** Call before the first render: the system can start these with no screen. */
export function registerAlertTasks(): void {
  registerTaps();
  if (onAndroid) {
    registerService();
  }
}
