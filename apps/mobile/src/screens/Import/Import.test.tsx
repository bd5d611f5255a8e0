import type { Schemas } from '@tendero/api';
import { buildFieldErrorResponse } from '@tendero/api/testing/cannedServer';
import { screen } from '@testing-library/react-native';

import { buildPage, buildProduct, buildStaff, createBuilder } from '../../testing/builders';
import { advanceTime, chooseOption, getButton, getHeading, pressButton } from '../../testing/interactions';
import { launchApp } from '../../testing/testApp';

const UPDATE_ROUTE = 'PATCH /product-imports/import-1';

const buildJob = createBuilder<Schemas['ProductImport']>({
  id: 'import-1',
  status: 'queued',
  file_name: 'products.csv',
  counts: { new: 2, changed: 1, unchanged: 0, skipped: 0, error: 1 },
  progress_percent: 0,
});

const problem: Schemas['ImportProblem'] = {
  row_number: 5,
  cell: 'C5',
  value: '2.5',
  product_name: 'Rice',
  problem_code: 'not_an_integer',
  is_skipped: false,
};

const buildPreview = createBuilder<Schemas['ImportPreview']>({
  ...buildJob({ status: 'draft' }),
  sheet_name: null,
  sheet_names: [],
  columns: ['Nombre', 'Precio', 'Compra'].map((header, index) => ({
    index,
    letter: 'ABC'.charAt(index),
    header,
    sample_values: [],
  })),
  mapping: {
    name: 0,
    sale_price: 1,
    id: null,
    variant: null,
    category: null,
    barcode: null,
    cost_price: null,
    stock: null,
    low_stock_threshold: null,
    active: null,
  },
  decimal_mark: ',',
  number_question: null,
  problems: [problem],
  sample_rows: [],
  new_category_names: [],
  ignored_stock_count: 0,
});

const chooseFile = async (uploadResponse: object = buildPreview(), size = 100) => {
  const app = await launchApp(
    { 'POST /product-imports': uploadResponse, [UPDATE_ROUTE]: buildPreview() },
    buildStaff('catalog'),
  );
  app.adapters.files.pickSpreadsheet.mockResolvedValue({ uri: 'file:///a.csv', name: 'a.csv', type: 'text/csv', size });
  await pressButton('Import products');
  await pressButton('Choose file');
  return app;
};

const runImport = async (finalStatus: Schemas['JobStatus']) => {
  const { server } = await chooseFile();
  server.setResponses({
    'POST /product-imports/import-1/confirm': buildJob(),
    'GET /product-imports/import-1': buildJob({ status: finalStatus }),
    'GET /product-imports/import-1/problems': buildPage([problem]),
    'GET /products': buildPage([buildProduct({ name: 'Café' })]),
  });
  await pressButton('Import 3 products');
  await advanceTime(2000);
};

describe('choosing a file', () => {
  it('refuses one over 10 MB without uploading it', async () => {
    const { server } = await chooseFile(buildPreview(), 11_000_000);
    expect(screen.getByText('This file is larger than 10 MB.')).toBeOnTheScreen();
    expect(server.getRequests('POST /product-imports')).toEqual([]);
  });

  it('says why the server could not read it', async () => {
    await chooseFile(buildFieldErrorResponse('file', 'unsupported_file'));
    expect(screen.getByText(/^We couldn't read this file/)).toBeOnTheScreen();
  });
});

describe('the preview', () => {
  it('names the cell and the cause of a row error', async () => {
    await chooseFile();
    expect(screen.getByText('Cell C5 · Rice')).toBeOnTheScreen();
    expect(screen.getByText('“2.5” is not a whole number.')).toBeOnTheScreen();
  });

  it('asks for the columns when no header is recognized', async () => {
    await chooseFile(buildPreview({ mapping: { ...buildPreview().mapping, name: null, sale_price: null } }));
    expect(screen.getByText(/Choose the columns with the name and the selling price/)).toBeOnTheScreen();
  });

  it('lists the row errors of a price list that matches by barcode alone', async () => {
    await chooseFile(buildPreview({ mapping: { ...buildPreview().mapping, name: null, barcode: 0 } }));
    expect(screen.getByText('Cell C5 · Rice')).toBeOnTheScreen();
  });

  it('maps a field to another column', async () => {
    const { server } = await chooseFile();
    await pressButton(/Cost price/);
    await chooseOption(/Compra/);
    expect(server.getBodies(UPDATE_ROUTE)).toEqual([{ mapping: { cost_price: 2 } }]);
  });

  it('blocks the import until an ambiguous number is explained', async () => {
    const readings: Schemas['NumberReading'][] = [
      { decimal_mark: '.', number: '1.25' },
      { decimal_mark: ',', number: '1250' },
    ];
    const { server } = await chooseFile(
      buildPreview({ number_question: { cell: 'B2', value: '1.250', product_name: 'Café', readings } }),
    );
    expect(getButton('Answer the question first')).toBeDisabled();
    await chooseOption(/decimals with a comma/);
    expect(server.getBodies(UPDATE_ROUTE)).toEqual([{ decimal_mark: ',' }]);
    expect(getButton('Import 3 products')).toBeEnabled();
  });
});

describe('a confirmed import', () => {
  it('fills the catalog', async () => {
    await runImport('completed');
    expect(screen.getByText('2 products added · 1 updated')).toBeOnTheScreen();
    await pressButton('Done');
    expect(getButton(/Café/)).toBeOnTheScreen();
  });

  it('lists the rows that it left out', async () => {
    await runImport('completed');
    await pressButton('See 1 row with an error');
    expect(screen.getByText('Cell C5 · Rice')).toBeOnTheScreen();
  });

  it('reports its failure', async () => {
    await runImport('failed');
    expect(getHeading("The import didn't finish")).toBeOnTheScreen();
  });
});
