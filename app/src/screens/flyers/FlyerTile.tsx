import type { Flyer } from '@grocery/core/catalog/flyer';
import type { Store } from '@grocery/core/catalog/store';
import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormats } from '../../i18n/formats';
import { useServices } from '../../services';
import { StoreMark } from '../../stores/StoreMark';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { Tap } from '../../ui/Tap';
import { Text } from '../../ui/Text';
import { radius, space, useColours } from '../../ui/theme';

export function FlyerTile({ flyer, store }: { flyer: Flyer; store: Store }) {
  const { t } = useTranslation();
  const { api } = useServices();
  const navigation = useNavigation();
  const formats = useFormats();
  const colours = useColours();
  const [failedUrl, setFailedUrl] = useState<string>();
  const cover = flyer.pages[0]?.thumbnailUrl;
  return (
    <Tap onPress={() => navigation.navigate('Flyer', { flyerId: flyer.id })}>
      <View style={[styles.cover, { backgroundColor: colours.panel, borderColor: colours.line }]}>
        <Icon glyph={BookOpen} colour="outline" size={40} />
        {cover !== undefined && cover !== failedUrl && (
          <Image
            alt=""
            accessibilityLabel=""
            source={api.pictureUrl(cover)}
            contentPosition="top left"
            onError={() => setFailedUrl(cover)}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <Row style={styles.store}>
        <StoreMark store={store} size={24} />
        <Text variant="strong" numberOfLines={2} style={styles.name}>
          {store.name}
        </Text>
      </Row>
      {flyer.title ? (
        <Text variant="detail" colour="text" numberOfLines={2}>
          {flyer.title}
        </Text>
      ) : null}
      <Row wrap>
        <Text variant="detail" colour="text" style={styles.days}>
          {formats.days(flyer.validFrom, flyer.validTo)}
        </Text>
        <Text variant="detail">{t('flyers.pages', { count: flyer.pages.length })}</Text>
      </Row>
    </Tap>
  );
}

const styles = StyleSheet.create({
  cover: {
    aspectRatio: 3 / 4,
    borderWidth: 1,
    borderRadius: radius.m,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  store: { marginTop: space.s, marginBottom: space.xs },
  name: { flex: 1 },
  days: { flexShrink: 1 },
});
