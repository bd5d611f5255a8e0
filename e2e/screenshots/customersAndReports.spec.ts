import { defineTour } from './capture';
import { getCurrentDay, shiftDay } from '../../apps/mobile/src/format/days';
import { getField, openTab } from '../support/fixtures';

defineTour('customers', async ({ page, texts, capture, pressButton, openDemoStore }) => {
  await openDemoStore();
  await openTab(page, texts.tabs.Customers);
  await capture('customers');
  await pressButton(/^Camila Núñez/);
  await capture('customer');
  await page.evaluate(() => (window.simulatedDevice.isWhatsAppInstalled = false));
  await pressButton('WhatsApp');
  await capture('whatsapp-unavailable');
});

defineTour('promotions', async ({ page, texts, capture, pressButton, openDemoStore }) => {
  const message = 'Fresh bread and coffee are 15% off until noon. Order now and we deliver within the hour.';
  await openDemoStore();
  await openTab(page, texts.tabs.More);
  await pressButton(texts.promotions.title);
  await getField(page, texts.promotions.message).fill(message);
  await capture('promotions');
  await page.getByRole('radio', { name: texts.promotions.oneCity }).click();
  await capture('promotion-city-sheet');
  await page.getByRole('radio', { name: 'Quito' }).click();
  await pressButton(texts.promotions.send);
  await capture('promotion-dialog');
  await pressButton(texts.common.cancel);
  await getField(page, texts.promotions.message).fill(`${message} ${message}`);
  await capture('promotion-too-long');
});

defineTour('reports', async ({ page, texts, capture, pressButton, openDemoStore }) => {
  await openDemoStore();
  await openTab(page, texts.tabs.Reports);
  await capture('reports');
  await page.getByRole('radio', { name: texts.dates.custom }).click();
  await page.getByRole('radio', { name: texts.dates.lastMonth }).click();
  await capture('reports-last-month');
  await page.getByRole('radio', { name: texts.dates.lastMonth }).click();
  await pressButton(new RegExp(`^${texts.dates.date_from}: `));
  await page.getByLabel(texts.dates.date_from, { exact: true }).fill(shiftDay(getCurrentDay(0), -150));
  await pressButton(texts.dates.apply);
  await capture('reports-by-month');
  await page.getByText(texts.reports.topProducts).evaluate((heading) => heading.scrollIntoView());
  await capture('reports-top-products');
  await page.route(/reports\/exports/, (route) =>
    route.fulfill({ json: { id: 'job', status: 'queued', progress_percent: 40 } }),
  );
  await pressButton(texts.reports.export);
  await capture('reports-export');
});
