import type { Schemas } from '@tendero/api';
import { buildErrorResponse, type CannedResponses } from '@tendero/api/testing/cannedServer';
import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildInventoryReport,
  buildOrderEvent,
  buildOwner,
  buildPage,
  buildProduct,
  buildSalesReport,
  buildStaff,
  createBuilder,
} from '../../testing/builders';
import {
  advanceTime,
  chooseOption,
  getButton,
  getHeading,
  getTexts,
  openTab,
  pressButton,
  pressElement,
  queryButton,
} from '../../testing/interactions';
import { launchApp } from '../../testing/testApp';

const openReports = async (responses: CannedResponses = {}, member = buildOwner()) => {
  const app = await launchApp(responses, member);
  await openTab('Reports');
  return app;
};

const getFigureLine = (label: string) => screen.getByText(label).parent;

/** The chart draws its bars only once it has a width. */
const layOutChart = async () => {
  const measuredViews = screen.getByRole('img', { name: /^Daily sales/ }).queryAll(({ props }) => 'onLayout' in props);
  for (const view of measuredViews) await fireEvent(view, 'layout', { nativeEvent: { layout: { width: 300 } } });
};

describe('sales', () => {
  const report = buildSalesReport({
    total_sales: '150.00',
    order_count: 11,
    customer_count: 22,
    product_count: 33,
    daily_sales: [
      { date: '2026-03-30', total: '110.00' },
      { date: '2026-03-31', total: '40.00' },
    ],
    previous_period: { date_from: '2026-02-01', date_to: '2026-02-28', total_sales: '200.00', change_percent: -25 },
  });

  it('show the total, the counts and the change against the previous period', async () => {
    await openReports({ 'GET /reports/sales': report });
    for (const text of ['$150.00', '11', '22', '33', '−25% vs Feb 1–28'])
      expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it("default to the business's month when the phone is already in the next", async () => {
    jest.setSystemTime(new Date('2026-04-01T02:30:00Z'));
    const { server } = await openReports();
    expect(server.getLastQuery('GET /reports/sales')).toEqual({ date_from: '2026-03-01', date_to: '2026-03-31' });
  });

  it('follow the chosen range', async () => {
    const { server } = await openReports();
    await chooseOption('7 days');
    expect(server.getLastQuery('GET /reports/sales')).toEqual({ date_from: '2026-03-25', date_to: '2026-03-31' });
  });

  it('have a chart that is summarized for screen readers', async () => {
    await openReports({ 'GET /reports/sales': report });
    expect(screen.getByLabelText('Daily sales over 2 days. Best day: Mon, Mar 30 · $110.00')).toBeOnTheScreen();
  });

  it('show the figure of a tapped bar', async () => {
    await openReports({ 'GET /reports/sales': report });
    await layOutChart();
    await pressElement(screen.getByTestId('2026-03-31', { includeHiddenElements: true }));
    expect(screen.getByText('Tue, Mar 31 · $40.00')).toBeOnTheScreen();
  });

  it('include an order that arrived while another tab was open', async () => {
    const app = await openReports();
    await openTab('Orders');
    app.server.setResponses({ 'GET /reports/sales': report });
    await app.emitEvents(buildOrderEvent('order.created', { number: 1 }));
    await openTab('Reports');
    expect(screen.getByText('$150.00')).toBeOnTheScreen();
  });

  it('load on Retry after a server error', async () => {
    const { server } = await openReports({ 'GET /reports/sales': buildErrorResponse(500, 'server_error') });
    server.setResponses({ 'GET /reports/sales': report });
    await pressButton('Retry');
    expect(screen.getByText('$150.00')).toBeOnTheScreen();
  });

  it('rank the top products by profit on request', async () => {
    const cola = { product_id: '1', name: 'Cola', thumbnail_url: null, quantity: 9, sales: '90.00', profit: '5.00' };
    const rice = { ...cola, product_id: '2', name: 'Rice', sales: '60.00', profit: '20.00' };
    await openReports({ 'GET /reports/top-products': { by_sales: [cola, rice], by_profit: [rice, cola] } });
    await chooseOption('By profit');
    expect(getTexts(/Cola|Rice/)).toEqual(['Rice', 'Cola']);
  });
});

describe('inventory', () => {
  const product = buildProduct({ cost_price: '2.00', sale_price: '1.50' });
  const belowCostResponses = {
    'GET /reports/inventory': buildInventoryReport({ below_cost_count: 1 }),
    'GET /reports/below-cost': buildPage([{ ...product, thumbnail_url: null }]),
    'GET /products/product-1': product,
  };

  it('has a dash for the margin of an empty store', async () => {
    await openReports();
    expect(getFigureLine('Estimated margin')).toHaveTextContent(/—.*\$0\.00/);
  });

  it('shows the value at cost, the value at selling price and the margin', async () => {
    const inventory = { cost_value: '20.00', sale_value: '35.00', margin: '15.00', margin_percent: 42.86 };
    await openReports({ 'GET /reports/inventory': buildInventoryReport(inventory) });
    expect(getFigureLine('Value at cost')).toHaveTextContent(/\$20\.00/);
    expect(getFigureLine('Value at selling price')).toHaveTextContent(/\$35\.00/);
    expect(getFigureLine('Estimated margin')).toHaveTextContent(/42\.9%.*\$15\.00/);
  });

  it('warns that products without a cost inflate the margin', async () => {
    await openReports({ 'GET /reports/inventory': buildInventoryReport({ zero_cost_count: 2 }) });
    expect(screen.getByText(/^2 products have a cost of 0/)).toBeOnTheScreen();
  });

  it('leads from a product below cost to its form', async () => {
    await openReports(belowCostResponses);
    await pressButton(/Cola/);
    expect(getHeading('Edit product')).toBeOnTheScreen();
  });

  it('lists every product below cost on See all', async () => {
    const products = ['1', '2', '3', '4'].map((id) => ({ ...product, id, thumbnail_url: null }));
    await openReports({
      'GET /reports/inventory': buildInventoryReport({ below_cost_count: 4 }),
      'GET /reports/below-cost': buildPage(products),
    });
    await pressButton('See all');
    expect(getTexts(/Cola/)).toHaveLength(4);
  });

  it('only lists a product below cost without the catalog permission', async () => {
    await openReports(belowCostResponses, buildStaff('reports'));
    expect(screen.getByText('Sells at $1.50 · costs $2.00')).toBeOnTheScreen();
    expect(queryButton(/Cola/)).toBeNull();
  });
});

describe('export', () => {
  const buildExport = createBuilder<Schemas['ReportExport']>({
    id: 'export-1',
    status: 'queued',
    progress_percent: 0,
    file_name: 'report.xlsx',
  });

  const exportReport = async (finalStatus: Schemas['JobStatus']) => {
    const app = await openReports({
      'POST /reports/exports': buildExport(),
      'GET /reports/exports/export-1': buildExport({ status: finalStatus }),
    });
    await pressButton('Export report');
    await advanceTime(2000);
    return app;
  };

  it('opens the share sheet when the job completes', async () => {
    const { adapters } = await exportReport('completed');
    expect(adapters.files.shareWorkbook.mock.calls).toMatchObject([
      [{ url: expect.stringContaining('/reports/exports/export-1/file') }, 'report.xlsx'],
    ]);
  });

  it('offers Retry when the job fails', async () => {
    const { adapters } = await exportReport('failed');
    expect(getButton('Retry')).toBeOnTheScreen();
    expect(adapters.files.shareWorkbook).not.toHaveBeenCalled();
  });
});
