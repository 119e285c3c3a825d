import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { type Colour, useColours } from './theme';

/** Import each glyph from `lucide-react-native/icons/NAME`: the package's index bundles them all. */
export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  colour?: Colour;
  size?: number;
}

export function Icon({ glyph: Drawing, colour = 'text', size = 22 }: Props) {
  const colours = useColours();
  return (
    <View aria-hidden>
      <Drawing color={colours[colour]} size={size} strokeWidth={2.25} />
    </View>
  );
}
