import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import type { Services } from '../services';

export const locate: Services['locate'] = async () => {
  try {
    const { granted } = await requestForegroundPermissionsAsync();
    if (!granted) return 'denied';
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Low });
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    return 'unavailable';
  }
};
