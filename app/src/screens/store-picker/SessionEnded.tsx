import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession, useSessionActions } from '../../data/session/hooks';
import { Screen } from '../../navigation/Screen';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Question } from '../../ui/Question';

/** The server no longer knows this phone. Her records are neither sent nor wiped until she says. */
export function SessionEnded({ onSignIn }: { onSignIn: () => void }) {
  const { t } = useTranslation();
  const { email } = useSession();
  const session = useSessionActions();
  const [asking, setAsking] = useState(false);
  return (
    <Screen place="first" title={t('account.ended.title')}>
      <EmptyState
        glyph={KeyRound}
        title={t('account.ended.kept')}
        text={t('account.ended.question')}
      >
        {email !== null && <Button label={t('account.ended.signIn')} onPress={onSignIn} />}
        <Button
          kind={email === null ? 'main' : 'tinted'}
          label={t('account.ended.carryOver')}
          onPress={() => void session.carryOver()}
        />
        <Button kind="plain" label={t('account.ended.afresh')} onPress={() => setAsking(true)} />
      </EmptyState>
      {asking && (
        <Question
          title={t('account.ended.afresh')}
          text={t('account.ended.afreshWarning')}
          answers={[
            {
              kind: 'danger',
              label: t('account.ended.discard'),
              onPress: () => void session.startAfresh(),
            },
          ]}
          onCancel={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}
