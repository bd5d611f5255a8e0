import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField, type FormTextFieldProps } from './FormTextField';

export const PasswordField = (props: FormTextFieldProps) => {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      action={{
        icon: isVisible ? 'eye-off-outline' : 'eye-outline',
        label: isVisible ? t('auth.hidePassword') : t('auth.showPassword'),
        onPress: () => setIsVisible(!isVisible),
      }}
      {...props}
    />
  );
};
