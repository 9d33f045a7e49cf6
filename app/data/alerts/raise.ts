import {localize, type InboxItem} from '@companion/core';
import {AppState} from 'react-native';
import {alerts} from '../../src/device/alerts';
import {buzz} from '../../src/device/buzz';
import type {Alert} from '../../src/device/types';
import {openLink} from '../../src/navigation/links';
import {rootNavigation} from '../../src/navigation/routes';
import {
  dismissAllToasts,
  dismissToast,
  showToast,
  type Toast,
} from '../../src/ui/toasts';
import type {AppThunk, RootState} from '../../store';
import {selectLocale} from '../preferences/slice';
import {queueApi} from '../queue/api';
import {alertIdOf, isDue} from './due';
import {alertRaised} from './slice';
import {linkOf} from './targets';
import {selectTranslator} from './wording';

const LOOKS: Record<InboxItem['kind'], Pick<Toast, 'icon' | 'tone'>> = {
  near: {icon: 'walk', tone: 'urgent'},
  called: {icon: 'bell-ring', tone: 'go'},
  queue_ended: {icon: 'store-off-outline', tone: 'urgent'},
  outbid: {icon: 'gavel', tone: 'urgent'},
  announcement: {icon: 'bullhorn-outline', tone: 'accent'},
};

interface Shown {
  toast: Toast;
  targetId: string | null;
}

const toasts = new Map<string, Shown>();

/** Or about to be: a card that starts near is alerted before the reply to its join. */
function isTargetOnScreen(state: RootState, {kind, targetId}: InboxItem) {
  const route = rootNavigation.isReady() && rootNavigation.getCurrentRoute();
  const {cardId, lotId} = ((route && route.params) || {}) as {
    cardId?: string;
    lotId?: string;
  };
  const isJoining = Object.values(state.api.mutations).some(
    call =>
      call?.endpointName === queueApi.endpoints.joinQueue.name &&
      call.status === 'pending',
  );
  return (cardId ?? lotId) === targetId || (kind === 'near' && isJoining);
}

function toastOf(state: RootState, item: InboxItem, alert: Alert): Toast {
  const t = selectTranslator(state);
  const headline = {...LOOKS[item.kind], title: alert.title};
  // More would cover the card or the lot, which says the rest.
  return isTargetOnScreen(state, item)
    ? headline
    : {
        ...headline,
        body: alert.body,
        action: {
          label: t(
            item.category === 'queue' ? 'queue.viewCard' : 'alerts.open',
          ),
          onPress: () => openLink(alert.link),
        },
      };
}

/** Gives a notification its one alert. One that cannot be shown stays due, for when the app is next opened. */
export const raise =
  (item: InboxItem): AppThunk =>
  (dispatch, getState) => {
    const state = getState();
    const inFront = AppState.currentState === 'active';
    const canShow = inFront || state.alertAccess.permission === 'granted';
    if (!canShow || !isDue(state, item)) {
      return;
    }
    dispatch(alertRaised(item.id));
    const alert = {
      id: alertIdOf(item),
      title: localize(item.title, selectLocale(state)),
      body: localize(item.body, selectLocale(state)),
      link: linkOf(item),
      channel: {
        id: item.category,
        name: selectTranslator(state)(`alerts.${item.category}`),
      },
    };
    if (inFront) {
      const toast = toastOf(state, item, alert);
      toasts.set(alert.id, {toast, targetId: item.targetId});
      showToast(toast);
      buzz('alert');
    } else {
      void alerts.show(alert);
    }
  };

function dismissToasts(chosen: (id: string, shown: Shown) => unknown) {
  for (const [id, shown] of toasts) {
    if (chosen(id, shown)) {
      dismissToast(shown.toast);
      toasts.delete(id);
    }
  }
}

/** For when the user has got there by another way. */
export const dismissToastsTo = (target: string) =>
  dismissToasts(
    (_id, {toast, targetId}) => toast.action && targetId === target,
  );

export function takeDown(alertId: string) {
  dismissToasts(id => id === alertId);
  void alerts.cancel(alertId);
}

export function takeAllDown() {
  toasts.clear();
  dismissAllToasts();
  void alerts.cancelAll();
}
