import { useTranslation } from 'react-i18next';
import { useSession } from '../../data/session/hooks';
import { useChangeProfile } from '../../data/shopper/hooks';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { SessionEnded } from './SessionEnded';
import { StorePicker } from './StorePicker';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t, i18n } = useTranslation();
  const { expired, email } = useSession();
  const changeProfile = useChangeProfile();
  const signIn = () => navigation.navigate('SignIn');
  if (expired) return <SessionEnded onSignIn={signIn} />;
  return (
    <StorePicker
      place="first"
      title={t('stores.welcome')}
      intro={t('stores.intro')}
      doneLabel={t('stores.continue')}
      onDone={(storeIds) => changeProfile({ storeIds, locale: i18n.language })}
    >
      {email === null && (
        <Button small kind="plain" label={t('stores.haveAccount')} onPress={signIn} />
      )}
    </StorePicker>
  );
}
