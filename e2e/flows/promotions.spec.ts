import type { Page } from '@playwright/test';

import { expect, getButton, getField, getRadio, getText, openApp, test } from '../support/fixtures';
import { readPushedTokens } from '../support/outbox';
import { answerDialog, openMoreEntry } from '../support/steps';

const sendPromotion = async (page: Page, body: string) => {
  await getField(page, 'Message').fill(body);
  await getButton(page, 'Send').click();
  await answerDialog(page, 'Send now');
};

test('Send is disabled while no customer can receive notifications', async ({ page, store }) => {
  await store.addCustomer();
  await openApp(page, store.session);
  await openMoreEntry(page, 'Promotions');

  await getField(page, 'Message').fill('Fresh bread');

  await expect(getText(page, 'No customers can receive notifications yet')).toBeVisible();
  await expect(getButton(page, 'Send')).toBeDisabled();
});

test.describe('with two of three customers accepting notifications', () => {
  test.beforeEach(async ({ page, store }) => {
    await store.addCustomer({ city: 'Quito', push_token: 'quito-device' });
    await store.addCustomer({ city: 'Cuenca', push_token: 'cuenca-device' });
    await store.addCustomer({ city: 'Cuenca' });
    await openApp(page, store.session);
    await openMoreEntry(page, 'Promotions');
  });

  test('a promotion moves from queued to sent by itself', async ({ page }) => {
    // The worker can finish before the history loads, so the history repeats the POST's response until it has shown.
    const creation = page.waitForResponse((response) => response.request().method() === 'POST');
    await expect(getText(page, 'No promotions yet')).toBeVisible();
    await page.route('**/promotions', async (route) => {
      if (route.request().method() === 'POST') return route.continue();
      return route.fulfill({ json: { results: [await (await creation).json()], next: null } });
    });

    await sendPromotion(page, 'Fresh bread');
    await expect(getText(page, 'Queued')).toBeVisible();
    await page.unrouteAll({ behavior: 'wait' });

    await expect(getText(page, 'Sent')).toBeVisible();
    await expect(getText(page, /2 of 2 delivered$/)).toBeVisible();
  });

  test('a promotion for one city is pushed only to its customers', async ({ page, store }) => {
    const body = `Write to ${store.login.email} for free delivery`;
    await getRadio(page, 'One city').click();
    await getRadio(page, /^Cuenca/).click();

    await sendPromotion(page, body);

    await expect(getText(page, /Cuenca · 1 of 1 delivered$/)).toBeVisible();
    expect(readPushedTokens(body)).toEqual(['cuenca-device']);
  });

  test('a second promotion must wait, and the remaining time shows', async ({ page }) => {
    await sendPromotion(page, 'Fresh bread');
    await expect(getText(page, /^You can send another in \d+:\d\d$/)).toBeVisible();

    await getField(page, 'Message').fill('Fresh coffee');

    await expect(getButton(page, 'Send')).toBeDisabled();
  });
});
