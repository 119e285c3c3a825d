import type { MergeReport } from '@grocery/core/shopper/merge';
import { codeDigits, codeLifeMinutes, verifyRequestSchema } from '@grocery/core/wire/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSessionActions } from '../../data/session/hooks';
import { failureText } from '../../i18n/failure-text';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useToast } from '../../ui/Toast';

interface Props {
  email: string;
  onSignedIn: (merge: MergeReport | null) => void;
  onOtherAddress: () => void;
}

export function CodeForm({ email, onSignedIn, onOtherAddress }: Props) {
  const { t, i18n } = useTranslation();
  const toast = useToast();
  const session = useSessionActions();
  const form = useForm({
    resolver: zodResolver(verifyRequestSchema, {
      error: () => t('account.badCode', { digits: codeDigits }),
    }),
    defaultValues: { email, code: '' },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'code' });
  const verify = form.handleSubmit(async (request) => {
    const result = await session.verifyCode(request);
    if (result.ok) onSignedIn(result.value);
    else form.setError('code', { message: failureText(t, result.failure) });
  });

  async function sendAgain(): Promise<void> {
    const result = await session.requestCode({ email, locale: i18n.language });
    toast({ text: result.ok ? t('account.sentAgain') : failureText(t, result.failure) });
  }

  return (
    <>
      <Text>{t('account.sent', { email, minutes: codeLifeMinutes })}</Text>
      <TextField
        autoFocus
        label={t('account.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        onSubmitEditing={() => void verify()}
      />
      <Button
        label={t('account.signIn')}
        busy={form.formState.isSubmitting}
        onPress={() => void verify()}
      />
      <Row wrap style={{ justifyContent: 'center' }}>
        <Button
          small
          kind="plain"
          label={t('account.sendAgain')}
          onPress={() => void sendAgain()}
        />
        <Button small kind="plain" label={t('account.otherAddress')} onPress={onOtherAddress} />
      </Row>
    </>
  );
}
