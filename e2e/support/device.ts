/** Drives and reads the preview's stand-ins for the phone. */
import { expect, type Page } from '@playwright/test';

type SimulatedDevice = Window['simulatedDevice'];
type RecordName = 'openedUrls' | 'sharedTexts' | 'copiedTexts' | 'notifications' | 'newOrderHapticCount';

/** Returns matchers that retry until the device's record named `recordName` satisfies them. */
export const expectDeviceRecord = (page: Page, recordName: RecordName) =>
  expect.poll(() => page.evaluate((name) => window.simulatedDevice[name], recordName));

export const denyPermission = (page: Page, permissionName: keyof SimulatedDevice['permissionAnswers']) =>
  page.evaluate((name) => (window.simulatedDevice.permissionAnswers[name] = 'denied'), permissionName);

/** A camera reports `barcode` once for each of the `frameCount` frames that show it. */
export const scanBarcode = async (page: Page, barcode: string, { frameCount = 1 } = {}) => {
  await expect(page.getByTestId('viewfinder')).toBeVisible();
  const frames = Array.from({ length: frameCount }, () => barcode);
  await page.evaluate((codes) => codes.forEach((code) => window.simulatedDevice.scanBarcode(code)), frames);
};

export const readStorage = (page: Page) => page.evaluate(() => Object.values(localStorage).join());

/** The app writes its cache at most once a second, so a test waits for the write before it restarts the app. */
export const waitUntilStored = (page: Page, text: string) => expect.poll(() => readStorage(page)).toContain(text);
