import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { type Glyph, Icon } from '../ui/Icon';
import { Tap } from '../ui/Tap';
import { Text } from '../ui/Text';
import { radius, space, useColours } from '../ui/theme';
import { NewsMark } from '../watch/NewsMark';
import type { TabRoutes } from './routes';

const glyphs: Record<keyof TabRoutes, Glyph> = {
  Basket: ShoppingBasket,
  Deals: Tag,
  Flyers: BookOpen,
  List: ListChecks,
  Watched: Bell,
};

// iOS maps neither `tablist` nor `tab` to a trait. VoiceOver reads children of `tabbar` as tabs.
const tabBarRoleProps = Platform.select<ViewProps>({
  ios: { accessibilityRole: 'tabbar' },
  default: { role: 'tablist' },
});

export function TabBar({
  state,
  navigation,
  insets,
  atSide,
}: BottomTabBarProps & { atSide: boolean }) {
  const { t } = useTranslation();
  const colours = useColours();
  const safeAreaPadding = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingTop: atSide ? insets.top + space.s : 0,
  };
  return (
    <View
      {...tabBarRoleProps}
      collapsable={false}
      style={[
        atSide ? styles.side : styles.bottom,
        safeAreaPadding,
        { backgroundColor: colours.bar },
      ]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabRoutes;
        const current = index === state.index;
        const label = t(`common.tabs.${name}`);
        const openTab = () => {
          // `useScrollToTop` in the tab's list listens for this event.
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!current) navigation.navigate(name);
        };
        return (
          <Tap
            key={route.key}
            role="tab"
            aria-selected={current}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={openTab}
            style={atSide ? styles.sideTab : styles.bottomTab}
          >
            <View
              style={[styles.pill, { backgroundColor: current ? colours.saving : colours.bar }]}
            >
              <Icon glyph={glyphs[name]} colour={current ? 'onSaving' : 'onBar'} />
            </View>
            <Text
              variant={atSide ? 'strong' : 'tag'}
              colour={current ? 'onHeader' : 'onBar'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </Text>
            {name === 'Watched' && <NewsMark style={atSide ? undefined : styles.mark} />}
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bottom: { flexDirection: 'row' },
  bottomTab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: space.s },
  side: { width: 208, gap: space.s },
  sideTab: { flexDirection: 'row', alignItems: 'center', gap: space.m, paddingHorizontal: space.l },
  mark: { position: 'absolute', top: 2, right: '50%', marginRight: -30 },
  pill: {
    width: 52,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
