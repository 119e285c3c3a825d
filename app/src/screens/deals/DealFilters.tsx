import { categories, type Category, themes as ownThemes } from '@grocery/core/catalog/category';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useThemes } from '../../data/catalog/themes';
import { StoreFilter } from '../../stores/StoreFilter';
import { Chip, ChipRow } from '../../ui/Chip';
import { aisleColours, space } from '../../ui/theme';

export interface Filter {
  category?: Category;
  theme?: string;
  allStores: boolean;
}

interface Props {
  filter: Filter;
  onChange: (filter: Filter) => void;
}

/** Below this, as on a phone held sideways or with very large text, two lines would crowd the list. */
const twoLinesFromHeight = 440;

export function DealFilters({ filter, onChange }: Props) {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const onOffer = useThemes(filter).data ?? [];
  // A chosen theme keeps its chip after its last offer has gone, so that she can turn it off.
  const themes =
    filter.theme && !onOffer.includes(filter.theme) ? [filter.theme, ...onOffer] : onOffer;

  function themeName(theme: string): string {
    const own = ownThemes.find((each) => each === theme);
    return own ? t(`deals.themes.${own}`) : theme;
  }

  const storeChip = (
    <StoreFilter
      allStores={filter.allStores}
      onChange={(allStores) => onChange({ ...filter, allStores })}
    />
  );
  const categoryChips = [undefined, ...categories].map((category) => (
    <Chip
      key={category ?? 'all'}
      label={category ? t(`deals.categories.${category}`) : t('deals.all')}
      aisleColour={category && aisleColours[category]}
      chosen={category === filter.category}
      onPress={() => onChange({ ...filter, category })}
    />
  ));
  const themeChips = themes.map((theme) => (
    <Chip
      key={theme}
      role="checkbox"
      label={themeName(theme)}
      chosen={theme === filter.theme}
      onPress={() => onChange({ ...filter, theme: theme === filter.theme ? undefined : theme })}
    />
  ));

  if (height / fontScale < twoLinesFromHeight) {
    return (
      <ChipRow label={t('deals.categoriesLabel')}>
        {storeChip}
        {categoryChips}
        {themeChips}
      </ChipRow>
    );
  }
  return (
    <View style={styles.lines}>
      <ChipRow label={t('deals.categoriesLabel')}>{categoryChips}</ChipRow>
      <ChipRow label={t('deals.filtersLabel')}>
        {storeChip}
        {themeChips}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ lines: { paddingVertical: space.xs } });
