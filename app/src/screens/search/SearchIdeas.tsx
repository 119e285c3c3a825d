import { normalise } from '@grocery/core/matching/text';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useBasket, useWatched } from '../../data/shopper/hooks';
import { TermPicture } from '../../terms/TermPicture';
import { keyboardScrollProps } from '../../ui/keyboard';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';

interface Props {
  onPick: (term: string) => void;
}

const mostOwnTerms = 8;

/** What a blank search offers: her own terms first, then everyday ones. */
export function SearchIdeas({ onPick }: Props) {
  const { t } = useTranslation();
  const items = [...useBasket(), ...useWatched()].slice(0, mostOwnTerms);
  const own = new Map(items.map(({ term }) => [normalise(term), term]));
  const everyday = t('search.examples')
    .split(', ')
    .filter((term) => !own.has(normalise(term)));
  return (
    <ScrollView {...keyboardScrollProps} contentContainerStyle={styles.page}>
      <Text variant="detail">{t('search.intro')}</Text>
      <Ideas title={t('search.yours')} terms={[...own.values()]} onPick={onPick} />
      <Ideas title={t('search.everyday')} terms={everyday} onPick={onPick} />
    </ScrollView>
  );
}

function Ideas({ title, terms, onPick }: Props & { title: string; terms: string[] }) {
  if (terms.length === 0) return null;
  return (
    <View>
      <Text role="heading" aria-level={2} variant="strong">
        {title}
      </Text>
      <View style={styles.grid}>
        {terms.map((term) => (
          <Tap key={term} onPress={() => onPick(term)} style={styles.idea}>
            <TermPicture term={term} size={44} />
            <Text numberOfLines={2} style={styles.term}>
              {term}
            </Text>
          </Tap>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.l, padding: space.l },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.m, paddingTop: space.m },
  idea: {
    width: '50%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingRight: space.s,
  },
  term: { flex: 1 },
});
