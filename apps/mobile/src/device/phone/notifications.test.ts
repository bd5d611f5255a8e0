import { Platform } from 'react-native';

import { notifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 'high' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.requireMock('expo-notifications');
const [foregroundHandler] = library.setNotificationHandler.mock.lastCall;
const CONTENT = { title: 'Low stock', body: 'Apple juice: 5 left' };

beforeEach(() => jest.resetAllMocks());

describe('permission', () => {
  it.each([
    ['iOS before the prompt', { status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
    ['Android 13 before the prompt', { status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
    ['a final refusal', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
    ['a grant with notifications turned off', { status: 'denied', granted: true, canAskAgain: true }, 'denied'],
    ['a grant', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  ])('interprets the response for %s', async (_, response, expectedStatus) => {
    library.getPermissionsAsync.mockResolvedValue(response);
    expect(await notifications.permission.getStatus()).toBe(expectedStatus);
  });

  it('creates the Android channel before prompting', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    library.requestPermissionsAsync.mockImplementation(async () => ({
      status: library.setNotificationChannelAsync.mock.calls.length > 0 ? 'granted' : 'denied',
    }));
    expect(await notifications.permission.requestAccess()).toBe('granted');
  });
});

describe('showStockAlert', () => {
  it('posts at once on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    await notifications.showStockAlert(CONTENT);
    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({ content: CONTENT, trigger: null });
  });

  it('posts to a high-importance channel on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await notifications.showStockAlert(CONTENT);
    const [channelId, channel] = library.setNotificationChannelAsync.mock.lastCall;
    expect(channel.importance).toBe('high');
    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({ content: CONTENT, trigger: { channelId } });
  });

  it('shows a banner while the app is open', async () => {
    expect(await foregroundHandler.handleNotification()).toMatchObject({ shouldShowBanner: true });
  });
});

describe('subscribeToTaps', () => {
  const simulateLaunchByTap = () => {
    library.getLastNotificationResponse.mockReturnValue({});
    library.clearLastNotificationResponse.mockImplementation(() => library.getLastNotificationResponse.mockReset());
  };

  const subscribeListener = () => {
    const listener = jest.fn();
    notifications.subscribeToTaps(listener);
    return listener;
  };

  it('reports nothing after an ordinary launch', () => {
    expect(subscribeListener()).not.toHaveBeenCalled();
  });

  it('reports the tap that launched the app', () => {
    simulateLaunchByTap();
    expect(subscribeListener()).toHaveBeenCalledTimes(1);
  });

  it('does not repeat that tap to a later subscriber', () => {
    simulateLaunchByTap();
    subscribeListener();
    expect(subscribeListener()).not.toHaveBeenCalled();
  });

  it('reports a tap while the app is running', () => {
    const listener = subscribeListener();
    library.addNotificationResponseReceivedListener.mock.lastCall[0]({});
    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('removes the native listener on unsubscribe', () => {
    const subscription = { remove: jest.fn() };
    library.addNotificationResponseReceivedListener.mockReturnValue(subscription);
    const unsubscribe = notifications.subscribeToTaps(jest.fn());
    unsubscribe();
    expect(subscription.remove).toHaveBeenCalled();
  });
});
