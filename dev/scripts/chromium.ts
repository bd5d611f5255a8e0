import { execFileSync } from 'node:child_process';

// Chromium preloads its address bar popups for each new window, which takes more CPU time than starting the app.
// This list replaces Playwright's own, so it repeats PaintHolding, which drops input after a navigation.
const DISABLED_FEATURES = ['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup', 'PaintHolding'];

const findChromium = (): string =>
  execFileSync('sh', ['-c', 'command -v chromium || command -v chromium-browser || command -v google-chrome'], {
    encoding: 'utf8',
  }).trim();

export const getChromiumLaunchOptions = (): { executablePath: string; args: string[] } => ({
  executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
  args: [`--disable-features=${DISABLED_FEATURES.join()}`],
});
