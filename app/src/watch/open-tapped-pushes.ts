import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../services';

/** For the screen at the bottom of the stack. A push that started the app waits until that is there. */
export function useOpenTappedPushes(): void {
  const { push } = useServices();
  const navigation = useNavigation();
  useEffect(
    () =>
      push.onOpen(({ offerId }) => navigation.dispatch(StackActions.push('Offer', { offerId }))),
    [push, navigation],
  );
}
