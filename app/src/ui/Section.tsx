import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from './Divider';
import { Text } from './Text';
import { space } from './theme';

export function Section({
  title,
  hint,
  children,
}: {
  title: string;
  hint?: string;
  children?: ReactNode;
}) {
  return (
    <>
      <View style={styles.section}>
        <View style={styles.head}>
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          {hint ? <Text variant="detail">{hint}</Text> : null}
        </View>
        {children}
      </View>
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.s, padding: space.l },
  head: { gap: 2 },
});
