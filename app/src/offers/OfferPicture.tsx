import type { Category } from '@grocery/core/catalog/category';
import { iconOf } from '@grocery/core/matching/kinds';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../services';
import { aisleColours, radius, useColours } from '../ui/theme';
import { categoryIcons } from './category-icons';
import { Illustration } from './Illustration';

interface Props {
  offer: { imageUrl: string | null; kinds: string[]; category: Category };
  size: number;
  /** As wide as its parent, and `size` high. */
  wide?: boolean;
}

/** The retailer's picture once it has loaded; until then, or without one, an illustration. */
export function OfferPicture({ offer: { imageUrl, kinds, category }, size, wide }: Props) {
  const { api } = useServices();
  const colours = useColours();
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const loaded = loadedUrl === imageUrl;
  const backgroundColor = loaded ? colours.paper : `${aisleColours[category]}26`;
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: wide ? '100%' : size, height: size, backgroundColor }]}
    >
      {!loaded && (
        <Illustration icon={iconOf(kinds) ?? categoryIcons[category]} size={size * 0.66} />
      )}
      {imageUrl ? (
        <Image
          alt=""
          accessibilityLabel=""
          source={api.pictureUrl(imageUrl)}
          recyclingKey={imageUrl}
          // The default, `disk`, decodes the file again each time a list row is recycled.
          cachePolicy="memory-disk"
          contentFit="contain"
          onLoad={() => setLoadedUrl(imageUrl)}
          style={[StyleSheet.absoluteFill, !loaded && styles.waiting]}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    borderRadius: radius.m,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  waiting: { opacity: 0 },
});
