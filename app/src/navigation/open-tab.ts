import { useNavigation } from '@react-navigation/native';
import type { TabRoutes } from './routes';

/** Goes to a tab from anywhere, closing the screens that lie over the tabs. */
export function useOpenTab(): (tab: keyof TabRoutes) => void {
  const navigation = useNavigation();
  return (tab) => navigation.navigate('Tabs', { screen: tab }, { pop: true });
}
