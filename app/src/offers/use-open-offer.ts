import { StackActions, useNavigation } from '@react-navigation/native';

/** Opens an offer on top of the current screen, even where that shows another offer. */
export function useOpenOffer(): (offerId: string) => void {
  const navigation = useNavigation();
  return (offerId) => {
    // A quick second tap must not open it twice.
    if (navigation.isFocused()) navigation.dispatch(StackActions.push('Offer', { offerId }));
  };
}
