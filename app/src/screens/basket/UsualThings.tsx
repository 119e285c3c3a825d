import { dialectOf, listOf } from '@grocery/core/matching/languages/language';
import { normalise } from '@grocery/core/matching/text';
import type { BasketItem } from '@grocery/core/shopper/records';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useBasketActions } from '../../data/shopper/hooks';
import { TermPicture } from '../../terms/TermPicture';
import { CheckMark } from '../../ui/CheckMark';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';

const threeRowsFromHeight = 720;

interface Props {
  basket: readonly BasketItem[];
  onPick: () => void;
}

/** The way into an empty basket: everyday things, a tap each. */
export function UsualThings({ basket, onPick }: Props) {
  const { t, i18n } = useTranslation();
  const { add, remove } = useBasketActions();
  const { height, fontScale } = useWindowDimensions();
  const columns = fontScale > 1.2 ? 3 : 4;
  const rows = height >= threeRowsFromHeight ? 3 : 2;
  const language = dialectOf(i18n.language)?.language;
  const terms = language ? listOf(language.everyday).slice(0, rows * columns) : [];
  return (
    <View style={styles.page}>
      {basket.length === 0 && (
        <View style={styles.invitation}>
          <Text role="heading" variant="title" style={styles.centred}>
            {t('basket.empty')}
          </Text>
          <Text colour="detail" style={styles.centred}>
            {t('basket.emptyHint')}
          </Text>
        </View>
      )}
      <View role="group" aria-label={t('basket.usual')} style={styles.grid}>
        {terms.map((term) => {
          const item = basket.find((one) => normalise(one.term) === normalise(term));
          const toggle = () => {
            onPick();
            if (item) remove(item.id);
            else add(term);
          };
          return (
            <Tap
              key={term}
              role="checkbox"
              aria-checked={item !== undefined}
              onPress={toggle}
              style={[styles.tile, { width: `${Math.floor(100 / columns)}%` }]}
            >
              <View>
                <TermPicture term={term} size={56} />
                {item && (
                  <View style={styles.check}>
                    <CheckMark checked />
                  </View>
                )}
              </View>
              <Text variant="label" style={styles.centred}>
                {term}
              </Text>
            </Tap>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-end' },
  invitation: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.xs,
    maxWidth: 400,
    padding: space.l,
    paddingBottom: 0,
  },
  centred: { textAlign: 'center' },
  grid: {
    width: '100%',
    maxWidth: 480,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.m,
    paddingVertical: space.l,
    paddingHorizontal: space.s,
  },
  tile: { alignItems: 'center', gap: 2 },
  check: { position: 'absolute', top: -6, right: -8 },
});
