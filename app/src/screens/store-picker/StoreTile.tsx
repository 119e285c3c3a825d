import type { Store } from '@grocery/core/catalog/store';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../i18n/formats';
import { StoreMark } from '../../stores/StoreMark';
import { CheckMark } from '../../ui/CheckMark';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { radius, space, useColours } from '../../ui/theme';

interface Props {
  store: Store;
  km: number | null;
  chosen: boolean;
  onPress: () => void;
}

export function StoreTile({ store, km, chosen, onPress }: Props) {
  const colours = useColours();
  const formats = useFormats();
  const look = chosen
    ? { backgroundColor: colours.actionTint, borderColor: colours.action }
    : { backgroundColor: colours.panel, borderColor: colours.panel };
  return (
    <Tap role="checkbox" aria-checked={chosen} onPress={onPress} style={[styles.tile, look]}>
      <StoreMark store={store} size={60} />
      <View>
        <Text variant="strong" numberOfLines={3} style={styles.words}>
          {store.name}
        </Text>
        {km !== null && (
          <Text variant="detail" style={styles.words}>
            {formats.distance(km)}
          </Text>
        )}
      </View>
      <View style={styles.check}>
        <CheckMark checked={chosen} />
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.s,
    paddingVertical: space.l,
    paddingHorizontal: space.s,
    borderWidth: 2,
    borderRadius: radius.l,
  },
  words: { textAlign: 'center' },
  check: { position: 'absolute', top: space.s, right: space.s },
});
