import { zodResolver } from '@hookform/resolvers/zod';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button, IconTile } from '@/design';
import { saveSessionUser, signOut } from '@/lib/session';
import { useServices } from '@/services';
import { AuthFrame } from './auth-frame';
import { createNewPasswordSchema } from './auth-schemas';
import { NewPasswordField } from './new-password-field';
import { SubmitErrorCallout } from './submit-error-callout';
import { setSubmitError } from './submit-errors';

/** The only screen available to a user who signed in with a temporary password. */
export function SetPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(z.object({ newPassword: createNewPasswordSchema(t) })),
    defaultValues: { newPassword: '' },
  });

  const submitForm = handleSubmit(async (body) => {
    try {
      await saveSessionUser(services, await services.apiClient.changePassword({ body }));
    } catch (error) {
      setSubmitError(setError, error, { password_unchanged: 'newPassword' });
    }
  });

  return (
    <AuthFrame
      icon={<IconTile icon={LockKeyhole} tone="brand" size={64} />}
      title={t('auth.setPassword.title')}
      subtitle={t('auth.setPassword.subtitle')}
      submitButton={
        <Button label={t('auth.setPassword.submit')} isLoading={formState.isSubmitting} onPress={submitForm} />
      }
      onBack={() => void signOut(services)}
    >
      <SubmitErrorCallout error={formState.errors.root} onRetry={submitForm} />
      <NewPasswordField control={control} name="newPassword" onSubmitEditing={submitForm} />
    </AuthFrame>
  );
}
