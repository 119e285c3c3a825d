import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { playHaptic } from './haptics';
import { Tap, type TapProps } from './Tap';
import { radius, space, useColours } from './theme';

interface Props extends Pick<TapProps, 'style'> {
  label: string;
  on: boolean;
  onChange: (on: boolean) => void;
  /** Shown before the switch, as part of its target. */
  children?: ReactNode;
}

/** The platform's switch is too small a target, and takes no label beside it. */
export function Toggle({ label, on, onChange, children, style }: Props) {
  const colours = useColours();
  return (
    <Tap
      role="switch"
      aria-label={label}
      aria-checked={on}
      onPress={() => {
        playHaptic('toggle');
        onChange(!on);
      }}
      style={[styles.row, style]}
    >
      {children}
      <View
        style={[
          styles.track,
          on && styles.on,
          { backgroundColor: on ? colours.action : colours.outline },
        ]}
      >
        <View style={[styles.knob, { backgroundColor: colours.onAction }]} />
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.m,
  },
  track: { width: 48, padding: 3, borderRadius: radius.pill },
  on: { alignItems: 'flex-end' },
  knob: { width: 22, height: 22, borderRadius: radius.pill },
});
