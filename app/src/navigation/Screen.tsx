import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Divider } from '../ui/Divider';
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

/** The frame of every screen: header, content clear of the keyboard and system bars, and footer. */
export function Screen({ footer, fullWidth, children, ...header }: Props) {
  const colours = useColours();
  const navigation = useNavigation();
  const focused = useIsFocused();
  const { title, place } = header;
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colours.ground }]}
    >
      <Header {...header} />
      <StatusBanners />
      <SafeAreaView
        role="main"
        edges={place === 'tab' ? ['left', 'right'] : ['left', 'right', 'bottom']}
        style={styles.fill}
      >
        <View style={[styles.fill, !fullWidth && column]}>
          {children}
          {focused && <ToastOutlet />}
        </View>
        {footer ? (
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
