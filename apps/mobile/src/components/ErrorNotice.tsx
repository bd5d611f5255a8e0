import { Notice } from '@tendero/ui';
import { useTranslation } from 'react-i18next';

import { getErrorText } from '../i18n/errorText';

export const ErrorNotice = ({ error, onRetry }: { error: Error | null; onRetry?: () => unknown }) => {
  const { t } = useTranslation();
  if (!error) return null;
  const action = onRetry && { label: t('common.retry'), onPress: onRetry };
  return <Notice tone="error" message={getErrorText(error)} action={action} />;
};
