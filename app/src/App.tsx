import { FiraSans_400Regular } from '@expo-google-fonts/fira-sans/400Regular';
import { FiraSans_600SemiBold } from '@expo-google-fonts/fira-sans/600SemiBold';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CatalogProvider } from './data/catalog/CatalogProvider';
import { PushProvider } from './data/push/PushProvider';
import { ShopperProvider } from './data/shopper/ShopperProvider';
import { LanguageProvider } from './i18n/LanguageProvider';
import { Navigator } from './navigation/Navigator';
import { type Services, ServicesContext } from './services';
import { fonts } from './ui/theme';
import { ToastProvider } from './ui/Toast';

// The navigator hides the splash screen once her records are on screen.
void preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  const [fontsLoaded, fontsError] = useFonts({
    [fonts.regular]: FiraSans_400Regular,
    [fonts.strong]: FiraSans_600SemiBold,
  });
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar style="light" />
          <ShopperProvider>
            <LanguageProvider>
              <PushProvider>
                <ToastProvider>
                  <CatalogProvider>{(fontsLoaded || fontsError) && <Navigator />}</CatalogProvider>
                </ToastProvider>
              </PushProvider>
            </LanguageProvider>
          </ShopperProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
