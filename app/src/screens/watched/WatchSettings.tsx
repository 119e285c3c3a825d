import type { WatchedItem } from '@grocery/core/shopper/records';
import Store from 'lucide-react-native/icons/store';
import Target from 'lucide-react-native/icons/target';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { Divider } from '../../ui/Divider';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { NotifyToggle, PermissionNote } from './NotifyToggle';
import { ScopeSheet } from './ScopeSheet';
import { TargetSheet } from './TargetSheet';
import { useWatchSettings } from './use-watch-settings';

export function WatchSettings({ item }: { item: WatchedItem }) {
  const { t } = useTranslation();
  const { pricing, scopeText, targetText } = useWatchSettings(item);
  const [sheet, setSheet] = useState<'scope' | 'target' | null>(null);
  const close = () => setSheet(null);
  return (
    <View>
      <NotifyToggle item={item} style={styles.toggle}>
        <Text variant="strong" style={styles.shrinks}>
          {t('watched.notify')}
        </Text>
      </NotifyToggle>
      {item.notify && <PermissionNote />}
      <View style={styles.buttons}>
        <Button
          small
          kind="tinted"
          glyph={Store}
          label={scopeText}
          onPress={() => setSheet('scope')}
          style={styles.button}
        />
        <Button
          small
          kind="tinted"
          glyph={Target}
          label={targetText ?? t('watched.target')}
          disabled={!pricing}
          onPress={() => setSheet('target')}
          style={styles.button}
        />
      </View>
      <Divider />
      {sheet === 'scope' && <ScopeSheet item={item} onClose={close} />}
      {sheet === 'target' && pricing && <TargetSheet item={item} {...pricing} onClose={close} />}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: { paddingHorizontal: space.l, paddingVertical: space.m },
  shrinks: { flexShrink: 1 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingBottom: space.m,
  },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.s },
});
