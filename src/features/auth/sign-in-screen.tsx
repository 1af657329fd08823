import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, Callout, FormTextField, Logo, Row, Stack, TextButton } from '@/design';
import { getProblemMessage } from '@/lib/api';
import { saveSession, useSessionStore } from '@/lib/session';
import { useServices } from '@/services';
import { AuthFrame } from './auth-frame';
import { createEmailSchema, createPasswordSchema } from './auth-schemas';
import { EmailField } from './email-field';
import { SubmitErrorCallout } from './submit-error-callout';
import { setSubmitError } from './submit-errors';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { control, formState, getValues, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(z.object({ email: createEmailSchema(t), password: createPasswordSchema(t) })),
    defaultValues: { email: '', password: '' },
  });
  const signOutReason = useSessionStore((state) => (formState.isSubmitted ? null : state.signOutReason));

  const submitForm = handleSubmit(async (body) => {
    try {
      await saveSession(services, await services.apiClient.signIn({ body }));
    } catch (error) {
      setSubmitError(setError, error, { credentials_invalid: 'password' });
    }
  });

  function openForgotPassword(): void {
    router.push({ pathname: '/forgot-password', params: { email: getValues('email') } });
  }

  return (
    <AuthFrame
      icon={<Logo size={64} />}
      title={t('auth.signIn.title')}
      subtitle={t('auth.signIn.subtitle')}
      note={t('auth.signIn.noAccount')}
      submitButton={<Button label={t('auth.signIn.submit')} isLoading={formState.isSubmitting} onPress={submitForm} />}
    >
      {signOutReason === 'deactivated' && (
        <Callout tone="critical" message={getProblemMessage('account_deactivated')} />
      )}
      {signOutReason === 'expired' && <Callout tone="info" message={t('auth.signIn.sessionExpired')} />}
      <SubmitErrorCallout error={formState.errors.root} onRetry={submitForm} />
      <EmailField
        control={control}
        name="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <Stack gap="xxs">
        <FormTextField
          control={control}
          name="password"
          label={t('auth.fields.password')}
          isPassword
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
        <Row justify="flex-end">
          <TextButton label={t('auth.signIn.forgotPassword')} onPress={openForgotPassword} />
        </Row>
      </Stack>
    </AuthFrame>
  );
}
