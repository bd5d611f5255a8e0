import { Button, EmptyState, useSnackbar } from '@tendero/ui';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthLayout } from './components/AuthLayout';
import { useSession } from '../../auth/SessionProvider';
import { useFeedback } from '../../hooks/useFeedback';
import { useForegroundEffect } from '../../hooks/useForegroundEffect';
import { useCheckMembership } from '../../queries/account';

export const UnlinkedScreen = () => {
  const { t } = useTranslation();
  const { signOut, refreshMembership } = useSession();
  const { showError } = useFeedback();
  const showSnackbar = useSnackbar();
  const checkMembership = useCheckMembership();

  useEffect(() => void refreshMembership(), [refreshMembership]);
  useForegroundEffect(refreshMembership);

  const handleCheckPress = () =>
    checkMembership.mutateAsync().then(({ member }) => {
      if (!member) showSnackbar(t('auth.stillUnlinked'));
    }, showError);

  return (
    <AuthLayout>
      <EmptyState icon="store-alert-outline" title={t('auth.unlinkedTitle')} message={t('auth.unlinkedMessage')}>
        <Button label={t('auth.checkAgain')} isLoading={checkMembership.isPending} onPress={handleCheckPress} />
        <Button variant="text" label={t('auth.signOut')} onPress={signOut} />
      </EmptyState>
    </AuthLayout>
  );
};
