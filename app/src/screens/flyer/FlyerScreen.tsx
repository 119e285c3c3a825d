import { dayIn } from '@grocery/core/catalog/day';
import type { Flyer } from '@grocery/core/catalog/flyer';
import type { Store } from '@grocery/core/catalog/store';
import BookOpen from 'lucide-react-native/icons/book-open';
import LayoutList from 'lucide-react-native/icons/layout-list';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useFlyer, useFlyerOffers } from '../../data/catalog/flyers';
import { useStore, useStores } from '../../data/catalog/stores';
import { useNow } from '../../data/use-now';
import { useOpenTab } from '../../navigation/open-tab';
import type { ScreenProps } from '../../navigation/routes';
import { Screen } from '../../navigation/Screen';
import { useValidityWording } from '../../offers/validity-wording';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { Pending } from '../../ui/Pending';
import { OfferCard } from './OfferCard';
import { PageControls } from './PageControls';
import { PageOffers } from './PageOffers';
import { Pages } from './Pages';
import { useReading } from './use-reading';

export function FlyerScreen(props: ScreenProps<'Flyer'>) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const flyer = useFlyer(props.route.params.flyerId);
  const stores = useStores();
  const store = useStore(flyer.data?.storeId);
  if (flyer.data && store)
    return <Viewer key={flyer.data.id} {...props} flyer={flyer.data} store={store} />;
  return (
    <Screen title={t('flyers.flyer')}>
      <Pending on={[flyer, stores]}>
        <EmptyState glyph={BookOpen} title={t('flyers.gone')} text={t('flyers.goneHint')}>
          <Button label={t('flyers.showAll')} onPress={() => openTab('Flyers')} />
        </EmptyState>
      </Pending>
    </Screen>
  );
}

function Viewer({ flyer, store, ...props }: ScreenProps<'Flyer'> & { flyer: Flyer; store: Store }) {
  const { t } = useTranslation();
  const today = dayIn(store.timeZone, useNow());
  const validity = useValidityWording()(flyer, today);
  const offers = useFlyerOffers(flyer.id);
  const reading = useReading(props, flyer, offers.data);
  const { chosen, choose, asList, setAsList } = reading;
  return (
    <Screen
      title={store.name}
      subtitle={validity}
      fullWidth={!asList}
      actions={
        <IconButton
          glyph={asList ? BookOpen : LayoutList}
          colour="onHeader"
          label={t(asList ? 'flyers.asPage' : 'flyers.asList')}
          onPress={() => setAsList(!asList)}
        />
      }
      footer={
        <>
          {chosen && (
            <OfferCard
              offer={chosen}
              currency={store.currency}
              today={today}
              onClose={() => choose(undefined)}
            />
          )}
          <PageControls reading={reading} />
        </>
      }
    >
      {offers.failed && !asList && (
        <Banner
          tone="danger"
          glyph={TriangleAlert}
          text={t('flyers.offersFailed')}
          action={{ label: t('common.tryAgain'), onPress: offers.retry }}
        />
      )}
      {asList ? (
        <PageOffers
          flyer={flyer}
          offers={offers}
          index={reading.index}
          onShowPage={() => setAsList(false)}
        />
      ) : (
        <Pages pages={flyer.pages} reading={reading} currency={store.currency} />
      )}
    </Screen>
  );
}
