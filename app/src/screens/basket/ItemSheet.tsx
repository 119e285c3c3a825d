import type { BasketItem } from '@grocery/core/shopper/records';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash-2';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useBasketActions } from '../../data/shopper/hooks';
import { refusalText } from '../../i18n/refusal-text';
import { termFault } from '../../terms/term-faults';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { LiveText } from '../../ui/LiveText';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';
import { useRemoveItem } from './use-remove-item';

interface Props {
  item: BasketItem;
  index: number;
  count: number;
  onClose: () => void;
}

/** Renames an item, and does with buttons what dragging and swiping do. */
export function ItemSheet({ item, index, count, onClose }: Props) {
  const { t } = useTranslation();
  const { rename, move } = useBasketActions();
  const remove = useRemoveItem();
  const form = useForm({ defaultValues: { term: item.term } });
  const {
    field: { value, onChange },
    fieldState: { error, isDirty },
  } = useController({
    control: form.control,
    name: 'term',
    rules: { validate: (term) => termFault(t, term) },
  });

  const finish = () =>
    void form.handleSubmit(({ term }) => {
      const refusal = isDirty ? rename(item.id, term) : null;
      if (refusal)
        form.setError('term', { message: refusalText(t, { ...refusal, name: term.trim() }) });
      else onClose();
    })();

  return (
    // Closing keeps a new name. One that cannot be kept is dropped only once she has seen why.
    <Sheet title={item.term} onClose={error ? onClose : finish}>
      <TextField
        label={t('basket.name')}
        value={value}
        error={error?.message}
        autoCapitalize="none"
        autoComplete="off"
        enterKeyHint="done"
        onChangeText={onChange}
        onSubmitEditing={finish}
      />
      <Row>
        <LiveText style={styles.fill}>
          {t('basket.place', { place: index + 1, total: count })}
        </LiveText>
        <IconButton
          glyph={ArrowUp}
          fill="actionTint"
          label={t('basket.moveUp')}
          disabled={index === 0}
          onPress={() => move(item.id, index - 1)}
        />
        <IconButton
          glyph={ArrowDown}
          fill="actionTint"
          label={t('basket.moveDown')}
          disabled={index === count - 1}
          onPress={() => move(item.id, index + 1)}
        />
      </Row>
      <Button label={t('basket.done')} onPress={finish} />
      <Button
        kind="danger"
        glyph={Trash}
        label={t('basket.remove')}
        onPress={() => {
          onClose();
          remove(item);
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
