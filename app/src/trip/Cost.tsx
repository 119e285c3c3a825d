import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Price } from '../ui/Price';
import { Text } from '../ui/Text';

/** A price, marked as "about" where it rests on the weight of loose goods. */
export function Cost({
  estimated,
  ...price
}: ComponentProps<typeof Price> & { estimated: boolean }) {
  const { t } = useTranslation();
  return (
    <View style={styles.cost}>
      {estimated && (
        <Text variant="tag" colour="detail">
          {t('trip.about')}
        </Text>
      )}
      <Price {...price} />
    </View>
  );
}

const styles = StyleSheet.create({ cost: { alignItems: 'flex-end' } });
