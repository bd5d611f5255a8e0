import Constants from 'expo-constants';

const DEVELOPMENT_SERVER_PORT = 8000;

export const getApiUrl = (): string => {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');
  if (__DEV__) {
    const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
    return configuredUrl || `http://${metroHost}:${DEVELOPMENT_SERVER_PORT}`;
  }
  if (!configuredUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// address in a release build, got ${configuredUrl}`);
  }
  return configuredUrl;
};
