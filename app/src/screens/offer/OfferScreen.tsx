import { dayIn } from '@grocery/core/catalog/day';
import type { Offer } from '@grocery/core/catalog/offer';
import { standingOn } from '@grocery/core/catalog/standing';
import type { Store } from '@grocery/core/catalog/store';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useOffer } from '../../data/catalog/offer';
import { useStore, useStores } from '../../data/catalog/stores';
import { useSavedEntry } from '../../data/shopper/hooks';
import { useNow } from '../../data/use-now';
import { useFormats } from '../../i18n/formats';
import { useOpenTab } from '../../navigation/open-tab';
import type { ScreenProps } from '../../navigation/routes';
import { Screen } from '../../navigation/Screen';
import { SaveButton } from '../../offers/SaveButton';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Pending } from '../../ui/Pending';
import { toastRoom } from '../../ui/Toast';
import { WatchButton } from '../../watch/WatchButton';
import { Elsewhere } from './Elsewhere';
import { Nutrition } from './Nutrition';
import { OfferFacts } from './OfferFacts';
import { OfferSummary } from './OfferSummary';
import { PriceHistory } from './PriceHistory';
import { termForSameKind } from './same-kind';

export function OfferScreen({ route }: ScreenProps<'Offer'>) {
  const { t } = useTranslation();
  const { offerId } = route.params;
  const offer = useOffer(offerId);
  const stores = useStores();
  const store = useStore(offer.data?.storeId);
  if (offer.data && store) return <Found key={offerId} offer={offer.data} store={store} />;
  return (
    <Screen title={t('offerDetail.title')}>
      <Pending on={[offer, stores]}>
        <Gone offerId={offerId} />
      </Pending>
    </Screen>
  );
}

function Found({ offer, store }: { offer: Offer; store: Store }) {
  const { t, i18n } = useTranslation();
  const formats = useFormats();
  const today = dayIn(store.timeZone, useNow());
  const standing = standingOn(offer, today);
  const kind = termForSameKind(offer, store.locale, i18n.language);
  const term = kind ?? offer.name;
  const ended = standing === 'ended';
  return (
    <Screen
      title={store.name}
      footer={ended ? <WatchButton named kind="main" term={term} /> : <SaveButton offer={offer} />}
    >
      {ended && (
        <Banner
          tone="danger"
          glyph={CalendarX}
          text={t('offerDetail.ended', { day: formats.weekday(offer.validTo) })}
        />
      )}
      {standing === 'coming' && (
        <Banner
          tone="info"
          glyph={CalendarClock}
          text={t('offerDetail.coming', { day: formats.weekday(offer.validFrom) })}
        />
      )}
      <ScrollView tabIndex={0} contentContainerStyle={styles.page}>
        <OfferSummary offer={offer} currency={store.currency} today={today} />
        <OfferFacts offer={offer} store={store} ended={ended}>
          {!ended && <WatchButton named small term={term} />}
        </OfferFacts>
        {offer.price !== null && (
          <PriceHistory offer={offer} currency={store.currency} today={today} />
        )}
        {kind !== null && <Elsewhere term={kind} storeId={store.id} />}
        <Nutrition barcode={offer.barcode} />
      </ScrollView>
    </Screen>
  );
}

function Gone({ offerId }: { offerId: string }) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const entry = useSavedEntry(offerId);
  return (
    <EmptyState glyph={CalendarX} title={t('offerDetail.gone')} text={t('offerDetail.goneHint')}>
      <Button label={t('list.browse')} onPress={() => openTab('Deals')} />
      {entry && <WatchButton named small term={entry.snapshotName} />}
    </EmptyState>
  );
}

const styles = StyleSheet.create({ page: { paddingBottom: toastRoom } });
