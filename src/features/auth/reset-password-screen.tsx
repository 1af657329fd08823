import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, FormTextField, IconTile, Row, showToast, Stack, TextButton } from '@/design';
import { saveSession } from '@/lib/session';
import { showErrorToast } from '@/lib/ui/show-error-toast';
import { useServices } from '@/services';
import { AuthFrame } from './auth-frame';
import { createNewPasswordSchema, createResetCodeSchema } from './auth-schemas';
import { NewPasswordField } from './new-password-field';
import { SubmitErrorCallout } from './submit-error-callout';
import { setSubmitError } from './submit-errors';

export function ResetPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(z.object({ code: createResetCodeSchema(t), newPassword: createNewPasswordSchema(t) })),
    defaultValues: { code: '', newPassword: '' },
  });

  async function signInWithNewPassword(password: string): Promise<void> {
    try {
      await saveSession(services, await services.apiClient.signIn({ body: { email, password } }));
    } catch {
      // The code is used up, so this form cannot be submitted again.
      router.dismissTo('/sign-in');
    }
  }

  const submitForm = handleSubmit(async (values) => {
    try {
      await services.apiClient.resetPassword({ body: { email, ...values } });
      await signInWithNewPassword(values.newPassword);
      showToast(t('auth.changePassword.saved'));
    } catch (error) {
      setSubmitError(setError, error, { reset_code_invalid: 'code' });
    }
  });

  function resendCode(): void {
    services.apiClient
      .requestPasswordReset({ body: { email } })
      .then(() => showToast(t('auth.resetPassword.resent')), showErrorToast);
  }

  return (
    <AuthFrame
      icon={<IconTile icon={MailCheck} tone="brand" size={64} />}
      title={t('auth.resetPassword.title')}
      subtitle={t('auth.resetPassword.subtitle', { email })}
      submitButton={
        <Button label={t('auth.resetPassword.submit')} isLoading={formState.isSubmitting} onPress={submitForm} />
      }
      onBack={() => router.dismissTo('/forgot-password')}
    >
      <SubmitErrorCallout error={formState.errors.root} onRetry={submitForm} />
      <FormTextField
        control={control}
        name="code"
        label={t('auth.fields.code')}
        autoComplete="one-time-code"
        keyboardType="number-pad"
      />
      <Stack gap="xxs">
        <NewPasswordField control={control} name="newPassword" onSubmitEditing={submitForm} />
        <Row justify="flex-end">
          <TextButton label={t('auth.resetPassword.resend')} onPress={resendCode} />
        </Row>
      </Stack>
    </AuthFrame>
  );
}
