import type { TextProps } from 'react-native';
import { Text } from './Text';

/** What went wrong, beside the control that it concerns. Shows nothing without an error. */
export function ErrorText({ error, style }: { error?: string } & Pick<TextProps, 'style'>) {
  if (!error) return null;
  return (
    <Text role="alert" aria-live="polite" variant="label" colour="danger" style={style}>
      {error}
    </Text>
  );
}
