import type { Money } from '@grocery/core/catalog/money';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';
import { Cost } from './Cost';
import { TripLine } from './TripLine';

interface Props {
  mark: ReactNode;
  name: string;
  matchCount: number;
  trip: { total: Money; currency: string; estimated: boolean; unmatched: string[] };
}

/** Below this window width, a full-size total does not fit beside a typical store name. */
const compactWindowWidth = 360;

/** A trip's name, total and count of matched terms. */
export function TripSummary({
  mark,
  name,
  matchCount,
  trip: { total, currency, estimated, unmatched },
}: Props) {
  const { t } = useTranslation();
  const totalVariant = useWindowDimensions().width < compactWindowWidth ? 'price' : 'total';
  return (
    <View style={styles.summary}>
      {/* The total moves under a long name, where it would leave it a few letters a line. */}
      <Row wrap>
        <Row gap="m" style={styles.shrink}>
          {mark}
          <View style={styles.shrink}>
            <Text variant="heading">{name}</Text>
            <Text variant="label" colour="detail">
              {t('trip.matched', { matched: matchCount, count: matchCount + unmatched.length })}
            </Text>
          </View>
        </Row>
        <View style={styles.total}>
          {matchCount > 0 ? (
            <Cost variant={totalVariant} amount={total} currency={currency} estimated={estimated} />
          ) : (
            <Text variant="strong" colour="detail">
              {t('trip.noMatches')}
            </Text>
          )}
        </View>
      </Row>
      {matchCount > 0 && <TripLine unmatched={unmatched} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.m },
  shrink: { flexShrink: 1 },
  total: { marginLeft: 'auto' },
});
