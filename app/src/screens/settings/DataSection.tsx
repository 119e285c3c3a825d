import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSessionActions } from '../../data/session/hooks';
import { useServices } from '../../services';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { Question } from '../../ui/Question';
import { useToast } from '../../ui/Toast';
import { Section } from '../../ui/Section';
import { useAttempt } from './use-attempt';

export function DataSection() {
  const { t } = useTranslation();
  const toast = useToast();
  const { share } = useServices();
  const session = useSessionActions();
  const exporting = useAttempt();
  const deleting = useAttempt();
  const [asking, setAsking] = useState(false);

  const exportData = () =>
    exporting.attempt(session.exportData(), (data) => {
      share
        .json('grocery-deals-data.json', JSON.stringify(data, null, 2))
        .catch(() => toast({ text: t('common.shareFailed') }));
    });
  const deleteAccount = () =>
    deleting.attempt(session.deleteAccount(), () => toast({ text: t('settings.deleted') }));

  return (
    <Section title={t('settings.data')}>
      <Button
        small
        kind="tinted"
        label={t('settings.export')}
        busy={exporting.busy}
        onPress={exportData}
      />
      <ErrorText error={exporting.error} />
      <Button small kind="danger" label={t('settings.delete')} onPress={() => setAsking(true)} />
      {asking && (
        <Question
          title={t('settings.deleteQuestion')}
          text={t('settings.deleteWarning')}
          error={deleting.error}
          answers={[
            {
              kind: 'danger',
              label: t('settings.deleteConfirm'),
              busy: deleting.busy,
              onPress: deleteAccount,
            },
          ]}
          onCancel={() => setAsking(false)}
        />
      )}
    </Section>
  );
}
