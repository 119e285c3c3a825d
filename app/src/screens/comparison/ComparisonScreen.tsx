import StoreGlyph from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import { useComparison } from '../../data/catalog/comparison';
import { useBasket } from '../../data/shopper/hooks';
import type { ScreenProps } from '../../navigation/routes';
import { Screen } from '../../navigation/Screen';
import { EmptyBasket } from '../../trip/EmptyBasket';
import { useTripDay } from '../../trip/use-trip-day';
import { IconButton } from '../../ui/IconButton';
import { LoadFailed } from '../../ui/LoadFailed';
import { Loading } from '../../ui/Loading';
import { DayChoice } from './DayChoice';
import { Results } from './Results';

export function ComparisonScreen({ navigation, route }: ScreenProps<'Comparison'>) {
  const { t } = useTranslation();
  const basket = useBasket();
  const { day, dayText, laterDays } = useTripDay(route.params?.day);
  const { data, loading, failed, retry } = useComparison(day);
  const waiting = failed ? <LoadFailed onRetry={retry} /> : <Loading />;
  return (
    <Screen
      title={t('comparison.title')}
      subtitle={dayText}
      actions={
        <IconButton
          glyph={StoreGlyph}
          colour="onHeader"
          label={t('comparison.changeStores')}
          onPress={() => navigation.navigate('Stores')}
        />
      }
    >
      {basket.length === 0 ? (
        <EmptyBasket />
      ) : (
        <>
          <DayChoice
            day={day}
            laterDays={laterDays}
            onChange={(chosen) => navigation.setParams({ day: chosen })}
          />
          {data ? (
            <Results
              comparison={data}
              stale={loading}
              onOpen={(storeId) => navigation.navigate('StoreDetail', { storeId, day })}
            />
          ) : (
            waiting
          )}
        </>
      )}
    </Screen>
  );
}
