import StoreGlyph from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { useComparison } from '../../data/catalog/comparison';
import { useStore } from '../../data/catalog/stores';
import { useBasket } from '../../data/shopper/hooks';
import type { ScreenProps } from '../../navigation/routes';
import { Screen } from '../../navigation/Screen';
import { EmptyBasket } from '../../trip/EmptyBasket';
import { SaveTripButton } from '../../trip/SaveTripButton';
import { useTripDay } from '../../trip/use-trip-day';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { LoadFailed } from '../../ui/LoadFailed';
import { Loading } from '../../ui/Loading';
import { TripItems } from './TripItems';

export function StoreDetailScreen({ navigation, route: { params } }: ScreenProps<'StoreDetail'>) {
  const { t } = useTranslation();
  const basket = useBasket();
  const store = useStore(params.storeId);
  const { day, dayText } = useTripDay(params.day);
  const { data, loading, failed, retry } = useComparison(day);
  const card = data?.stores.find(({ storeId }) => storeId === params.storeId);

  function content() {
    if (basket.length === 0) return <EmptyBasket />;
    if (store && card) return <TripItems store={store} card={card} basket={basket} day={day} />;
    if (failed) return <LoadFailed onRetry={retry} />;
    if (loading || !data) return <Loading />;
    return (
      <EmptyState glyph={StoreGlyph} title={t('trip.notCompared')}>
        <Button
          label={t('trip.toComparison')}
          onPress={() => navigation.popTo('Comparison', { day })}
        />
      </EmptyState>
    );
  }

  return (
    <Screen
      title={store?.name ?? t('comparison.title')}
      subtitle={dayText}
      footer={
        basket.length > 0 &&
        store &&
        card && (
          <SaveTripButton label={t('trip.save')} errands={[{ ...card, store }]} busy={loading} />
        )
      }
    >
      {content()}
    </Screen>
  );
}
