import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {Platform} from 'react-native';

type Handler = (link: string) => void;

const handlers = new Set<Handler>();
/** The tap that started the app, which can arrive before any screen listens. */
let unheard: string | null = null;

function linkOf(notification: Notification | undefined): string | null {
  const link = notification?.data?.link;
  return typeof link === 'string' ? link : null;
}

function takeUnheard(): string | null {
  const link = unheard;
  unheard = null;
  return link;
}

async function passOn({type, detail}: Event) {
  const link = linkOf(detail.notification);
  if (type !== EventType.PRESS || !link) {
    return;
  }
  if (handlers.size === 0 && Platform.OS === 'ios') {
    unheard = link;
  }
  handlers.forEach(handler => handler(link));
}

export async function initialLink(): Promise<string | null> {
  // On iOS notifee looks in the launch options, which an app with scenes does not get.
  return Platform.OS === 'ios'
    ? takeUnheard()
    : linkOf((await notifee.getInitialNotification())?.notification);
}

export function onOpen(handler: Handler): () => void {
  handlers.add(handler);
  return () => {
    handlers.delete(handler);
  };
}

export function registerTaps(): void {
  notifee.onForegroundEvent(passOn);
  notifee.onBackgroundEvent(passOn);
}
