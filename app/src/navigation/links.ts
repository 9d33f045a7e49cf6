import {APP_SCHEME, SIGN_IN_REDIRECT} from '@companion/core';
import {
  getActionFromState,
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import attempt from 'lodash/attempt';
import isError from 'lodash/isError';
import {Linking} from 'react-native';
import {alerts} from '../device/alerts';
import {rootNavigation, type StackParams} from './routes';

const LINK_PREFIX = `${APP_SCHEME}://`;

let held: string | null = null;
let launched = false;

/** A link waits for the navigator, which comes only after the age gate. */
export function openLink(link: string) {
  if (!rootNavigation.isReady()) {
    held = link;
    return;
  }
  const path = link.replace(LINK_PREFIX, '/');
  const state = attempt(() => getStateFromPath(path, linking.config));
  const action =
    state && !isError(state) && getActionFromState(state, linking.config);
  if (action) {
    rootNavigation.dispatch(action);
  }
}

export function openHeldLink() {
  const link = held;
  held = null;
  if (link) {
    openLink(link);
  }
}

Linking.addEventListener('url', ({url}) => openLink(url));
alerts.onOpen(openLink);

/** Asked again whenever Android has closed the screens and opens them anew. */
async function getInitialURL() {
  const url = await Linking.getInitialURL();
  if (launched) {
    return url;
  }
  launched = true;
  // Android ended the app behind the browser, and the sign-in's verifier with it.
  return url?.startsWith(SIGN_IN_REDIRECT)
    ? `${LINK_PREFIX}sign-in?failed=true`
    : ((await alerts.initialLink()) ?? url);
}

/** The same paths serve as app links and as the preview's addresses. */
export const linking: LinkingOptions<StackParams> = {
  prefixes: [LINK_PREFIX],
  getInitialURL,
  // The navigator's own listener would follow each link a second time.
  subscribe: () => undefined,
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
