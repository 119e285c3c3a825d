import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useChosenStores } from '../../data/catalog/stores';
import { StoreMark } from '../../stores/StoreMark';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';

const mostMarks = 3;

export function ComparedStores() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stores = useChosenStores().data ?? [];
  const names = stores.map(({ name }) => name).join(', ');
  return (
    <Tap
      accessibilityHint={t('comparison.changeStores')}
      onPress={() => navigation.navigate('Stores')}
      style={styles.row}
    >
      <View style={styles.marks}>
        {stores.slice(0, mostMarks).map((store) => (
          <StoreMark key={store.id} store={store} size={24} />
        ))}
        {stores.length > mostMarks && <Text variant="label">+{stores.length - mostMarks}</Text>}
      </View>
      <Text variant="detail" numberOfLines={2} style={styles.names}>
        {names || t('basket.yourStores')}
      </Text>
      <Text variant="label" colour="action">
        {t('basket.change')}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.s, paddingHorizontal: space.l },
  marks: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  names: { flex: 1 },
});
