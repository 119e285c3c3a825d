import type { Money } from '@grocery/core/catalog/money';
import { useFormats } from '../i18n/formats';
import { Text } from './Text';

interface Props {
  amount: Money;
  currency: string;
  variant?: 'total' | 'price' | 'strong';
}

export function Price({ amount, currency, variant = 'price' }: Props) {
  const formats = useFormats();
  return <Text variant={variant}>{formats.money(amount, currency)}</Text>;
}
