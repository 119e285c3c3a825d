import type { WatchedItem } from '@grocery/core/shopper/records';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStores } from '../../data/catalog/stores';
import { useProfile, useWatchedActions } from '../../data/shopper/hooks';
import { StoreMark } from '../../stores/StoreMark';
import { toggled } from '../../stores/toggled';
import { Button } from '../../ui/Button';
import { CheckMark } from '../../ui/CheckMark';
import { Divider } from '../../ui/Divider';
import { Sheet } from '../../ui/Sheet';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';

export function ScopeSheet({
  item: { id, storeIds },
  onClose,
}: {
  item: WatchedItem;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  const { change } = useWatchedActions();
  // A store that she no longer shops at keeps its row when she unticks it.
  const [offeredIds] = useState([...useProfile().storeIds, ...storeIds]);
  const stores = useStores().data?.filter((store) => offeredIds.includes(store.id));
  return (
    <Sheet title={t('watched.stores')} onClose={onClose}>
      <View>
        <Choice
          label={t('watched.myStores')}
          checked={storeIds.length === 0}
          onPress={() => change(id, { storeIds: [] })}
        />
        <Divider />
        {stores?.map((store) => (
          <Choice
            key={store.id}
            label={store.name}
            checked={storeIds.includes(store.id)}
            onPress={() => change(id, { storeIds: toggled(storeIds, store.id) })}
          >
            <StoreMark store={store} size={32} />
          </Choice>
        ))}
      </View>
      <Button label={t('watched.done')} onPress={onClose} />
    </Sheet>
  );
}

interface ChoiceProps {
  label: string;
  checked: boolean;
  onPress: () => void;
  children?: ReactNode;
}

function Choice({ label, checked, onPress, children }: ChoiceProps) {
  return (
    <Tap
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      onPress={onPress}
      style={styles.choice}
    >
      {children}
      <Text variant="strong" style={styles.label}>
        {label}
      </Text>
      <CheckMark checked={checked} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  choice: { flexDirection: 'row', alignItems: 'center', gap: space.m, paddingVertical: space.m },
  label: { flex: 1 },
});
