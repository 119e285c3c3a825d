import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { type Glyph, Icon } from './Icon';
import { Tap } from './Tap';
import { Text } from './Text';
import { column, radius, space, useColours } from './theme';

interface Props {
  label: string;
  chosen: boolean;
  onPress: () => void;
  /** `radio` for one of several, `checkbox` for a filter that stands alone. */
  role?: 'radio' | 'checkbox';
  aisleColour?: string;
  glyph?: Glyph;
}

export function Chip({ label, chosen, onPress, role = 'radio', aisleColour, glyph }: Props) {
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
        {glyph && <Icon glyph={glyph} colour={chosen ? chosenInk : 'text'} size={16} />}
        <Text variant="label" colour={chosen ? chosenInk : 'text'} style={styles.label}>
          {label}
        </Text>
      </View>
    </Tap>
  );
}

const wrapsFromHeight = 560;

/** One line of chips that scrolls sideways. In a wide window it wraps, as a mouse cannot swipe. */
export function ChipRow({ label, children }: { label: string; children: ReactNode }) {
  const { width, height } = useWindowDimensions();
  if (width >= column.maxWidth && height >= wrapsFromHeight) {
    return (
      <View role="group" aria-label={label} style={[styles.row, styles.wrapped]}>
        {children}
      </View>
    );
  }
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
  wrapped: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 0 },
});
