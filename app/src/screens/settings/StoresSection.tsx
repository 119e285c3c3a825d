import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useChosenStores } from '../../data/catalog/stores';
import { useChangeProfile, useProfile } from '../../data/shopper/hooks';
import { StoreMark } from '../../stores/StoreMark';
import { toggled } from '../../stores/toggled';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { Toggle } from '../../ui/Toggle';
import { Section } from '../../ui/Section';

export function StoresSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { cardStoreIds } = useProfile();
  const changeProfile = useChangeProfile();
  const stores = useChosenStores().data ?? [];
  return (
    <Section title={t('stores.yours')} hint={t('settings.cardsHint')}>
      {stores.map((store) => {
        const hasCard = cardStoreIds.includes(store.id);
        return (
          <Toggle
            key={store.id}
            label={t('settings.haveCardOf', { store: store.name })}
            on={hasCard}
            onChange={() => changeProfile({ cardStoreIds: toggled(cardStoreIds, store.id) })}
          >
            <StoreMark store={store} />
            <View style={styles.name}>
              <Text variant="strong">{store.name}</Text>
              <Text variant="detail">
                {t(hasCard ? 'settings.withCard' : 'settings.withoutCard')}
              </Text>
            </View>
          </Toggle>
        );
      })}
      <Button
        small
        kind="tinted"
        label={t('settings.changeStores')}
        onPress={() => navigation.navigate('Stores')}
      />
    </Section>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 } });
