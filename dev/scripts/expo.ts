import type { Environment } from './processes';

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

export const getExpoEnvironment = (environment: Environment = {}): NodeJS.ProcessEnv => ({
  // The project uses none of Expo's hosted services, so its CLI never needs the internet.
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Expo would otherwise write a tsconfig.json into each workspace; the root's covers them.
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  // Headless mode has no debugger window, QR code or keyboard commands.
  EXPO_UNSTABLE_HEADLESS: '1',
  ...process.env,
  ...environment,
});
