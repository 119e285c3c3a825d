import type { ComponentProps } from 'react';
import { useChangeAnnouncement } from './announcements';
import { Text } from './Text';

interface Props extends ComponentProps<typeof Text> {
  children: string;
}

/** A `Text` that screen readers announce whenever `children` changes. */
export function LiveText(props: Props) {
  useChangeAnnouncement(props.children);
  return <Text {...props} aria-live="polite" />;
}
