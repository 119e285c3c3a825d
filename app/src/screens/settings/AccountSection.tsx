import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession, useSessionActions } from '../../data/session/hooks';
import { Button } from '../../ui/Button';
import { ErrorText } from '../../ui/ErrorText';
import { Question } from '../../ui/Question';
import { Section } from '../../ui/Section';
import { useAttempt } from './use-attempt';

export function AccountSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { email } = useSession();
  const session = useSessionActions();
  const { busy, error, attempt } = useAttempt();
  const [unsent, setUnsent] = useState(0);
  const signOut = (discardUnsent: boolean) =>
    attempt(session.signOut({ discardUnsent }), ({ unsentCount }) => setUnsent(unsentCount));

  if (email === null) {
    return (
      <Section title={t('account.title')} hint={t('account.why')}>
        <Button
          small
          kind="tinted"
          label={t('account.signInWithEmail')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </Section>
    );
  }
  return (
    <Section title={t('account.title')} hint={t('account.signedInAs', { email })}>
      <Button
        small
        kind="tinted"
        label={t('account.signOut')}
        busy={busy}
        onPress={() => signOut(false)}
      />
      <ErrorText error={error} />
      {unsent > 0 && (
        <Question
          title={t('account.unsent', { count: unsent })}
          text={t('account.unsentHint')}
          error={error}
          answers={[
            {
              kind: 'danger',
              label: t('account.signOutAnyway'),
              busy,
              onPress: () => signOut(true),
            },
          ]}
          onCancel={() => setUnsent(0)}
        />
      )}
    </Section>
  );
}
