import type { Member } from '@tendero/api';
import { IconButton, useConfirmation } from '@tendero/ui';
import { useTranslation } from 'react-i18next';

import { useFeedback } from '../../../hooks/useFeedback';
import { useIsOffline } from '../../../offline/connectivity';
import { useRemoveMember } from '../../../queries/team';

export const RemoveMemberButton = ({ member, onRemoved }: { member: Member; onRemoved: (message: string) => void }) => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const requestConfirmation = useConfirmation();
  const { showError } = useFeedback();
  const removeMember = useRemoveMember();
  const name = member.display_name;

  const handlePress = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('team.removeTitle', { name }),
      message: t('team.removeMessage'),
      confirmLabel: t('team.remove'),
      dismissLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeMember.mutateAsync(member.id).then(() => onRemoved(t('team.removed', { name })), showError);
  };

  return <IconButton icon="trash-can-outline" label={t('team.remove')} isDisabled={isOffline} onPress={handlePress} />;
};
