import { useTranslation } from 'react-i18next';
import { usePushPermission } from '../../data/push/PushProvider';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Section';

export function NotificationSection() {
  const { t } = useTranslation();
  const { status, ask, openSettings } = usePushPermission();
  return (
    <Section
      title={t('settings.notifications')}
      hint={status ? t(`settings.push.${status}`) : undefined}
    >
      {status === 'unasked' && (
        <Button small kind="tinted" label={t('settings.allowPush')} onPress={ask} />
      )}
      {status === 'denied' && (
        <Button small kind="tinted" label={t('settings.turnOnPush')} onPress={openSettings} />
      )}
    </Section>
  );
}
