import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeals } from '../../data/catalog/offer-pages';
import { useRefresh } from '../../data/catalog/status';
import { Screen } from '../../navigation/Screen';
import { OfferList } from '../../offers/OfferList';
import { Button } from '../../ui/Button';
import { Divider } from '../../ui/Divider';
import { EmptyState } from '../../ui/EmptyState';
import { DealFilters, type Filter } from './DealFilters';

export function DealsScreen() {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<Filter>({ allStores: false });
  const deals = useDeals(filter);
  return (
    <Screen place="tab" title={t('common.tabs.Deals')}>
      <DealFilters filter={filter} onChange={setFilter} />
      <Divider />
      <OfferList
        key={JSON.stringify(filter)}
        offers={deals}
        empty={<NoDeals filter={filter} onChange={setFilter} />}
      />
    </Screen>
  );
}

function NoDeals({ filter, onChange }: { filter: Filter; onChange: (filter: Filter) => void }) {
  const { t } = useTranslation();
  const { refreshing, onRefresh } = useRefresh();
  const { category, theme, allStores } = filter;
  const narrowed = Boolean(category ?? theme);
  return (
    <EmptyState
      glyph={Tag}
      title={t('deals.none')}
      text={t(narrowed ? 'deals.noneFiltered' : 'deals.noneAtAll')}
    >
      {narrowed ? (
        <Button label={t('deals.clearFilters')} onPress={() => onChange({ allStores })} />
      ) : (
        <Button label={t('deals.checkAgain')} busy={refreshing} onPress={onRefresh} />
      )}
      {!allStores && (
        <Button
          small
          kind="plain"
          label={t('offers.allStores')}
          onPress={() => onChange({ ...filter, allStores: true })}
        />
      )}
    </EmptyState>
  );
}
