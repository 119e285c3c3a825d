import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useTranslation } from 'react-i18next';
import { useOpenTab } from '../navigation/open-tab';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/** For a trip's screen that an address opened, or whose basket another phone emptied. */
export function EmptyBasket() {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  return (
    <EmptyState glyph={ShoppingBasket} title={t('trip.emptyBasket')}>
      <Button label={t('trip.toBasket')} onPress={() => openTab('Basket')} />
    </EmptyState>
  );
}
