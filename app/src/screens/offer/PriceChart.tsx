import type { HistoryChart } from '@grocery/core/catalog/history';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useFormats } from '../../i18n/formats';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { space, useColours } from '../../ui/theme';

const height = 88;
/** Room for the stop at the line's end. */
const margin = 10;

/** Prices as a line that ends in a stop at this offer. It breaks where no price is known. */
export function PriceChart({ chart, currency }: { chart: HistoryChart; currency: string }) {
  const { t } = useTranslation();
  const formats = useFormats();
  const colours = useColours();
  const [width, setWidth] = useState(0);
  const { steps, low, high } = chart;

  const across = (x: number) => margin + x * (width - 2 * margin);
  const down = (y: number) => margin + (1 - y) * (height - 2 * margin);
  const line = steps.map(
    ({ x0, x1, y }, at) =>
      `${steps[at - 1]?.x1 === x0 ? 'L' : 'M'}${across(x0)} ${down(y)}H${across(x1)}`,
  );
  const guides = (low === high ? [0.5] : [0, 1]).map((y) => `M0 ${down(y)}H${width}`);
  const periods = steps.map(({ from, to, price }) =>
    t(from === to ? 'offerDetail.periodOfDay' : 'offerDetail.period', {
      price: formats.money(price, currency),
      from: formats.day(from),
      to: formats.day(to),
    }),
  );
  return (
    <View
      accessible
      role="img"
      aria-label={t('offerDetail.chart', { periods: periods.join('; ') })}
      style={styles.chart}
    >
      <View style={[styles.prices, low === high && styles.onePrice]}>
        {[...new Set([high, low])].map((price) => (
          <Text key={price} variant="detail">
            {formats.money(price, currency)}
          </Text>
        ))}
      </View>
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Svg width={width} height={height}>
          <Path d={guides.join('')} stroke={colours.line} />
          <Path
            d={line.join('')}
            fill="none"
            stroke={colours.action}
            strokeWidth={5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle
            cx={across(1)}
            cy={down(steps.at(-1)?.y ?? 0)}
            r={7}
            fill={colours.ground}
            stroke={colours.action}
            strokeWidth={4}
          />
        </Svg>
        <Row style={styles.days}>
          <Text variant="detail">{formats.day(chart.from)}</Text>
          <Text variant="detail">{formats.day(chart.to)}</Text>
        </Row>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: space.s, marginTop: space.xs },
  prices: { height, alignItems: 'flex-end', justifyContent: 'space-between' },
  onePrice: { justifyContent: 'center' },
  plot: { flex: 1 },
  days: { justifyContent: 'space-between' },
});
