import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from './theme';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  wrap?: boolean;
}

/** Things side by side, centred on one line. */
export function Row({ gap = 's', wrap, style, ...props }: Props) {
  return (
    <View {...props} style={[styles.row, { columnGap: space[gap] }, wrap && styles.wrap, style]} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap', rowGap: 2 },
});
