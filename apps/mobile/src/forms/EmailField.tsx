import { useTranslation } from 'react-i18next';

import { FormTextField, type FormTextFieldProps } from './FormTextField';

export const EmailField = (props: Partial<FormTextFieldProps>) => (
  <FormTextField
    name="email"
    label={useTranslation().t('common.email')}
    inputMode="email"
    autoComplete="email"
    autoCapitalize="none"
    autoCorrect={false}
    {...props}
  />
);
