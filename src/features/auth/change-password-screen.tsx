import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  ActionBar,
  Button,
  FormTextField,
  navigateBack,
  Screen,
  ScreenScrollView,
  showToast,
  useDiscardGuard,
} from '@/design';
import { useServices } from '@/services';
import { createNewPasswordSchema, createPasswordSchema } from './auth-schemas';
import { NewPasswordField } from './new-password-field';
import { SubmitErrorCallout } from './submit-error-callout';
import { setSubmitError } from './submit-errors';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const { apiClient } = useServices();
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(
      z.object({ currentPassword: createPasswordSchema(t), newPassword: createNewPasswordSchema(t) }),
    ),
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const { allowLeave } = useDiscardGuard(formState.isDirty);

  const submitForm = handleSubmit(async (body) => {
    try {
      await apiClient.changePassword({ body });
      showToast(t('auth.changePassword.saved'));
      allowLeave();
      navigateBack();
    } catch (error) {
      setSubmitError(setError, error, {
        current_password_incorrect: 'currentPassword',
        password_unchanged: 'newPassword',
      });
    }
  });

  return (
    <Screen header="back" title={t('auth.changePassword.title')} surface="card">
      <ScreenScrollView gap="xl">
        <SubmitErrorCallout error={formState.errors.root} onRetry={submitForm} />
        <FormTextField
          control={control}
          name="currentPassword"
          label={t('auth.fields.currentPassword')}
          isPassword
          autoComplete="current-password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('newPassword')}
        />
        <NewPasswordField control={control} name="newPassword" onSubmitEditing={submitForm} />
      </ScreenScrollView>
      <ActionBar note={t('auth.changePassword.note')}>
        <Button label={t('common.save')} isLoading={formState.isSubmitting} onPress={submitForm} />
      </ActionBar>
    </Screen>
  );
}
