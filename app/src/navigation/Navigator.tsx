import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplash } from 'expo-splash-screen';
import { useTranslation } from 'react-i18next';
import { useCatchUp } from '../data/catalog/status';
import { useSession } from '../data/session/hooks';
import { useProfile } from '../data/shopper/hooks';
import { ComparisonScreen } from '../screens/comparison/ComparisonScreen';
import { FlyerScreen } from '../screens/flyer/FlyerScreen';
import { OfferScreen } from '../screens/offer/OfferScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SignInScreen } from '../screens/sign-in/SignInScreen';
import { StoreDetailScreen } from '../screens/store-detail/StoreDetailScreen';
import { StoresScreen } from '../screens/store-picker/StoresScreen';
import { WelcomeScreen } from '../screens/store-picker/WelcomeScreen';
import { WatchedMatchesScreen } from '../screens/watched/WatchedMatchesScreen';
import { useColours } from '../ui/theme';
import { linking, type Routes } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();

export function Navigator() {
  const { t } = useTranslation();
  const colours = useColours();
  const catchUp = useCatchUp();
  const { expired } = useSession();
  const onboarding = useProfile().storeIds.length === 0 || expired;
  return (
    <NavigationContainer
      linking={linking}
      onStateChange={catchUp}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colours.ground } }}
      documentTitle={{
        formatter: (options) => [options?.title, t('common.appName')].filter(Boolean).join(' – '),
      }}
      onReady={hideSplash}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {onboarding ? (
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        ) : (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="Comparison" component={ComparisonScreen} />
            <Stack.Screen name="StoreDetail" component={StoreDetailScreen} />
            <Stack.Screen name="Offer" component={OfferScreen} />
            <Stack.Screen
              name="Flyer"
              component={FlyerScreen}
              // On iOS a swipe anywhere would otherwise go back, and not turn the page.
              options={{ fullScreenGestureEnabled: false }}
            />
            <Stack.Screen name="Search" component={SearchScreen} />
            <Stack.Screen name="WatchedMatches" component={WatchedMatchesScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Stores" component={StoresScreen} />
          </>
        )}
        <Stack.Screen name="SignIn" component={SignInScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
