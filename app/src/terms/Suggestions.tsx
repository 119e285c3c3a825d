import { suggestTerms } from '@grocery/core/matching/suggest';
import { normalise } from '@grocery/core/matching/text';
import { readTypedList, typedListText } from '@grocery/core/shopper/typed-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Illustration } from '../offers/Illustration';
import { ChipRow } from '../ui/Chip';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { radius, space, useColours } from '../ui/theme';

const mostShown = 8;

interface Props {
  /** The field's text. In a list parted by commas, the last item is the one being typed. */
  text: string;
  besides: readonly string[];
  /** Gets the text with its last item completed. */
  onChoose: (text: string) => void;
  fallback: ReactNode;
}

export function Suggestions({ text, besides, onChoose, fallback }: Props) {
  const { t, i18n } = useTranslation();
  const colours = useColours();
  const earlier = /\n|[,;] *$/.test(text) ? [] : readTypedList(text);
  const last = earlier.pop();
  if (!last) return fallback;
  const taken = new Set([...besides, ...earlier.map(({ term }) => term)].map(normalise));
  const suggestions = suggestTerms(last.term, i18n.language, mostShown).filter(
    ({ term }) => !taken.has(normalise(term)),
  );
  if (suggestions.length === 0) return fallback;
  return (
    <ChipRow key={last.term} label={t('terms.suggestions')}>
      {suggestions.map(({ term, icon }) => (
        <Tap
          key={term}
          onPress={() => onChoose(typedListText([...earlier, { ...last, term }]))}
          style={styles.target}
        >
          <View style={[styles.pill, { backgroundColor: colours.actionTint }]}>
            <Illustration icon={icon || null} size={22} />
            <Text variant="label" colour="action">
              {term}
            </Text>
          </View>
        </Tap>
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    borderRadius: radius.pill,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
  },
});
