import { useSnackbar } from '@tendero/ui';
import { useMemo } from 'react';

import { useAdapters } from '../device/adapters';
import { getErrorText } from '../i18n/errorText';

/** Reports the outcome of an action. */
export const useFeedback = () => {
  const { haptics } = useAdapters();
  const showSnackbar = useSnackbar();
  return useMemo(
    () => ({
      showSuccess: (message: string): void => {
        haptics.signalSuccess();
        showSnackbar(message);
      },
      showError: (error: unknown): void => showSnackbar(getErrorText(error)),
    }),
    [haptics, showSnackbar],
  );
};
