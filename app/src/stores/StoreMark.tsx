import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../services';
import { Text } from '../ui/Text';
import { aisleColours, radius, useColours } from '../ui/theme';

const fills = Object.values(aisleColours);

function fillFor(name: string): string | undefined {
  const sum = Array.from(name).reduce((total, letter) => total + (letter.codePointAt(0) ?? 0), 0);
  return fills[sum % fills.length];
}

interface Props {
  store: { name: string; logoUrl?: string | null };
  size?: number;
}

/** A store's logo, or its initial where it has none. The name always stands beside it. */
export function StoreMark({ store: { name, logoUrl }, size = 40 }: Props) {
  const { api } = useServices();
  const colours = useColours();
  const [failedUrl, setFailedUrl] = useState<string>();
  const logo = logoUrl === failedUrl ? null : logoUrl;
  return (
    <View
      aria-hidden
      style={[
        styles.round,
        { width: size, height: size, backgroundColor: logo ? colours.paper : fillFor(name) },
      ]}
    >
      {logo ? (
        <Image
          alt=""
          accessibilityLabel=""
          source={api.pictureUrl(logo)}
          recyclingKey={logo}
          cachePolicy="memory-disk"
          contentFit="contain"
          onError={() => setFailedUrl(logo)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Text
          variant="strong"
          colour="onHeader"
          allowFontScaling={false}
          style={{ fontSize: size * 0.55, lineHeight: size }}
        >
          {Array.from(name.toUpperCase())[0]}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  round: {
    borderRadius: radius.pill,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
