import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { radius, useColours } from './theme';

/** The picture of a checkbox. The row that holds it is the control. */
export function CheckMark({ checked }: { checked: boolean }) {
  const colours = useColours();
  const look = checked
    ? { backgroundColor: colours.action, borderColor: colours.action }
    : { borderColor: colours.outline };
  return (
    <View style={[styles.ring, look]}>
      {checked && <Icon glyph={Check} colour="onAction" size={16} />}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 26,
    height: 26,
    borderWidth: 2,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
