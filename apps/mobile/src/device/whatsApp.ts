import type { DeviceAdapters } from './adapters';

/** Resolves to false if WhatsApp is not installed or the chat could not be opened. */
export const openWhatsAppChat = async (
  linking: DeviceAdapters['linking'],
  phone: string,
  message?: string,
): Promise<boolean> => {
  try {
    // A browser opens any https: link, so only WhatsApp's own scheme shows that it is installed.
    if (!(await linking.canOpenURL('whatsapp://send'))) return false;
    const query = message ? `?text=${encodeURIComponent(message)}` : '';
    await linking.openURL(`https://wa.me/${phone.replace(/\D/g, '')}${query}`);
    return true;
  } catch {
    return false;
  }
};
