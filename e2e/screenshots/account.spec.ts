import { defineTour } from './capture';
import accounts from '../../dev/accounts.json';
import { getField, openTab } from '../support/fixtures';

defineTour('sign in', async ({ page, texts, capture, pressButton }) => {
  await page.goto('/');
  await getField(page, texts.common.email).waitFor();
  await capture('sign-in');
  await getField(page, texts.common.email).fill(`rosa${Date.now() % 10_000}@example.com`);
  await getField(page, texts.auth.password).fill('not the password');
  await pressButton(texts.auth.signIn);
  await page.getByText(texts.errors.wrong_credentials).waitFor();
  await capture('sign-in-failed');
  await pressButton(texts.auth.forgotPassword);
  await capture('forgot-password');
  await pressButton(texts.auth.sendResetLink);
  await capture('forgot-password-sent');
  await pressButton(texts.auth.backToSignIn);

  await getField(page, texts.common.email).fill(accounts.unlinked.email);
  await getField(page, texts.auth.password).fill(accounts.unlinked.password);
  await page.route('**/auth/login', (route) => route.abort(), { times: 1 });
  await pressButton(texts.auth.signIn);
  await capture('sign-in-unreachable');
  await pressButton(texts.common.retry);
  await page.getByText(texts.auth.unlinkedTitle).waitFor();
  await capture('unlinked');
});

defineTour('more', async ({ page, texts, capture, pressButton, openDemoStore }) => {
  await openDemoStore();
  await openTab(page, texts.tabs.More);
  await capture('more');
  await pressButton(texts.invite.regenerate);
  await capture('regenerate-dialog');
  await pressButton(texts.common.cancel);
  await pressButton(texts.invite.qrCode);
  await capture('qr-code');
});

defineTour('profile', async ({ page, texts, capture, pressButton, openDemoStore }) => {
  await openDemoStore();
  await openTab(page, texts.tabs.More);
  await pressButton(texts.profile.title);
  await capture('profile');
  await pressButton(texts.password.title);
  await pressButton(texts.common.save);
  await capture('change-password');
});

defineTour('team', async ({ page, texts, capture, pressButton, openDemoStore }) => {
  await openDemoStore();
  await openTab(page, texts.tabs.More);
  await pressButton(texts.team.title);
  await capture('team');
  await pressButton(/^Pablo Guerra/);
  await capture('member');
  await pressButton(texts.common.back);
  await pressButton(texts.team.add);
  await getField(page, texts.common.email).fill('nobody@example.com');
  await pressButton(texts.common.save);
  await capture('member-refused');
});
