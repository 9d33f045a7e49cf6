import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useEffect, useState} from 'react';
import {expiryShown} from '../../data/account/slice';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {useText} from '../hooks/useText';
import {AuctionScreen} from '../screens/auction/AuctionScreen';
import {LotScreen} from '../screens/auction/LotScreen';
import {CircleScreen} from '../screens/circles/CircleScreen';
import {ArtworkScreen} from '../screens/gallery/ArtworkScreen';
import {GalleryScreen} from '../screens/gallery/GalleryScreen';
import {InboxScreen} from '../screens/inbox/InboxScreen';
import {BoothMapScreen} from '../screens/map/BoothMapScreen';
import {QueueCardScreen} from '../screens/queue/QueueCardScreen';
import {PrizeClaimScreen} from '../screens/rally/PrizeClaimScreen';
import {RallyScreen} from '../screens/rally/RallyScreen';
import {RallyScanScreen} from '../screens/rally/RallyScanScreen';
import {ConsoleScreen} from '../screens/staff/ConsoleScreen';
import {NowServingScreen} from '../screens/staff/NowServingScreen';
import {StaffScanScreen} from '../screens/staff/StaffScanScreen';
import {SignInScreen} from '../screens/welcome/SignInScreen';
import {useColors} from '../theme';
import {linking, openHeldLink} from './links';
import {rootNavigation, type StackParams} from './routes';
import {Tabs} from './Tabs';

const Stack = createNativeStackNavigator<StackParams>();

function useSignInOnExpiry(ready: boolean) {
  const dispatch = useAppDispatch();
  const expired = useAppSelector(state => state.personal.account.expired);
  useEffect(() => {
    if (ready && expired) {
      rootNavigation.navigate('SignIn', {expired});
      dispatch(expiryShown());
    }
  }, [ready, expired, dispatch]);
}

export function Navigation() {
  const {t} = useText();
  const {isDark, page, bar, outline} = useColors();
  const [ready, setReady] = useState(false);
  useSignInOnExpiry(ready);
  return (
    <NavigationContainer
      ref={rootNavigation}
      linking={linking}
      onReady={() => {
        setReady(true);
        openHeldLink();
      }}
      documentTitle={{formatter: () => t('common.appName')}}
      theme={{
        ...DefaultTheme,
        dark: isDark,
        colors: {
          ...DefaultTheme.colors,
          background: page,
          card: bar,
          border: outline,
        },
      }}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: 'fade',
          // From iOS 26, a drag to the right on the map or an artwork could otherwise go back.
          fullScreenGestureEnabled: false,
        }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="Circle" component={CircleScreen} />
        <Stack.Screen name="BoothMap" component={BoothMapScreen} />
        <Stack.Screen name="QueueCard" component={QueueCardScreen} />
        <Stack.Screen name="Console" component={ConsoleScreen} />
        <Stack.Screen name="NowServing" component={NowServingScreen} />
        <Stack.Screen name="StaffScan" component={StaffScanScreen} />
        <Stack.Screen name="Rally" component={RallyScreen} />
        <Stack.Screen name="RallyScan" component={RallyScanScreen} />
        <Stack.Screen name="PrizeClaim" component={PrizeClaimScreen} />
        <Stack.Screen name="Gallery" component={GalleryScreen} />
        <Stack.Screen name="Artwork" component={ArtworkScreen} />
        <Stack.Screen name="Auction" component={AuctionScreen} />
        <Stack.Screen name="Lot" component={LotScreen} />
        <Stack.Screen name="Inbox" component={InboxScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
