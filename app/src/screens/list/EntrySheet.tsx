import { type ListEntry, maxPacks } from '@grocery/core/shopper/records';
import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useListActions } from '../../data/shopper/hooks';
import { useFormats } from '../../i18n/formats';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Stepper } from '../../ui/Stepper';
import { Text } from '../../ui/Text';
import { useRemoveEntry } from './use-remove-entry';
import { entryTitle, useCostText } from './wording';

export function EntrySheet({ entry, onClose }: { entry: ListEntry; onClose: () => void }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useNavigation();
  const { setQuantity } = useListActions();
  const remove = useRemoveEntry();
  const cost = useCostText()(entry);
  const { id, offerId, details, store, validTo } = entry;
  const title = entryTitle(entry);
  const facts = [
    store?.name,
    details?.size && formats.amount(details.size),
    details?.source === 'flyer' && validTo && t('offers.until', { day: formats.weekday(validTo) }),
  ].filter(Boolean);
  const closeAnd = (next: () => void) => () => {
    onClose();
    next();
  };
  return (
    <Sheet title={title} onClose={onClose}>
      {facts.length > 0 && <Text variant="detail">{facts.join(' · ')}</Text>}
      <Row wrap style={styles.apart}>
        <Stepper
          name={title}
          value={entry.quantity}
          max={maxPacks}
          onChange={(quantity) => setQuantity(id, quantity)}
        />
        {cost !== null && <Text variant="total">{cost}</Text>}
      </Row>
      {offerId !== null && (
        <Button
          kind="tinted"
          label={t('list.showOffer')}
          onPress={closeAnd(() => navigation.navigate('Offer', { offerId }))}
        />
      )}
      <Button
        kind="danger"
        glyph={Trash}
        label={t('list.remove')}
        onPress={closeAnd(() => remove(entry))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ apart: { justifyContent: 'space-between' } });
