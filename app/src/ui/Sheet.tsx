import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { column, radius, space, useColours } from './theme';

interface Props {
  title: string;
  /** Also called by Android's back button, Escape and a tap outside. */
  onClose: () => void;
  children: ReactNode;
}

/** A panel over the bottom of the screen, open for as long as it is rendered. */
export function Sheet({ title, onClose, children }: Props) {
  const { t } = useTranslation();
  const colours = useColours();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.scrim,
          { backgroundColor: colours.scrim, paddingTop: insets.top + space.xxl },
        ]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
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
