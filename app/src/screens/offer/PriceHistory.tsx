import type { Day } from '@grocery/core/catalog/day';
import { type HistoryVerdict, readHistory } from '@grocery/core/catalog/history';
import type { Offer } from '@grocery/core/catalog/offer';
import { standingOn } from '@grocery/core/catalog/standing';
import Equal from 'lucide-react-native/icons/equal';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOfferHistory } from '../../data/catalog/offer';
import { useFormats } from '../../i18n/formats';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { radius, space, useColours } from '../../ui/theme';
import { PriceChart } from './PriceChart';

interface Props {
  offer: Offer;
  currency: string;
  today: Day;
}

const glyphs = { lowest: TrendingDown, cheaper: TrendingUp, same: Equal, steady: Equal };

export function PriceHistory({ offer, currency, today }: Props) {
  const { t } = useTranslation();
  const formats = useFormats();
  const colours = useColours();
  const periods = useOfferHistory(offer.id);
  const title = t('offerDetail.history');
  if (!periods.data)
    return periods.failed && <Section title={title} hint={t('offerDetail.historyFailed')} />;

  const when = (count: number) =>
    count === 0 ? t('offerDetail.today') : t('offerDetail.daysAgo', { count });
  function inWords(verdict: HistoryVerdict): string {
    switch (verdict.type) {
      case 'lowest':
        return t('offerDetail.verdict.lowest', { count: verdict.days });
      case 'same':
        return t('offerDetail.verdict.same', { when: when(verdict.daysAgo) });
      case 'cheaper':
        return t('offerDetail.verdict.cheaper', {
          when: when(verdict.daysAgo),
          price: formats.money(verdict.price, currency),
        });
      case 'steady':
        return t('offerDetail.verdict.steady', { days: verdict.days });
      case 'unknown':
        return standingOn(offer, today) === 'ended' ? '' : t('offerDetail.verdict.unknown');
    }
  }

  const { verdict, low, chart } = readHistory(periods.data, offer, today);
  const words = inWords(verdict);
  const isLowest = verdict.type === 'lowest';
  if (!words && !chart) return null;
  return (
    <Section title={title} hint={verdict.type === 'unknown' ? words : undefined}>
      {verdict.type !== 'unknown' && (
        <Row gap="m">
          <View
            style={[styles.sign, { backgroundColor: isLowest ? colours.saving : colours.panel }]}
          >
            <Icon glyph={glyphs[verdict.type]} colour={isLowest ? 'onSaving' : 'text'} />
          </View>
          <View style={styles.words}>
            <Text variant="strong">{words}</Text>
            {low !== null && (
              <Text variant="detail">
                {t('offerDetail.low', { price: formats.money(low, currency) })}
              </Text>
            )}
          </View>
        </Row>
      )}
      {chart && <PriceChart chart={chart} currency={currency} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  sign: { padding: space.s, borderRadius: radius.pill },
  words: { flex: 1 },
});
