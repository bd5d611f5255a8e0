import { isOutageError } from '@tendero/api';
import { Button, Icon, SecondaryText, spacing, Text, useColors } from '@tendero/ui';
import { FormikProvider } from 'formik';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';
import { object, string } from 'yup';

import { AuthLayout } from './components/AuthLayout';
import { ErrorNotice } from '../../components/ErrorNotice';
import { EmailField } from '../../forms/EmailField';
import { PasswordField } from '../../forms/PasswordField';
import { createEmailSchema } from '../../forms/schemas';
import { useForm } from '../../forms/useForm';
import { useLanguage } from '../../i18n/language';
import type { ScreenProps } from '../../navigation/routes';
import { useSignIn } from '../../queries/account';

const Brand = () => {
  const { t } = useTranslation();
  return (
    <View style={styles.brand}>
      <View style={[styles.mark, { backgroundColor: useColors().highlight }]}>
        <Icon name="storefront-outline" size={42} color="onHighlight" />
      </View>
      <Text role="heading" variant="display">
        Tendero
      </Text>
      <Text color="onSurfaceVariant">{t('auth.tagline')}</Text>
    </View>
  );
};

export const SignInScreen = ({ navigation }: ScreenProps<'SignIn'>) => {
  const { t } = useTranslation();
  const language = useLanguage();
  const signIn = useSignIn();
  const passwordInput = useRef<TextInput>(null);

  const form = useForm({
    initialValues: { email: '', password: '' },
    schema: object({ email: createEmailSchema(), password: string().required(t('validation.passwordRequired')) }),
    onSubmit: (credentials) => signIn.mutateAsync({ ...credentials, language }),
  });

  return (
    <AuthLayout>
      <View style={styles.form}>
        <Brand />
        <FormikProvider value={form}>
          <EmailField
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => passwordInput.current?.focus()}
          />
          <PasswordField
            ref={passwordInput}
            name="password"
            label={t('auth.password')}
            autoComplete="current-password"
            returnKeyType="go"
            onSubmitEditing={form.submitForm}
          />
        </FormikProvider>
        <ErrorNotice error={form.submitError} onRetry={isOutageError(form.submitError) ? form.submitForm : undefined} />
        <View style={styles.buttons}>
          <Button label={t('auth.signIn')} isLoading={form.isSubmitting} onPress={form.submitForm} />
          <Button
            variant="text"
            label={t('auth.forgotPassword')}
            onPress={() => navigation.navigate('ForgotPassword', { email: form.values.email })}
          />
        </View>
      </View>
      <SecondaryText align="center">{t('auth.accountsIssued')}</SecondaryText>
    </AuthLayout>
  );
};

const styles = StyleSheet.create({
  form: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, paddingVertical: spacing.xl },
  brand: { marginBottom: spacing.lg },
  mark: { width: 72, height: 72, alignItems: 'center', justifyContent: 'center', marginBottom: 18, borderRadius: 20 },
  buttons: { gap: spacing.sm },
});
