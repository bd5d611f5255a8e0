import { useConfirmation } from '@tendero/ui';
import { useTranslation } from 'react-i18next';

import { useFeedback } from './useFeedback';
import { useAdapters } from '../device/adapters';
import { openWhatsAppChat } from '../device/whatsApp';

/** Opens a chat or a call with an E.164 `phone`, and offers to copy the number when the device cannot. */
export const useContactActions = () => {
  const { t } = useTranslation();
  const { linking, sharing } = useAdapters();
  const requestConfirmation = useConfirmation();
  const { showSuccess } = useFeedback();

  const offerToCopyNumber = async (title: string, phone: string): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title,
      message: t('contact.copyMessage', { phone }),
      confirmLabel: t('contact.copyNumber'),
      dismissLabel: t('common.close'),
    });
    if (!isConfirmed) return;
    await sharing.copyText(phone);
    showSuccess(t('contact.numberCopied'));
  };

  return {
    openWhatsApp: async (phone: string, message?: string): Promise<void> => {
      const isOpened = await openWhatsAppChat(linking, phone, message);
      if (!isOpened) await offerToCopyNumber(t('contact.whatsAppUnavailable'), phone);
    },
    startCall: (phone: string): Promise<unknown> =>
      linking.openURL(`tel:${phone}`).catch(() => offerToCopyNumber(t('contact.callUnavailable'), phone)),
  };
};
