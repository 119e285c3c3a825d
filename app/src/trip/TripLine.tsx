import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useBasket } from '../data/shopper/hooks';
import { useColours } from '../ui/theme';

const mostInRow = 25;

function gaugeFor(inRow: number) {
  if (inRow <= 10) return { radius: 6.5, ring: 3, line: 5, pitch: 18 };
  if (inRow <= 16) return { radius: 4.75, ring: 2.5, line: 4, pitch: 16 };
  return { radius: 3.25, ring: 1.5, line: 2, pitch: 13 };
}

/** A stop for each item of her basket, hollow where it has no match. A long line winds back and forth. */
export function TripLine({ unmatched }: { unmatched: readonly string[] }) {
  const colours = useColours();
  const basket = useBasket();
  const [width, setWidth] = useState(0);
  const rows = Math.ceil(basket.length / mostInRow);
  const inRow = Math.ceil(basket.length / rows);
  const { radius, ring, line, pitch } = gaugeFor(inRow);
  const margin = rows > 1 ? pitch / 2 + line : radius + ring / 2;
  const step = (width - 2 * margin) / Math.max(1, inRow - 1);

  const stops = basket.map(({ term }, index) => {
    const row = Math.floor(index / inRow);
    const backwards = row % 2 === 1;
    const place = backwards ? inRow - 1 - (index % inRow) : index % inRow;
    const point = `${margin + place * step} ${(row + 0.5) * pitch}`;
    const bend = `A${pitch / 2} ${pitch / 2} 0 0 ${Number(backwards)} `;
    const approach = index % inRow === 0 ? bend : 'L';
    return {
      point,
      track: `${index === 0 ? 'M' : approach}${point}`,
      stocked: !unmatched.includes(term),
    };
  });
  const track =
    stops.map((stop) => stop.track).join('') + (stops.length === 1 ? `H${width - margin}` : '');
  const half = `a${radius} ${radius} 0 1 0 `;
  const circles = (stocked: boolean) =>
    stops
      .filter((stop) => stop.stocked === stocked)
      .map(({ point }) => `M${point}m${-radius} 0${half}${2 * radius} 0${half}${-2 * radius} 0z`)
      .join('');

  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height: rows * pitch }}
    >
      {width > 0 && (
        <Svg width={width} height={rows * pitch}>
          <Path
            d={track}
            fill="none"
            stroke={colours.action}
            strokeWidth={line}
            strokeLinecap="round"
          />
          <Path
            d={circles(true)}
            fill={colours.action}
            stroke={colours.action}
            strokeWidth={ring}
          />
          <Path
            d={circles(false)}
            fill={colours.ground}
            stroke={colours.outline}
            strokeWidth={ring}
          />
        </Svg>
      )}
    </View>
  );
}
