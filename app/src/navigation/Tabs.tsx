import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useText} from '../hooks/useText';
import {CirclesScreen} from '../screens/circles/CirclesScreen';
import {HomeScreen} from '../screens/home/HomeScreen';
import {MapScreen} from '../screens/map/MapScreen';
import {ProfileScreen} from '../screens/profile/ProfileScreen';
import {TicketsScreen} from '../screens/tickets/TicketsScreen';
import {useColors} from '../theme';
import {Icon, type IconName} from '../ui';
import type {TabParams} from './routes';

const BAR_HEIGHT = 58;
const Tab = createBottomTabNavigator<TabParams>();

const tab = (
  title: string,
  active: IconName,
  resting: IconName,
): BottomTabNavigationOptions => ({
  title,
  tabBarAccessibilityLabel: title,
  tabBarIcon: ({focused, color}) => (
    <Icon name={focused ? active : resting} size={28} color={color} />
  ),
});

export function Tabs() {
  const {t} = useText();
  const colors = useColors();
  const {bottom} = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarShowLabel: false,
        tabBarActiveTintColor: colors.gold.fill,
        tabBarInactiveTintColor: colors.quiet,
        tabBarStyle: {height: BAR_HEIGHT + bottom},
        tabBarIconStyle: styles.icon,
      }}>
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={tab(t('common.home'), 'home-variant', 'home-variant-outline')}
      />
      <Tab.Screen
        name="Circles"
        component={CirclesScreen}
        options={tab(
          t('common.circles'),
          'store-search',
          'store-search-outline',
        )}
      />
      <Tab.Screen
        name="Map"
        component={MapScreen}
        options={tab(t('common.map'), 'map', 'map-outline')}
      />
      <Tab.Screen
        name="Tickets"
        component={TicketsScreen}
        options={tab(
          t('common.tickets'),
          'ticket-confirmation',
          'ticket-confirmation-outline',
        )}
      />
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={tab(
          t('common.profile'),
          'account-circle',
          'account-circle-outline',
        )}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({icon: {flex: 1}});
