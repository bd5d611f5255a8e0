import type { Environment } from './processes';

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

const hasDisplay = process.platform !== 'linux' || Boolean(process.env.DISPLAY ?? process.env.WAYLAND_DISPLAY);

/** The project uses none of Expo's hosted services, so its CLI never needs the internet. */
export const getExpoEnvironment = (environment: Environment = {}): NodeJS.ProcessEnv => ({
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  ...(hasDisplay ? {} : { EXPO_UNSTABLE_HEADLESS: '1' }),
  ...process.env,
  ...environment,
});
