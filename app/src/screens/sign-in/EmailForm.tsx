import { codeRequestSchema } from '@grocery/core/wire/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSession, useSessionActions } from '../../data/session/hooks';
import { failureText } from '../../i18n/failure-text';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';

export function EmailForm({ onSent }: { onSent: (email: string) => void }) {
  const { t, i18n } = useTranslation();
  const session = useSessionActions();
  const form = useForm({
    resolver: zodResolver(codeRequestSchema, { error: () => t('account.badEmail') }),
    defaultValues: { email: useSession().email ?? '' },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'email' });
  const send = form.handleSubmit(async ({ email }) => {
    const result = await session.requestCode({ email, locale: i18n.language });
    if (result.ok) onSent(email);
    else form.setError('email', { message: failureText(t, result.failure) });
  });
  return (
    <>
      <Text>{t('account.why')}</Text>
      <TextField
        autoFocus
        label={t('account.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        value={field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
        onSubmitEditing={() => void send()}
      />
      <Button
        label={t('account.sendCode')}
        busy={form.formState.isSubmitting}
        onPress={() => void send()}
      />
    </>
  );
}
