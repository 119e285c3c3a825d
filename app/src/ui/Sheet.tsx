import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { column, radius, space, useColours } from './theme';

interface Props {
  title: string;
  /** Also called by Android's back button, VoiceOver's escape gesture, Escape and a tap outside. */
  onClose: () => void;
  children: ReactNode;
}

/** A panel over the bottom of the screen, open for as long as it is rendered. */
export function Sheet({ title, onClose, children }: Props) {
  const { t } = useTranslation();
  const colours = useColours();
  const insets = useSafeAreaInsets();
  // KeyboardAvoidingView does not account for a keyboard that was open before it mounted.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      // The iOS default is portrait only, which would rotate a landscape screen.
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[
          styles.scrim,
          { backgroundColor: colours.scrim, paddingTop: insets.top + space.xxl },
        ]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          // A flattened view has no native children, so their escape gesture would not reach it.
          collapsable={false}
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            {
              backgroundColor: colours.ground,
              borderColor: colours.line,
              paddingBottom: insets.bottom,
            },
          ]}
        >
          <View style={styles.head}>
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton glyph={X} colour="detail" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    ...column,
    maxWidth: 560,
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.l,
    borderTopRightRadius: radius.l,
  },
  head: { flexDirection: 'row', alignItems: 'center', padding: space.s, paddingLeft: space.l },
  title: { flex: 1 },
  body: { gap: space.m, padding: space.l, paddingTop: 0 },
});
