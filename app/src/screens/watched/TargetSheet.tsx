import {
  convertToDisplayPrice,
  convertToStoredPrice,
  getDisplayUnit,
} from '@grocery/core/catalog/display-unit';
import type { Measure } from '@grocery/core/catalog/measure';
import { readTypedMoney, typedMoneyText } from '@grocery/core/catalog/money';
import type { WatchedItem } from '@grocery/core/shopper/records';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWatchedActions } from '../../data/shopper/hooks';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Row } from '../../ui/Row';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';

interface Props {
  item: WatchedItem;
  currency: string;
  measure: Measure;
  onClose: () => void;
}

const examplePrice = 399;

export function TargetSheet({ item: { id, target }, currency, measure, onClose }: Props) {
  const { t, i18n } = useTranslation();
  const { change } = useWatchedActions();
  const formatPriceInput = (price: number) => typedMoneyText(price, currency, i18n.language);
  const unit = getDisplayUnit(measure, i18n.language);
  const initialPrice =
    target?.per === 'unit' ? convertToDisplayPrice(target.price, unit) : target?.price;
  const form = useForm({
    defaultValues: {
      text: initialPrice ? formatPriceInput(initialPrice) : '',
      per: target?.per ?? 'pack',
    },
  });
  const {
    control,
    formState: { isDirty, errors },
  } = form;
  const { value: text, onChange: setText } = useController({ control, name: 'text' }).field;
  const { value: per, onChange: setPer } = useController({ control, name: 'per' }).field;

  const finish = (next: WatchedItem['target']) => {
    change(id, { target: next });
    onClose();
  };
  const save = () =>
    void form.handleSubmit((typed) => {
      const price = readTypedMoney(typed.text, currency);
      if (price && typed.per === 'unit')
        finish({ price: convertToStoredPrice(price, unit), per: 'unit' });
      else if (price) finish({ price, per: 'pack' });
      else if (typed.text.trim() === '') finish(null);
      else
        form.setError('text', {
          message: t('watched.targetFault', { example: formatPriceInput(examplePrice) }),
        });
    })();

  return (
    // Closing keeps a typed price. One that cannot be kept is dropped only once she has seen why.
    <Sheet title={t('watched.target')} onClose={isDirty && !errors.text ? save : onClose}>
      <Text variant="detail">{t('watched.targetHint')}</Text>
      <TextField
        label={t('watched.targetField', { currency })}
        value={text}
        error={errors.text?.message}
        inputMode="decimal"
        enterKeyHint="done"
        onChangeText={setText}
        onSubmitEditing={save}
      />
      <Row wrap role="radiogroup" aria-label={t('watched.target')}>
        <Chip
          label={t('watched.per.pack')}
          chosen={per === 'pack'}
          onPress={() => setPer('pack')}
        />
        <Chip
          label={t(`watched.per.${unit.name}`)}
          chosen={per === 'unit'}
          onPress={() => setPer('unit')}
        />
      </Row>
      <Button label={t('watched.saveTarget')} onPress={save} />
      {target && (
        <Button kind="plain" label={t('watched.removeTarget')} onPress={() => finish(null)} />
      )}
    </Sheet>
  );
}
