import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { radius, space, type Tone, tones, useColours } from './theme';

export function Tag({ label, tone = 'plain' }: { label: string; tone?: Tone }) {
  const colours = useColours();
  const { fill, ink } = tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colours[fill] }]}>
      <Text variant="tag" colour={ink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexShrink: 1,
    borderRadius: radius.m,
    paddingHorizontal: space.s,
    paddingVertical: 2,
  },
});
