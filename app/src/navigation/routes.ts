import type { Day } from '@grocery/core/catalog/day';
import type { LinkingOptions, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = Record<'Basket' | 'Deals' | 'Flyers' | 'List' | 'Watched', undefined>;

export type Routes = {
  Welcome: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Comparison: { day?: Day } | undefined;
  StoreDetail: { storeId: string; day?: Day };
  Offer: { offerId: string };
  Flyer: { flyerId: string; offerId?: string; page?: string };
  Search: { q?: string } | undefined;
  WatchedMatches: { watchedItemId: string };
  Settings: undefined;
  Stores: undefined;
  SignIn: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation is typed
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- as above
    interface RootParamList extends Routes {}
  }
}

/** Screens live under /app, since the API has the other addresses of the same server. */
export const linking: LinkingOptions<Routes> = {
  prefixes: ['grocerydeals://'],
  config: {
    path: 'app',
    initialRouteName: 'Tabs',
    screens: {
      Welcome: 'welcome',
      Tabs: {
        screens: {
          Basket: 'basket',
          Deals: 'deals',
          Flyers: 'flyers',
          List: 'list',
          Watched: 'watched',
        },
      },
      Comparison: 'compare',
      StoreDetail: 'compare/:storeId',
      Offer: 'offers/:offerId',
      Flyer: 'flyers/:flyerId',
      Search: 'search',
      WatchedMatches: 'watched/:watchedItemId',
      Settings: 'settings',
      Stores: 'stores',
      SignIn: 'sign-in',
    },
  },
};
