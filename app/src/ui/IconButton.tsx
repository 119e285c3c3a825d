import { StyleSheet } from 'react-native';
import { type Glyph, Icon } from './Icon';
import { Tap, type TapProps } from './Tap';
import { type Colour, radius, useColours } from './theme';

interface Props extends Omit<TapProps, 'children'> {
  glyph: Glyph;
  /** What a screen reader says. */
  label: string;
  colour?: Colour;
  fill?: Colour;
}

export function IconButton({ glyph, label, colour = 'action', fill, style, ...props }: Props) {
  const colours = useColours();
  return (
    <Tap
      {...props}
      aria-label={label}
      style={[styles.round, fill && { backgroundColor: colours[fill] }, style]}
    >
      <Icon glyph={glyph} colour={colour} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
