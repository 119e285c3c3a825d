import type { MergeReport } from '@grocery/core/shopper/merge';
import { collections, limits } from '@grocery/core/shopper/records';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';

/** Names what did not fit when this phone's records joined her account's. */
export function LeftOut({ names, onDone }: { names: MergeReport['leftOut']; onDone: () => void }) {
  const { t } = useTranslation();
  return (
    <>
      <Text role="alert">{t('account.leftOut.intro')}</Text>
      {collections
        .filter((collection) => names[collection].length > 0)
        .map((collection) => (
          <View key={collection}>
            <Text variant="strong">
              {t(`account.leftOut.${collection}`, { limit: limits[collection] })}
            </Text>
            <Text selectable>{names[collection].join(', ')}</Text>
          </View>
        ))}
      <Button label={t('status.understood')} onPress={onDone} />
    </>
  );
}
