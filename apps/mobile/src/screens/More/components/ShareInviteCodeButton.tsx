import { Button } from '@tendero/ui';
import { useTranslation } from 'react-i18next';

import { useInviteCode } from '../../../queries/team';
import { useShareInviteCode } from '../useShareInviteCode';

export const ShareInviteCodeButton = () => {
  const { t } = useTranslation();
  const shareCode = useShareInviteCode();
  const code = useInviteCode().data?.invite_code;
  return (
    <Button
      icon="share-variant-outline"
      label={t('invite.shareCode')}
      isDisabled={!code}
      onPress={() => code && shareCode(code)}
    />
  );
};
