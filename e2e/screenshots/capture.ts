import path from 'node:path';

import type { Page } from '@playwright/test';
import axe from 'axe-core';

import { en } from '../../apps/mobile/src/i18n/en';
import { es } from '../../apps/mobile/src/i18n/es';
import accounts from '../../dev/accounts.json';
import { OUTPUT_DIRECTORY } from '../../dev/scripts/processes';
import { expect, getButton, openApp, test } from '../support/fixtures';
import { createSession } from '../support/server';

const SETTLE_TIME_MS = 700;
const PHONES = [
  { width: 320, height: 640, insets: { top: 24, bottom: 0 } },
  { width: 390, height: 844, insets: { top: 44, bottom: 24 } },
];

const findSeriousViolations = async (page: Page) => {
  await page.evaluate(axe.source);
  // These rules concern a browser's keyboard focus, which hidden screens and scroll views do not have on a phone.
  const rules = { 'aria-hidden-focus': { enabled: false }, 'scrollable-region-focusable': { enabled: false } };
  const { violations } = await page.evaluate((options) => window.axe.run(options), { rules });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
};

/** Saves the current screen at each size in each theme, and scans it for accessibility faults. */
const captureScreen = async (page: Page, language: string, name: string) => {
  const devTools = await page.context().newCDPSession(page);
  for (const { insets, ...viewport } of PHONES) {
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    // An open sheet misses a change of insets that coincides with a resize.
    if ((await page.getByRole('dialog').count()) > 0) await page.waitForTimeout(SETTLE_TIME_MS);
    await page.setViewportSize(viewport);
    await page.waitForTimeout(SETTLE_TIME_MS);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.evaluate(
        () => new Promise((resolve) => requestAnimationFrame(() => requestIdleCallback(resolve, { timeout: 500 }))),
      );
      const variantName = `${language}-${colorScheme}-${viewport.width}`;
      const directory = path.join(OUTPUT_DIRECTORY, 'screenshots', variantName);
      await page.screenshot({
        path: path.join(directory, `${name}.png`),
        animations: 'disabled',
        style: '.system-banner { display: none }',
      });
      expect.soft(await findSeriousViolations(page), `${variantName}/${name}`).toEqual([]);
    }
  }
};

interface Tour {
  page: Page;
  language: string;
  texts: typeof en;
  capture: (name: string) => Promise<void>;
  pressButton: (name: string | RegExp) => Promise<void>;
  openDemoStore: (account?: keyof typeof accounts) => Promise<void>;
}

/** Declares a walk through some screens, once per language. */
export const defineTour = (title: string, runTour: (tour: Tour) => Promise<void>) => {
  for (const [language, texts] of Object.entries({ en, es })) {
    test.describe(`@${language}`, () => {
      test.use({ locale: language, deviceScaleFactor: 1.5 });
      test(title, async ({ page }) => {
        test.setTimeout(600_000);
        await runTour({
          page,
          language,
          texts,
          capture: (name) => captureScreen(page, language, name),
          pressButton: (name) => getButton(page, name).click(),
          openDemoStore: async (account = 'owner') => openApp(page, await createSession(accounts[account])),
        });
      });
    });
  }
};
