import { ActivityIndicator, StyleSheet } from 'react-native';
import { type Glyph, Icon } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Text } from './Text';
import { type Colour, radius, space, useColours } from './theme';

const kinds = {
  main: { fill: 'action', ink: 'onAction' },
  tinted: { fill: 'actionTint', ink: 'action' },
  plain: { fill: null, ink: 'action' },
  done: { fill: 'goodTint', ink: 'good' },
  danger: { fill: 'dangerTint', ink: 'danger' },
} satisfies Record<string, { fill: Colour | null; ink: Colour }>;

export type ButtonKind = keyof typeof kinds;

interface Props extends Omit<TapProps, 'children'> {
  label: string;
  kind?: ButtonKind;
  glyph?: Glyph;
  small?: boolean;
  busy?: boolean;
}

export function Button({
  label,
  kind = 'main',
  glyph,
  small,
  busy = false,
  disabled,
  style,
  ...props
}: Props) {
  const colours = useColours();
  const { fill, ink } = kinds[kind];
  return (
    <Tap
      {...props}
      aria-busy={busy}
      disabled={busy || disabled}
      style={[
        styles.pill,
        !small && styles.large,
        fill && { backgroundColor: colours[fill] },
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colours[ink]} />}
      {!busy && glyph && <Icon glyph={glyph} colour={ink} size={small ? 18 : 20} />}
      <Text variant={small ? 'label' : 'strong'} colour={ink} style={styles.label}>
        {label}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    borderRadius: radius.pill,
    paddingHorizontal: space.l,
    paddingVertical: space.xs,
  },
  large: { minHeight: 52, paddingHorizontal: space.xl },
  label: { flexShrink: 1, textAlign: 'center' },
});
