import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Tap } from './Tap';
import { Text } from './Text';
import { radius, space, useColours } from './theme';

interface Props {
  label: string;
  chosen: boolean;
  onPress: () => void;
  /** `radio` for one of several, `checkbox` for a filter that stands alone. */
  role?: 'radio' | 'checkbox';
  aisleColour?: string;
}

export function Chip({ label, chosen, onPress, role = 'radio', aisleColour }: Props) {
  const colours = useColours();
  const chosenInk = aisleColour ? 'onHeader' : 'onAction';
  return (
    <Tap role={role} aria-checked={chosen} onPress={onPress} style={styles.target}>
      <View
        style={[
          styles.pill,
          { backgroundColor: chosen ? (aisleColour ?? colours.action) : colours.panel },
        ]}
      >
        {aisleColour && (
          <View
            style={[
              styles.stop,
              {
                borderColor: chosen ? colours.onHeader : aisleColour,
                backgroundColor: chosen ? aisleColour : colours.paper,
              },
            ]}
          />
        )}
        <Text variant="label" colour={chosen ? chosenInk : 'text'} style={styles.label}>
          {label}
        </Text>
      </View>
    </Tap>
  );
}

/** One line of chips that scrolls sideways. */
export function ChipRow({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View role="group" aria-label={label}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radius.pill,
    paddingHorizontal: 14,
    paddingVertical: space.s,
  },
  stop: { width: 14, height: 14, borderRadius: radius.pill, borderWidth: 4 },
  label: { flexShrink: 1 },
  row: { gap: space.s, paddingHorizontal: space.l },
});
