import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { type Colour, fonts, maxFontScale, useColours } from './theme';

const variants = StyleSheet.create({
  total: { fontFamily: fonts.strong, fontSize: 30, lineHeight: 36, fontVariant: ['tabular-nums'] },
  title: { fontFamily: fonts.strong, fontSize: 24, lineHeight: 30 },
  price: { fontFamily: fonts.strong, fontSize: 20, lineHeight: 26, fontVariant: ['tabular-nums'] },
  heading: { fontFamily: fonts.strong, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: fonts.strong, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.strong, fontSize: 14, lineHeight: 19 },
  detail: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  tag: { fontFamily: fonts.strong, fontSize: 12, lineHeight: 16 },
});

interface Props extends TextProps {
  variant?: keyof typeof variants;
  colour?: Colour;
}

export function Text({
  variant = 'body',
  colour = variant === 'detail' ? 'detail' : 'text',
  style,
  ...props
}: Props) {
  const color = useColours()[colour];
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      {...props}
      style={[variants[variant], { color }, style]}
    />
  );
}
