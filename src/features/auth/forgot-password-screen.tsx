import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, IconTile } from '@/design';
import { useServices } from '@/services';
import { AuthFrame } from './auth-frame';
import { createEmailSchema } from './auth-schemas';
import { EmailField } from './email-field';
import { SubmitErrorCallout } from './submit-error-callout';
import { setSubmitError } from './submit-errors';

export function ForgotPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const { apiClient } = useServices();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(z.object({ email: createEmailSchema(t) })),
    defaultValues: { email },
  });

  const submitForm = handleSubmit(async (body) => {
    try {
      await apiClient.requestPasswordReset({ body });
      router.push({ pathname: '/reset-password', params: body });
    } catch (error) {
      setSubmitError(setError, error);
    }
  });

  return (
    <AuthFrame
      icon={<IconTile icon={KeyRound} tone="brand" size={64} />}
      title={t('auth.forgotPassword.title')}
      subtitle={t('auth.forgotPassword.subtitle')}
      note={t('auth.forgotPassword.noMailbox')}
      submitButton={
        <Button label={t('auth.forgotPassword.submit')} isLoading={formState.isSubmitting} onPress={submitForm} />
      }
      onBack={() => router.dismissTo('/sign-in')}
    >
      <SubmitErrorCallout error={formState.errors.root} onRetry={submitForm} />
      <EmailField control={control} name="email" returnKeyType="send" onSubmitEditing={submitForm} />
    </AuthFrame>
  );
}
