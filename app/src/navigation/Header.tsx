import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { column, space, useColours } from '../ui/theme';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A tab has Search and Settings, a pushed screen has Back, and the first screen has neither. */
  place?: 'tab' | 'pushed' | 'first';
  /** Icon buttons in the colour `onHeader`. */
  actions?: ReactNode;
  /** Shown in place of the title. */
  field?: ReactNode;
}

export function Header({ title, subtitle, place = 'pushed', actions, field }: HeaderProps) {
  const { t } = useTranslation();
  const colours = useColours();
  const navigation = useNavigation();
  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={{ backgroundColor: colours.header }}>
      <View style={styles.band}>
        {place === 'pushed' && (
          <IconButton
            glyph={ArrowLeft}
            colour="onHeader"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
        <View style={styles.middle}>
          {field ?? (
            <Text
              role="heading"
              variant={place === 'pushed' ? 'heading' : 'title'}
              colour="onHeader"
              numberOfLines={2}
              maxFontSizeMultiplier={1.4}
            >
              {title}
            </Text>
          )}
          {subtitle ? (
            <Text variant="detail" colour="onHeader" maxFontSizeMultiplier={1.4}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
        {place === 'tab' && (
          <>
            <IconButton
              glyph={Search}
              colour="onHeader"
              label={t('common.search')}
              onPress={() => navigation.navigate('Search')}
            />
            <IconButton
              glyph={Settings}
              colour="onHeader"
              label={t('common.settings')}
              onPress={() => navigation.navigate('Settings')}
            />
          </>
        )}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  band: {
    ...column,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.s,
  },
  middle: { flex: 1, padding: space.s },
});
