import type { Page } from '@playwright/test';

import { readStorage, waitUntilStored } from '../support/device';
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
import { holdRequests } from '../support/network';
import { waitForEmail } from '../support/outbox';
import { createAccount } from '../support/server';
import { answerDialog, getOrderRow, openMoreEntry } from '../support/steps';

const getPermissionSwitch = (page: Page, name: string) => page.getByRole('switch', { name: new RegExp(`^${name}`) });

const openTeam = async (page: Page, session: object) => {
  await openApp(page, session);
  await openMoreEntry(page, 'Team');
};

const startAddingMember = async (page: Page, email: string) => {
  await getButton(page, 'Add member').click();
  await getField(page, 'Email').fill(email);
};

test('an added member is listed with the chosen permissions', async ({ page, store }) => {
  const { login } = await createAccount('Inés Mora');
  await openTeam(page, store.session);

  await startAddingMember(page, login.email);
  await getPermissionSwitch(page, 'Stock').check();
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Inés Mora Orders, Stock Staff')).toBeVisible();
});

test('an added member gets a welcome email with the invitation code', async ({ page, store }) => {
  const { login } = await createAccount('Inés Mora');
  const { invite_code: inviteCode } = await store.api.get('/business/invite-code');
  await openTeam(page, store.session);

  await startAddingMember(page, login.email);
  await getButton(page, 'Save').click();

  expect(await waitForEmail(login.email, 'Welcome to Corner Shop')).toContain(`Invitation code: ${inviteCode}`);
});

test('an email without an account cannot be added', async ({ page, store }) => {
  await openTeam(page, store.session);

  await startAddingMember(page, 'nobody@example.com');
  await getButton(page, 'Save').click();

  await expect(getText(page, /^No available account has this email/)).toBeVisible();
});

test("edited permissions change the tabs of the member's open app", async ({ page, secondPage, store }) => {
  const staff = await store.addStaff(['orders']);
  await openConnectedApp(secondPage, staff.session);
  await openTeam(page, store.session);

  await getButton(page, /^Saúl Prado/).click();
  await getPermissionSwitch(page, 'Orders').uncheck();
  await getPermissionSwitch(page, 'Reports').check();
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Saúl Prado Reports Staff')).toBeVisible();
  await expect(secondPage.getByRole('tab')).toHaveText([/Reports/, /More/]);
});

test('a lost permission closes its open screen and erases its data', async ({ page, store }) => {
  await store.addOrder();
  const staff = await store.addStaff(['orders', 'stock']);
  await openConnectedApp(page, staff.session);
  await getOrderRow(page, 1).click();
  await waitUntilStored(page, 'Av. Amazonas 24');

  await store.api.patch(`/members/${staff.id}`, { permissions: ['stock'] });

  await expect(getHeading(page, 'Catalog')).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toContain('José Muñoz');
});

test('a write whose permission was revoked during the request is refused with a message', async ({ page, store }) => {
  await store.addOrder();
  const staff = await store.addStaff(['orders']);
  const releaseRequests = await holdRequests(page, '**/status');
  await openApp(page, staff.session);
  await getOrderRow(page, 1).click();

  await getButton(page, 'Advance status').click();
  await store.api.patch(`/members/${staff.id}`, { permissions: [] });
  releaseRequests();

  await expect(getText(page, "You don't have permission")).toBeVisible();
});

test('removing a member locks their open app', async ({ page, secondPage, store }) => {
  const staff = await store.addStaff(['orders']);
  await openConnectedApp(secondPage, staff.session);
  await openTeam(page, store.session);

  await getButton(page, /^Saúl Prado/).click();
  await getButton(page, 'Remove member').click();
  await answerDialog(page, 'Remove member');

  await expect(page.getByRole('button', { name: /(Owner|Staff)$/ })).toHaveText([/Olga Mena/]);
  await expect(getHeading(secondPage, 'This account is not linked to a business')).toBeVisible();
});

test('a removed member who is added again returns without signing in', async ({ page, secondPage, store }) => {
  const staff = await store.addStaff(['reports']);
  await openApp(secondPage, staff.session);
  await store.api.delete(`/members/${staff.id}`);
  await expect(getButton(secondPage, 'Check again')).toBeVisible();
  await openTeam(page, store.session);

  await startAddingMember(page, staff.login.email);
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Saúl Prado Orders Staff')).toBeVisible();
  await getButton(secondPage, 'Check again').click();

  await expect(secondPage.getByRole('tab')).toHaveText([/Orders/, /More/]);
});

test('the last owner cannot become staff', async ({ page, store }) => {
  await openTeam(page, store.session);

  await getButton(page, /^Olga Mena/).click();
  await getRadio(page, 'Staff').click();
  await getButton(page, 'Save').click();

  await expect(getText(page, /^The store needs at least one owner/)).toBeVisible();
});
