import type {Category, InboxItem, Locale} from '@companion/core';
import type {ImageSource} from 'expo-image';
import type {ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

export type {Settings} from './parseSettings';

export interface Keychain {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Tokens {
  accessToken: string;
  refreshToken?: string;
  /** Milliseconds, on this phone's clock. */
  expiresAt: number;
}

export interface Oidc {
  /** Finds the provider early, so that the preview's popup opens within the tap. */
  prepare(): void;
  signIn(locale: Locale): Promise<Tokens | 'cancelled'>;
  /** Rejects when the provider gave no verdict: a timeout, a 5xx, a captive portal. */
  refresh(refreshToken: string): Promise<Tokens | 'refused'>;
  revoke(refreshToken: string): Promise<void>;
}

export type Permission = 'granted' | 'denied' | 'undecided';

export interface AlertContent {
  title: string;
  body: string;
  /** The app link that a tap opens. */
  link: string;
}

export interface Alert extends AlertContent {
  id: string;
  channel: {id: Category; name: string};
}

export interface OngoingNotice extends AlertContent {
  channelName: string;
}

export interface Alerts {
  /** How an alert can reach someone who has left the app. */
  background: 'service' | 'reminder' | 'none';
  permission(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  /** Android lets the user block one category in the system's settings. */
  isBlocked(category: Category): Promise<boolean>;
  openSettings(): void;
  show(alert: Alert): Promise<void>;
  /** Replaces the scheduled alert with the same id. */
  schedule(alert: Alert & {at: number}): Promise<void>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Keeps the app running behind this notice, on Android. Null lets it rest. */
  keepAlive(notice: OngoingNotice | null): Promise<void>;
  /** The alert that started the app. Ask after subscribing to onOpen, so that no tap falls between. */
  initialLink(): Promise<string | null>;
  onOpen(handler: (link: string) => void): () => void;
}

export interface PushService {
  /** The handle that the server records for this phone. */
  register(): Promise<string>;
  /** A message may come late, or more than once. */
  onMessage(handler: (message: InboxItem) => void): () => void;
}

export interface FloorImages {
  /** Stores these and drops all others. If one fails, it rejects and drops nothing. */
  keep(imageUrls: string[]): Promise<void>;
  source(imageUrl: string): Promise<ImageSource | number>;
}

export interface ScannerProps {
  active: boolean;
  /** Called again and again while a code is in view. */
  onCode(text: string): void;
  style?: StyleProp<ViewStyle>;
}

export interface CameraAccess {
  status: Permission | 'missing';
  request(): void;
}

export interface GradientProps {
  colors: readonly string[];
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}
