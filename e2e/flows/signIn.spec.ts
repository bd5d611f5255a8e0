import { readStorage, waitUntilStored } from '../support/device';
import { expect, getButton, getField, getHeading, getText, openApp, openConnectedApp, test } from '../support/fixtures';
import { createAccount, createSession, createStore } from '../support/server';
import { getOrderRow, signOut, submitSignIn } from '../support/steps';

const MAX_FAILED_SIGN_IN_COUNT = 10;

test('a wrong password is refused and the email stays in its field', async ({ page, store }) => {
  await page.goto('/');

  await submitSignIn(page, { ...store.login, password: 'not the password' });

  await expect(getText(page, 'Wrong email or password')).toBeVisible();
  await expect(getField(page, 'Email')).toHaveValue(store.login.email);
});

test('too many failed sign-ins say how long to wait', async ({ page, store }) => {
  const wrongLogin = { ...store.login, password: 'not the password' };
  for (let index = 0; index < MAX_FAILED_SIGN_IN_COUNT; index += 1) {
    await expect(createSession(wrongLogin)).rejects.toThrow('401');
  }
  await page.goto('/');

  await submitSignIn(page, store.login);

  await expect(getText(page, /^Too many attempts\. Try again in \d minutes\.$/)).toBeVisible();
});

test('Retry signs in after the server was unreachable', async ({ page, store }) => {
  await page.route('**/auth/login', (route) => route.abort(), { times: 1 });
  await page.goto('/');
  await submitSignIn(page, store.login);
  await expect(getText(page, /^We can't reach the server/)).toBeVisible();

  await getButton(page, 'Retry').click();

  await expect(getHeading(page, 'No orders yet')).toBeVisible();
});

test('an unlinked account is told so and can sign out', async ({ page }) => {
  const { login } = await createAccount('Tomás León');
  await page.goto('/');

  await submitSignIn(page, login);
  await expect(getHeading(page, 'This account is not linked to a business')).toBeVisible();
  await getButton(page, 'Sign out').click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test('the session survives a restart', async ({ page, store }) => {
  await store.addOrder();
  await page.goto('/');
  await submitSignIn(page, store.login);
  await expect(getOrderRow(page, 1)).toBeVisible();

  await page.reload();

  await expect(getOrderRow(page, 1)).toBeVisible();
});

test('a revoked token returns the open app to Sign in', async ({ page, store }) => {
  await openConnectedApp(page, store.session);

  await store.api.post('/auth/logout');

  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test('signing out revokes the token', async ({ page, store }) => {
  await openApp(page, store.session);

  await signOut(page);

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect(() => expect(store.api.get('/auth/me')).rejects.toThrow('401')).toPass();
});

test('the next account on the phone finds nothing of the previous one', async ({ page, store }) => {
  const otherStore = await createStore({ name: 'Other Shop' });
  await otherStore.addProduct({ name: 'Candles' });
  await store.addOrder();
  await openApp(page, store.session);
  await waitUntilStored(page, 'José Muñoz');

  await signOut(page);
  await submitSignIn(page, otherStore.login);

  await expect(getHeading(page, 'No orders yet')).toBeVisible();
  await waitUntilStored(page, 'Candles');
  expect(await readStorage(page)).not.toMatch(/José Muñoz|Apple juice|Corner Shop/);
});

test('staff see only the tabs of their permissions', async ({ page, store }) => {
  const staff = await store.addStaff(['stock', 'reports']);

  await openApp(page, staff.session);

  await expect(page.getByRole('tab')).toHaveText([/Catalog/, /Reports/, /More/]);
});
