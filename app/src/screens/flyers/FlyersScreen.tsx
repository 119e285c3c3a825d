import BookOpen from 'lucide-react-native/icons/book-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFlyers } from '../../data/catalog/flyers';
import { useStores } from '../../data/catalog/stores';
import { useOpenTab } from '../../navigation/open-tab';
import { Screen } from '../../navigation/Screen';
import { StoreFilter } from '../../stores/StoreFilter';
import { Button } from '../../ui/Button';
import { Divider } from '../../ui/Divider';
import { EmptyState } from '../../ui/EmptyState';
import { Pending } from '../../ui/Pending';
import { Row } from '../../ui/Row';
import { space } from '../../ui/theme';
import { FlyerGrid } from './FlyerGrid';

export function FlyersScreen() {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const [allStores, setAllStores] = useState(false);
  const flyers = useFlyers({ allStores });
  const stores = useStores();
  const empty = (
    <Pending on={[flyers, stores]}>
      <EmptyState glyph={BookOpen} title={t('flyers.none')} text={t('flyers.noneHint')}>
        <Button label={t('list.browse')} onPress={() => openTab('Deals')} />
        {!allStores && (
          <Button
            small
            kind="plain"
            label={t('offers.allStores')}
            onPress={() => setAllStores(true)}
          />
        )}
      </EmptyState>
    </Pending>
  );
  return (
    <Screen place="tab" title={t('common.tabs.Flyers')}>
      <Row style={styles.filter}>
        <StoreFilter allStores={allStores} onChange={setAllStores} />
      </Row>
      <Divider />
      <FlyerGrid flyers={flyers.data ?? []} stores={stores.data ?? []} empty={empty} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: space.l, paddingVertical: space.xs },
});
