import { Linking } from 'react-native';

import { phoneAdapters } from './phone/phoneAdapters';
import { openWhatsAppChat } from './whatsApp';

jest.mock('./phone/camera', () => ({}));
jest.mock('./phone/files', () => ({}));
jest.mock('./phone/NativeDatePicker', () => ({}));
jest.mock('./phone/network', () => ({}));
jest.mock('./phone/notifications', () => ({}));
jest.mock('./phone/photos', () => ({}));

const PHONE = '+593 99 555-0142';

const setSupportedSchemes = (...schemes: string[]) =>
  jest.mocked(Linking.canOpenURL).mockImplementation(async (url) => schemes.some((scheme) => url.startsWith(scheme)));

const openChat = (message?: string) => openWhatsAppChat(phoneAdapters.linking, PHONE, message);

beforeEach(() => jest.mocked(Linking.openURL).mockReset());

describe('where https: opens and whatsapp: does not', () => {
  beforeEach(() => setSupportedSchemes('https:'));

  it('reports that the chat did not open', async () => {
    expect(await openChat()).toBe(false);
  });

  it('does not open the browser', async () => {
    await openChat();
    expect(Linking.openURL).not.toHaveBeenCalled();
  });
});

describe('with WhatsApp installed', () => {
  beforeEach(() => setSupportedSchemes('https:', 'whatsapp:'));

  it('opens wa.me with only the digits of the phone', async () => {
    expect(await openChat()).toBe(true);
    expect(Linking.openURL).toHaveBeenCalledWith('https://wa.me/593995550142');
  });

  it('encodes the message as one query parameter', async () => {
    await openChat('José, #12 & +1');
    expect(Linking.openURL).toHaveBeenCalledWith('https://wa.me/593995550142?text=Jos%C3%A9%2C%20%2312%20%26%20%2B1');
  });

  it('reports a link that the system refuses to open', async () => {
    jest.mocked(Linking.openURL).mockRejectedValue(new Error('Unable to open URL'));
    expect(await openChat()).toBe(false);
  });
});

it('reports that the chat did not open when the scheme query rejects', async () => {
  jest.mocked(Linking.canOpenURL).mockRejectedValue(new Error('Unable to open URL'));
  expect(await openChat()).toBe(false);
});
