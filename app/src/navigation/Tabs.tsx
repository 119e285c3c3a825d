import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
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
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{
        headerShown: false,
        tabBarPosition: atSide ? 'left' : 'bottom',
        // A bottom tab bar pads for the bottom inset; with a side bar the scene has to.
        sceneStyle: { paddingBottom: atSide ? insets.bottom : 0 },
      }}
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
