import {APP_SCHEME} from '@companion/core';
import {
  getActionFromState,
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import {Linking} from 'react-native';
import {alerts} from '../device/alerts';
import {rootNavigation, type StackParams} from './routes';

export const LINK_PREFIX = `${APP_SCHEME}://`;

let follow: ((link: string) => void) | undefined;
let held: string | null = null;

/** In a browser, the navigator never calls `subscribe`. */
function followInPreview(link: string) {
  const state = getStateFromPath(
    link.replace(LINK_PREFIX, '/'),
    linking.config,
  );
  const action = state && getActionFromState(state, linking.config);
  if (action) {
    rootNavigation.dispatch(action);
  }
}

/** Until the age gate is passed there is no navigator, and a link waits for one. */
export function openLink(link: string) {
  if (follow) {
    follow(link);
  } else if (rootNavigation.isReady()) {
    followInPreview(link);
  } else {
    held = link;
  }
}

Linking.addEventListener('url', ({url}) => openLink(url));
alerts.onOpen(openLink);

/** The same paths serve as app links and as the preview's addresses. */
export const linking: LinkingOptions<StackParams> = {
  prefixes: [LINK_PREFIX],
  async getInitialURL() {
    const link = held;
    held = null;
    return link ?? (await alerts.initialLink()) ?? Linking.getInitialURL();
  },
  subscribe(listener) {
    follow = listener;
    return () => {
      follow = undefined;
    };
  },
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Home: '',
          Circles: 'circles',
          Map: 'map',
          Tickets: 'tickets',
          Profile: 'profile',
        },
      },
      SignIn: 'sign-in',
      Circle: 'circle/:circleId',
      BoothMap: 'booth/:code',

      QueueCard: 'card/:cardId',
      Ticket: 'ticket/:ticketId',

      Console: 'console',
      NowServing: 'now-serving/:boothId',
      StaffScan: 'scan',

      Rally: 'rally',
      RallyScan: 'rally/scan',
      PrizeClaim: 'prize/:prizeId',
      Gallery: 'gallery',
      Artwork: 'artwork/:artworkId',
      Auction: 'auction',
      Lot: 'lot/:lotId',
      Inbox: 'inbox',
    },
  },
};
