import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { LiveText } from './LiveText';
import { radius, useColours } from './theme';

interface Props {
  /** What is counted, for screen readers. */
  name: string;
  value: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ name, value, max, onChange }: Props) {
  const { t } = useTranslation();
  const colours = useColours();
  return (
    <View
      role="group"
      aria-label={t('common.quantityOf', { name })}
      style={[styles.pill, { backgroundColor: colours.panel }]}
    >
      <IconButton
        glyph={Minus}
        label={t('common.fewer', { name })}
        disabled={value <= 1}
        onPress={() => onChange(value - 1)}
      />
      <LiveText variant="strong" style={styles.value}>
        {String(value)}
      </LiveText>
      <IconButton
        glyph={Plus}
        label={t('common.more', { name })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.pill },
  value: {
    minWidth: 20,
    marginHorizontal: -4,
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
    pointerEvents: 'none',
  },
});
