import type { Day } from '@grocery/core/catalog/day';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../i18n/formats';
import { Chip, ChipRow } from '../../ui/Chip';
import { space } from '../../ui/theme';

interface Props {
  /** Undefined for today. */
  day: Day | undefined;
  laterDays: readonly Day[];
  onChange: (day: Day | undefined) => void;
}

export function DayChoice({ day, laterDays, onChange }: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  return (
    <View style={styles.days}>
      <ChipRow label={t('comparison.day')}>
        <Chip
          label={t('comparison.today')}
          chosen={day === undefined}
          onPress={() => onChange(undefined)}
        />
        {laterDays.map((later, index) => (
          <Chip
            key={later}
            label={index === 0 ? t('comparison.tomorrow') : formats.weekday(later)}
            chosen={later === day}
            onPress={() => onChange(later)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ days: { paddingVertical: space.s } });
