import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { column, space, type Tone, tones, useColours } from './theme';

interface Props {
  glyph: Glyph;
  text: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

/** A full-width notice about the state of a screen. */
export function Banner({ glyph, text, tone = 'plain', action }: Props) {
  const colours = useColours();
  const { fill, ink } = tones[tone];
  return (
    <View role={tone === 'danger' ? 'alert' : 'status'} style={{ backgroundColor: colours[fill] }}>
      <View style={styles.row}>
        <Icon glyph={glyph} colour={ink} size={18} />
        <Text variant="label" colour={ink} style={styles.text}>
          {text}
        </Text>
        {action && <Button small kind="plain" {...action} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    ...column,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
  },
  text: { flex: 1, paddingVertical: space.s },
  action: { maxWidth: '45%', paddingHorizontal: space.xs },
});
