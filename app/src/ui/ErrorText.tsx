import type { TextProps } from 'react-native';
import { useChangeAnnouncement } from './announcements';
import { Text } from './Text';

/** Renders and announces a control's `error` message. Renders nothing if `error` is empty. */
export function ErrorText({ error, style }: { error?: string } & Pick<TextProps, 'style'>) {
  useChangeAnnouncement(error);
  if (!error) return null;
  return (
    <Text role="alert" aria-live="polite" variant="label" colour="danger" style={style}>
      {error}
    </Text>
  );
}
