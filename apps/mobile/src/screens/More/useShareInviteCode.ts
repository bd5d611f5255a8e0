import { useTranslation } from 'react-i18next';

import { useMembership } from '../../auth/membership';
import { useAdapters } from '../../device/adapters';

export const useShareInviteCode = (): ((code: string) => Promise<unknown>) => {
  const { t } = useTranslation();
  const { sharing } = useAdapters();
  const { business } = useMembership();
  return (code) => sharing.shareText(t('invite.shareText', { business: business.name, code }));
};
