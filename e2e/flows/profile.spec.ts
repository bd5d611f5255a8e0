import type { Page } from '@playwright/test';

import {
  expect,
  getButton,
  getField,
  getHeading,
  getRadio,
  getText,
  openApp,
  openConnectedApp,
  test,
} from '../support/fixtures';
import { waitForEmail } from '../support/outbox';
import { createSession } from '../support/server';
import { fillFields, openMoreEntry, saveSheet, submitSignIn } from '../support/steps';

const NEW_PASSWORD = 'seven green avocados';

const submitPasswordChange = async (page: Page, currentPassword: string) => {
  await getButton(page, 'Change password').click();
  await fillFields(page, { 'Current password': currentPassword, 'New password': NEW_PASSWORD });
  await getButton(page, 'Save').click();
};

test('a forgotten password is replaced through the emailed link', async ({ page, secondPage, store }) => {
  const { email } = store.login;
  await page.goto('/');
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send link').click();
  const [resetUrl] = (await waitForEmail(email, 'Reset your Tendero password')).match(/^http\S+/m)!;

  await secondPage.goto(resetUrl);
  await fillFields(secondPage, { 'New password': NEW_PASSWORD, 'Repeat the password': NEW_PASSWORD });
  await getButton(secondPage, 'Save password').click();
  await expect(getHeading(secondPage, 'Password saved')).toBeVisible();

  await getButton(page, 'Back to sign in').click();
  await submitSignIn(page, { email, password: NEW_PASSWORD });
  await expect(getHeading(page, 'No orders yet')).toBeVisible();
});

test.describe('in Profile', () => {
  test.beforeEach(async ({ page, store }) => {
    await openApp(page, store.session);
    await openMoreEntry(page, 'Profile');
  });

  test('a changed password is accepted at the next sign-in', async ({ page, store }) => {
    await submitPasswordChange(page, store.login.password);

    await expect(getText(page, 'Password changed')).toBeVisible();
    await expect(createSession({ ...store.login, password: NEW_PASSWORD })).resolves.toHaveProperty('token');
  });

  test('changing the password signs out only the other phones', async ({ page, secondPage, store }) => {
    await openConnectedApp(secondPage, await createSession(store.login));

    await submitPasswordChange(page, store.login.password);

    await expect(getButton(secondPage, 'Sign in')).toBeVisible();
    await expect(getHeading(page, 'Profile')).toBeVisible();
  });

  test('a wrong current password is refused beside its field', async ({ page }) => {
    await submitPasswordChange(page, 'not the password');

    await expect(getText(page, 'This is not your current password')).toBeVisible();
  });

  test('the chosen language applies at once and survives a restart', async ({ page }) => {
    await getRadio(page, 'Español').click();
    await expect(getHeading(page, 'Perfil')).toBeVisible();

    await page.reload();

    await expect(getHeading(page, 'Pedidos')).toBeVisible();
  });

  test('an edited name shows in More', async ({ page }) => {
    await getButton(page, 'Edit name').click();
    await getField(page, 'Your name').fill('Olga Mena Ruiz');
    await saveSheet(page);
    await getButton(page, 'Back').click();

    await expect(getText(page, 'Olga Mena Ruiz · Owner')).toBeVisible();
  });
});
