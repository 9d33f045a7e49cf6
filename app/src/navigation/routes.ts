import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {
  createNavigationContainerRef,
  type CompositeScreenProps,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type TabParams = {
  Home: undefined;
  Circles: {queueOpen?: boolean} | undefined;
  Map: undefined;
  Tickets: undefined;
  Profile: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  SignIn: {expired?: boolean; failed?: boolean} | undefined;
  Circle: {circleId: string};
  /** The map, opened on one booth with the route to it. */
  BoothMap: {code: string};

  QueueCard: {cardId: string};

  Console: {boothId?: string} | undefined;
  NowServing: {boothId: string};
  StaffScan: {boothId?: string} | undefined;

  Rally: undefined;
  RallyScan: undefined;
  PrizeClaim: {prizeId: string};
  Gallery: undefined;
  Artwork: {artworkId: string};
  Auction: undefined;
  Lot: {lotId: string};
  Inbox: undefined;
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

export type TabProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  ScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}

/** For navigating from outside a screen. */
export const rootNavigation = createNavigationContainerRef<StackParams>();
