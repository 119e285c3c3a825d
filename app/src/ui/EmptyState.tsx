import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { type Glyph, Icon } from './Icon';
import { keyboardScrollProps } from './keyboard';
import { Text } from './Text';
import { radius, space, useColours } from './theme';

interface Props {
  glyph: Glyph;
  title: string;
  text?: string;
  /** What she can do next. */
  children?: ReactNode;
}

/** Stands where a screen has nothing to show: a stop on a line, and the way on. */
export function EmptyState({ glyph, title, text, children }: Props) {
  const colours = useColours();
  return (
    <ScrollView {...keyboardScrollProps} contentContainerStyle={styles.page}>
      <View style={styles.sign}>
        <View style={[styles.line, { backgroundColor: colours.action }]} />
        <View
          style={[styles.stop, { borderColor: colours.action, backgroundColor: colours.ground }]}
        >
          <Icon glyph={glyph} size={32} />
        </View>
      </View>
      <Text role="heading" variant="heading" style={styles.words}>
        {title}
      </Text>
      {text ? (
        <Text colour="detail" style={styles.words}>
          {text}
        </Text>
      ) : null}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.m,
    padding: space.xl,
  },
  sign: { width: 176, alignItems: 'center', justifyContent: 'center', marginBottom: space.xs },
  line: { position: 'absolute', left: 0, right: 0, height: 8, borderRadius: radius.pill },
  stop: {
    width: 84,
    height: 84,
    borderWidth: 8,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  words: { textAlign: 'center', maxWidth: 340 },
});
