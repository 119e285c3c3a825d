import type { WatchedItem } from '@grocery/core/shopper/records';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePushPermission } from '../../data/push/PushProvider';
import { useWatchedActions } from '../../data/shopper/hooks';
import { Button } from '../../ui/Button';
import { space } from '../../ui/theme';
import { Toggle } from '../../ui/Toggle';

interface Props extends Pick<ComponentProps<typeof Toggle>, 'children' | 'style'> {
  item: WatchedItem;
}

/** It stays on after a denial: her wish then holds as soon as the phone allows it. */
export function NotifyToggle({ item, ...look }: Props) {
  const { t } = useTranslation();
  const { change } = useWatchedActions();
  const { status, ask } = usePushPermission();
  const turn = (notify: boolean) => {
    change(item.id, { notify });
    if (notify && status === 'unasked') ask();
  };
  return (
    <Toggle
      {...look}
      label={t('watched.notifyOf', { term: item.term })}
      on={item.notify}
      onChange={turn}
    />
  );
}

/** Goes under a toggle that is on, and says what keeps this phone from notifying, if anything does. */
export function PermissionNote() {
  const { t } = useTranslation();
  const { status, ask, openSettings } = usePushPermission();
  if (status !== 'denied' && status !== 'unasked') return null;
  const action =
    status === 'denied'
      ? { label: t('settings.turnOnPush'), onPress: openSettings }
      : { label: t('settings.allowPush'), onPress: ask };
  return <Button small kind="danger" glyph={BellOff} {...action} style={styles.note} />;
}

const styles = StyleSheet.create({
  note: { alignSelf: 'flex-end', marginHorizontal: space.l, marginBottom: space.s },
});
