import {useSyncExternalStore} from 'react';
import {AccessibilityInfo} from 'react-native';
import type {Tone} from '../theme';
import type {IconName} from './Icon';

const MOST_SHOWN = 2;

export interface Toast {
  title: string;
  body?: string;
  icon: IconName;
  tone: Tone;
  action?: {label: string; onPress(): void};
}

let shown: Toast[] = [];
const watchers = new Set<() => void>();

function show(toasts: Toast[]) {
  shown = toasts;
  watchers.forEach(notify => notify());
}

function watch(notify: () => void) {
  watchers.add(notify);
  return () => watchers.delete(notify);
}

export const dismissToast = (toast: Toast) =>
  show(shown.filter(other => other !== toast));

export const dismissAllToasts = () => show([]);

/** Replaces one that says the same. Returns the way to take it down early. */
export function showToast(toast: Toast): () => void {
  const others = shown.filter(
    ({title, body}) => title !== toast.title || body !== toast.body,
  );
  show([toast, ...others].slice(0, MOST_SHOWN));
  AccessibilityInfo.announceForAccessibility(
    `${toast.title} ${toast.body ?? ''}`,
  );
  return () => dismissToast(toast);
}

export const useToasts = () => useSyncExternalStore(watch, () => shown);
