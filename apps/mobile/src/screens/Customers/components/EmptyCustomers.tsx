import { EmptyState } from '@tendero/ui';
import { useTranslation } from 'react-i18next';

import { useIsOwner } from '../../../auth/membership';
import { NoMatchState } from '../../../components/NoMatchState';
import { ShareInviteCodeButton } from '../../More/components/ShareInviteCodeButton';

export const EmptyCustomers = ({ search, onClear }: { search: string; onClear: () => void }) => {
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  if (search) return <NoMatchState title={t('customers.noMatch')} onClear={onClear} />;
  return (
    <EmptyState icon="account-group-outline" title={t('customers.emptyTitle')} message={t('customers.emptyMessage')}>
      {isOwner && <ShareInviteCodeButton />}
    </EmptyState>
  );
};
