import type * as Phone from './alerts';
import type {Alert, Alerts, Permission} from './types';

const openHandlers = new Set<(link: string) => void>();
const shown = new Map<string, Notification>();
const scheduled = new Map<string, number>();

async function permission(): Promise<Permission> {
  const state = window.Notification?.permission ?? 'denied';
  return state === 'default' ? 'undecided' : state;
}

async function show({id, title, body, link}: Alert) {
  if ((await permission()) !== 'granted') {
    return;
  }
  const notification = new Notification(title, {body, tag: id});
  notification.onclick = () => {
    window.focus();
    notification.close();
    openHandlers.forEach(handler => handler(link));
  };
  shown.set(id, notification);
}

async function cancel(id: string) {
  window.clearTimeout(scheduled.get(id));
  shown.get(id)?.close();
}

export const alerts: Alerts = {
  background: 'none',
  permission,
  show,
  cancel,

  async requestPermission() {
    await window.Notification?.requestPermission();
    return permission();
  },

  async schedule(alert) {
    window.clearTimeout(scheduled.get(alert.id));
    scheduled.set(
      alert.id,
      window.setTimeout(() => show(alert), alert.at - Date.now()),
    );
  },

  async cancelAll() {
    await Promise.all([...shown.keys(), ...scheduled.keys()].map(cancel));
  },

  onOpen(handler) {
    openHandlers.add(handler);
    return () => {
      openHandlers.delete(handler);
    };
  },

  isBlocked: async () => false,
  openSettings() {},
  keepAlive: async () => {},
  initialLink: async () => null,
};

export const registerAlertTasks: typeof Phone.registerAlertTasks = () => {};
