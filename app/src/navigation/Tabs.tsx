import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useWindowDimensions } from 'react-native';
import { BasketScreen } from '../screens/basket/BasketScreen';
import { DealsScreen } from '../screens/deals/DealsScreen';
import { FlyersScreen } from '../screens/flyers/FlyersScreen';
import { ListScreen } from '../screens/list/ListScreen';
import { WatchedScreen } from '../screens/watched/WatchedScreen';
import { useOpenTappedPushes } from '../watch/open-tapped-pushes';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();
const sideBarFromWidth = 960;

export function Tabs() {
  useOpenTappedPushes();
  const atSide = useWindowDimensions().width >= sideBarFromWidth;
  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false, tabBarPosition: atSide ? 'left' : 'bottom' }}
      tabBar={(props) => <TabBar {...props} atSide={atSide} />}
    >
      <Tab.Screen name="Basket" component={BasketScreen} />
      <Tab.Screen name="Deals" component={DealsScreen} />
      <Tab.Screen name="Flyers" component={FlyersScreen} />
      <Tab.Screen name="List" component={ListScreen} />
      <Tab.Screen name="Watched" component={WatchedScreen} />
    </Tab.Navigator>
  );
}
