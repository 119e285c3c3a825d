import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useCatchUp } from '../data/catalog/status';
import { useWatched } from '../data/shopper/hooks';
import { useNow } from '../data/use-now';
import { Text } from '../ui/Text';
import { radius, space, useColours } from '../ui/theme';
import { newsCount } from './news-count';

/** The count of new offers on the Watched tab. */
export function NewsMark({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation();
  const colours = useColours();
  const number = newsCount(useWatched(), useNow());

  // Sync can bring news before the catalogue has heard of the import behind it.
  const catchUp = useCatchUp();
  useEffect(() => {
    if (number) catchUp();
  }, [number, catchUp]);

  if (!number) return null;
  return (
    <View
      role="img"
      aria-label={t('watched.newCount', { number })}
      style={[styles.mark, { backgroundColor: colours.paper, borderColor: colours.bar }, style]}
    >
      <Text variant="tag" colour="onSaving" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderWidth: 2,
    borderRadius: radius.pill,
  },
});
