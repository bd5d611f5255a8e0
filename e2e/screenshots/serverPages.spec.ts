import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { defineTour } from './capture';
import { runPython } from '../../dev/scripts/processes';
import { createStore } from '../support/server';
import { API_URL, DATA_DIRECTORY, SERVER_ENVIRONMENT } from '../support/stack';

const SUBMIT_SELECTOR = '[type=submit]';

/** Returns the HTML of each kind of email, addressed to the owner of a new store. */
const renderEmails = async (language: string) => {
  const { email } = (await createStore()).login;
  const outputDirectory = path.join(DATA_DIRECTORY, 'emails', email);
  runPython(['manage.py', 'render_emails', email, language, outputDirectory], SERVER_ENVIRONMENT);
  return Object.fromEntries(
    readdirSync(outputDirectory).map((fileName) => [
      path.parse(fileName).name,
      readFileSync(path.join(outputDirectory, fileName), 'utf8'),
    ]),
  );
};

const createAdministrator = () => {
  const login = { email: `admin-${Date.now()}@example.com`, password: crypto.randomUUID() };
  runPython(
    ['manage.py', 'createsuperuser', '--no-input', '--verbosity=0', '--name=Ana Torres', '--email', login.email],
    {
      ...SERVER_ENVIRONMENT,
      DJANGO_SUPERUSER_PASSWORD: login.password,
    },
  );
  return login;
};

defineTour('emails', async ({ page, language, capture }) => {
  for (const [kind, html] of Object.entries(await renderEmails(language))) {
    await page.setContent(html);
    await capture(`email-${kind}`);
  }
});

defineTour('password pages', async ({ page, language, capture }) => {
  await page.setContent((await renderEmails(language)).reset_password!);
  const resetUrl = (await page.getByRole('link').first().getAttribute('href'))!;
  const submitPassword = async (password: string) => {
    for (const field of await page.locator('[type=password]').all()) await field.fill(password);
    await page.click(SUBMIT_SELECTOR);
  };

  await page.goto(resetUrl);
  await capture('password-form');
  await submitPassword('1234');
  await capture('password-refused');
  await submitPassword(crypto.randomUUID());
  await capture('password-saved');
  await page.goto(resetUrl);
  await capture('password-expired');
});

defineTour('admin', async ({ page, language, capture }) => {
  const { email, password } = createAdministrator();
  await page.goto(`${API_URL}/admin/`);
  await capture('admin-sign-in');
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.click(SUBMIT_SELECTOR);
  await capture('admin');
  for (const modelName of ['account', 'business', 'member']) {
    await page.goto(`${API_URL}/admin/accounts/${modelName}/`);
    await capture(`admin-${modelName}-list`);
    await page.goto(`${API_URL}/admin/accounts/${modelName}/add/`);
    await capture(`admin-${modelName}-new`);
  }
});
