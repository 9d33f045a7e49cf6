import {
  AndroidStyle,
  type Notification,
  type NotificationAndroid,
} from '@notifee/react-native';
import escapeHtml from 'lodash/escape';
import {Platform} from 'react-native';
import type {AlertContent} from '../types';

/** Android reads a notification's text as HTML, and a Circle may be called "<3". */
const plain = (text: string): string =>
  Platform.OS === 'android' ? escapeHtml(text).replace(/\n/g, '<br>') : text;

export function notificationOf(
  id: string,
  {title, body, link}: AlertContent,
  android: NotificationAndroid,
): Notification {
  return {
    id,
    title: plain(title),
    body: plain(body),
    data: {link},
    android: {
      smallIcon: 'ic_notification',
      pressAction: {id: 'default'},
      ...(body ? {style: {type: AndroidStyle.BIGTEXT, text: plain(body)}} : {}),
      ...android,
    },
    ios: {sound: 'default'},
  };
}
