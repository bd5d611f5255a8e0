import { Button, EmptyState, IconButton, spacing, Text } from '@tendero/ui';
import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { object } from 'yup';

import { AuthLayout } from './components/AuthLayout';
import { ErrorNotice } from '../../components/ErrorNotice';
import { EmailField } from '../../forms/EmailField';
import { createEmailSchema } from '../../forms/schemas';
import { useForm } from '../../forms/useForm';
import type { ScreenProps } from '../../navigation/routes';
import { useRequestPasswordReset } from '../../queries/account';

export const ForgotPasswordScreen = ({ navigation, route }: ScreenProps<'ForgotPassword'>) => {
  const { t } = useTranslation();
  const requestReset = useRequestPasswordReset();
  const form = useForm({
    initialValues: { email: route.params.email },
    schema: object({ email: createEmailSchema() }),
    onSubmit: (values) => requestReset.mutateAsync(values),
  });

  if (requestReset.isSuccess) {
    const message = t('auth.resetSentMessage', { email: form.values.email.trim() });
    return (
      <AuthLayout>
        <EmptyState icon="email-check-outline" title={t('auth.resetSentTitle')} message={message}>
          <Button label={t('auth.backToSignIn')} onPress={navigation.goBack} />
        </EmptyState>
      </AuthLayout>
    );
  }

  return (
    <AuthLayout>
      <View style={styles.backButton}>
        <IconButton icon="chevron-left" label={t('common.back')} onPress={navigation.goBack} />
      </View>
      <Text role="heading" variant="headline">
        {t('auth.resetTitle')}
      </Text>
      <Text color="onSurfaceVariant">{t('auth.resetMessage')}</Text>
      <FormikProvider value={form}>
        <EmailField enterKeyHint="send" onSubmitEditing={form.submitForm} />
      </FormikProvider>
      <ErrorNotice error={form.submitError} />
      <Button label={t('auth.sendResetLink')} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </AuthLayout>
  );
};

const styles = StyleSheet.create({
  backButton: { marginTop: spacing.xs, marginLeft: spacing.xs - spacing.xl },
});
