import { Image } from 'expo-image';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { productPictures } from '../../../assets/drawn/product-pictures';
import products from '../../../assets/products.json';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { gradeColours, radius, space, useColours } from '../../ui/theme';
import { type Grade, grades, productFactsIn } from './product-facts';

/** What the bundled file knows of a barcode, or nothing. */
export function Nutrition({ barcode }: { barcode: string | null }) {
  const { t } = useTranslation();
  const colours = useColours();
  const facts = useMemo(() => productFactsIn(products, barcode ?? ''), [barcode]);
  if (!facts) return null;

  const { productName, nutriscoreGrade, imageFront, credit } = facts;
  const picture = imageFront ? productPictures[imageFront] : undefined;
  return (
    <Section title={t('offerDetail.nutrition')}>
      <Row gap="l">
        {picture !== undefined && (
          <Image
            alt={productName}
            accessibilityLabel={productName}
            source={picture}
            contentFit="contain"
            style={[styles.picture, { backgroundColor: colours.paper }]}
          />
        )}
        <View style={styles.words}>
          <Text variant="strong">{productName}</Text>
          <Text variant="detail">
            {nutriscoreGrade
              ? t('offerDetail.nutriScore', { grade: nutriscoreGrade.toUpperCase() })
              : t('offerDetail.noGrade')}
          </Text>
          {nutriscoreGrade && <Scale grade={nutriscoreGrade} />}
        </View>
      </Row>
      {credit ? <Text variant="detail">{credit}</Text> : null}
    </Section>
  );
}

function Scale({ grade }: { grade: Grade }) {
  return (
    <Row aria-hidden gap="xs">
      {grades.map((each) => (
        <View
          key={each}
          style={[
            styles.stop,
            each === grade && styles.reached,
            { backgroundColor: gradeColours[each].fill },
          ]}
        >
          <Text
            variant={each === grade ? 'price' : 'tag'}
            colour={gradeColours[each].ink}
            allowFontScaling={false}
          >
            {each.toUpperCase()}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  picture: { width: 96, height: 96, borderRadius: radius.m },
  words: { flex: 1, gap: space.xs },
  stop: {
    width: 22,
    aspectRatio: 1,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  reached: { width: 40 },
});
