import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { KeyboardAvoidingView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Divider } from '../ui/Divider';
import { useIsKeyboardVisible } from '../ui/keyboard';
import { column, space, useColours } from '../ui/theme';
import { ToastOutlet } from '../ui/Toast';
import { Header, type HeaderProps } from './Header';
import { StatusBanners } from './StatusBanners';

interface Props extends HeaderProps {
  /** The main action, kept at the bottom. */
  footer?: ReactNode;
  /** Lets the content use all of a wide window. */
  fullWidth?: boolean;
  children: ReactNode;
}

/** Below this window height divided by font scale, a footer above the keyboard covers the text field. */
const minHeightForFooterWithKeyboard = 480;

/** The frame of every screen: header, content clear of the keyboard and system bars, and footer. */
export function Screen({ footer, fullWidth, children, ...header }: Props) {
  const colours = useColours();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isFooterHidden = isKeyboardVisible && height / fontScale < minHeightForFooterWithKeyboard;
  const { title } = header;
  const isTab = header.place === 'tab';
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, for which SafeAreaView already adds padding.
      keyboardVerticalOffset={isTab ? 0 : -insets.bottom}
      style={[styles.fill, { backgroundColor: colours.ground }]}
    >
      <Header {...header} />
      <StatusBanners />
      <SafeAreaView
        role="main"
        edges={isTab ? ['left', 'right'] : ['left', 'right', 'bottom']}
        style={styles.fill}
      >
        <View style={[styles.fill, !fullWidth && column]}>
          {children}
          {focused && <ToastOutlet />}
        </View>
        {footer && !isFooterHidden ? (
          <>
            <Divider />
            <View style={styles.footer}>{footer}</View>
          </>
        ) : null}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { ...column, gap: space.s, paddingHorizontal: space.l, paddingVertical: space.m },
});
