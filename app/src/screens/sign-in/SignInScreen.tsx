import type { MergeReport } from '@grocery/core/shopper/merge';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { ScreenProps } from '../../navigation/routes';
import { Screen } from '../../navigation/Screen';
import { space } from '../../ui/theme';
import { useToast } from '../../ui/Toast';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';
import { LeftOut } from './LeftOut';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const toast = useToast();
  const [sentTo, setSentTo] = useState<string | null>(null);
  const [leftOut, setLeftOut] = useState<MergeReport['leftOut'] | null>(null);

  function leave(): void {
    // An account with stores ends onboarding, and with it the screen that she came from.
    if (navigation.getState().routeNames.includes('Tabs')) navigation.popTo('Tabs');
    else navigation.goBack();
  }

  function signedIn(merge: MergeReport | null): void {
    toast({ text: t('account.signedInAs', { email: sentTo }) });
    if (merge && Object.values(merge.leftOut).flat().length > 0) setLeftOut(merge.leftOut);
    else leave();
  }

  function step() {
    if (leftOut) return <LeftOut names={leftOut} onDone={leave} />;
    if (sentTo === null) return <EmailForm onSent={setSentTo} />;
    return <CodeForm email={sentTo} onSignedIn={signedIn} onOtherAddress={() => setSentTo(null)} />;
  }

  return (
    <Screen title={t('account.signIn')}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
        {step()}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ page: { gap: space.l, padding: space.l } });
