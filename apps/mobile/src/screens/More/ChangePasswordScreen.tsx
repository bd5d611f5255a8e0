import { FormLayout, SecondaryText } from '@tendero/ui';
import { FormikProvider } from 'formik';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { object, string } from 'yup';

import { ErrorNotice } from '../../components/ErrorNotice';
import { Screen } from '../../components/Screen';
import { WriteButton } from '../../components/WriteButton';
import { PasswordField } from '../../forms/PasswordField';
import { useForm } from '../../forms/useForm';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useFeedback } from '../../hooks/useFeedback';
import { useChangePassword } from '../../queries/account';

export const ChangePasswordScreen = () => {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const changePassword = useChangePassword();
  const newPasswordInput = useRef<TextInput>(null);

  const form = useForm({
    initialValues: { current_password: '', new_password: '' },
    schema: object({
      current_password: string().required(t('validation.passwordRequired')),
      new_password: string().required(t('fieldErrors.password_too_short')),
    }),
    onSubmit: (values) => changePassword.mutateAsync(values).then(() => showSuccess(t('password.changed'))),
  });
  useDiscardConfirmation({ hasChanges: form.dirty, isFinished: changePassword.isSuccess });

  const footer = (
    <>
      <ErrorNotice error={form.submitError} />
      <WriteButton label={t('common.save')} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );

  return (
    <Screen background="surface" title={t('password.title')}>
      <FormLayout footer={footer}>
        <FormikProvider value={form}>
          <PasswordField
            name="current_password"
            label={t('password.current')}
            autoComplete="current-password"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => newPasswordInput.current?.focus()}
          />
          <PasswordField
            ref={newPasswordInput}
            name="new_password"
            label={t('password.new')}
            autoComplete="new-password"
            enterKeyHint="done"
          />
        </FormikProvider>
        <SecondaryText>{t('password.hint')}</SecondaryText>
      </FormLayout>
    </Screen>
  );
};
