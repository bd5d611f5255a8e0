import {
  buildErrorResponse,
  buildFieldErrorResponse,
  type CannedResponses,
  delayResponse,
  NO_CONTENT,
} from '@tendero/api/testing/cannedServer';
import { screen } from '@testing-library/react-native';

import {
  buildCategory,
  buildOwner,
  buildPage,
  buildProduct,
  buildProductSummary,
  buildStaff,
} from '../../testing/builders';
import {
  advanceTime,
  chooseMenuAction,
  chooseOption,
  enterText,
  getButton,
  getHeading,
  getTexts,
  openTab,
  pressButton,
  queryButton,
} from '../../testing/interactions';
import { launchApp } from '../../testing/testApp';

const drinks = buildCategory({ id: 'drinks', name: 'Drinks', product_count: 2 });
const snacks = buildCategory({ id: 'snacks', name: 'Snacks', product_count: 0 });

const openCatalog = async (responses: CannedResponses = {}, member = buildOwner()) => {
  const product = buildProduct();
  const app = await launchApp(
    { 'GET /products': buildPage([product]), 'GET /products/product-1': product, ...responses },
    member,
  );
  await openTab('Catalog');
  return app;
};

describe('Catalog', () => {
  it('offers an import when it is empty', async () => {
    await openCatalog({ 'GET /products': buildPage([]) });
    expect(getHeading('Add your first product')).toBeOnTheScreen();
    expect(getButton('Import products')).toBeEnabled();
  });

  it('shows the price and stock state of each product', async () => {
    const products = [
      buildProduct({ id: '1', name: 'Cola', stock: 10 }),
      buildProduct({ id: '2', name: 'Milk', stock: 5, stock_state: 'low' }),
      buildProduct({ id: '3', name: 'Rice', stock: -1, stock_state: 'out' }),
    ];
    await openCatalog({ 'GET /products': buildPage(products) });
    expect(getButton(/Cola/)).toHaveTextContent(/\$3\.50.*10 in stock/);
    expect(getButton(/Milk/)).toHaveTextContent(/Low · 5 left/);
    expect(getButton(/Rice/)).toHaveTextContent(/Out of stock/);
  });

  it('filters by category', async () => {
    const { server } = await openCatalog({ 'GET /categories': [drinks] });
    await chooseOption('Drinks');
    expect(server.getLastQuery('GET /products')).toEqual({ active: 'true', category_id: 'drinks' });
  });

  it('lists inactive products on request', async () => {
    const { server } = await openCatalog({ 'GET /products/summary': buildProductSummary({ inactive_count: 1 }) });
    await chooseOption('Inactive');
    expect(server.getLastQuery('GET /products')).toEqual({ active: 'false' });
  });

  it('keeps the search field and the latest results when an earlier search answers last', async () => {
    const { server } = await openCatalog();
    const searchField = screen.getByLabelText('Search products');
    server.setResponses({ 'GET /products': delayResponse(buildPage([buildProduct({ name: 'Margarine' })]), 2000) });
    await enterText('Search products', 'mar');
    server.setResponses({ 'GET /products': buildPage([buildProduct({ name: 'María biscuits' })]) });
    await enterText('Search products', 'maria');
    await advanceTime(2000);
    expect(getTexts(/^Mar/)).toEqual(['María biscuits']);
    // A remounted field would lose the focus and close the keyboard.
    expect(searchField).toBeOnTheScreen();
  });

  it('is read-only with only the stock permission, where a tap adjusts stock', async () => {
    await openCatalog({}, buildStaff('stock'));
    expect(queryButton(/Add product|Categories|Import or export/)).toBeNull();
    await pressButton(/Cola/);
    expect(getHeading('Adjust stock')).toBeOnTheScreen();
  });

  it('exports its products to the share sheet', async () => {
    const { adapters } = await openCatalog();
    await pressButton('Import or export');
    await chooseMenuAction('Export products');
    const request = {
      url: expect.stringContaining('/product-export?language=en'),
      headers: { Authorization: 'Bearer token-1' },
    };
    expect(adapters.files.shareWorkbook).toHaveBeenCalledWith(request, 'products-2026-03-31.xlsx');
  });
});

describe('Scanner', () => {
  it('opens the scanned product', async () => {
    await openCatalog();
    await pressButton('Scan barcode');
    await enterText('Viewfinder', '7701234567890');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cola');
  });

  it('offers to create a product for an unknown barcode', async () => {
    await openCatalog({ 'GET /products': buildPage([]) });
    await pressButton('Scan barcode');
    await enterText('Viewfinder', '7701234567890');
    await pressButton('Create product');
    expect(screen.getByLabelText('Barcode')).toHaveDisplayValue('7701234567890');
  });

  it('turns the torch on', async () => {
    await openCatalog();
    await pressButton('Scan barcode');
    await pressButton('Turn torch on');
    expect(screen.getByLabelText('Viewfinder with torch')).toBeOnTheScreen();
  });

  it('takes a typed code when the camera is refused', async () => {
    const { adapters, server } = await openCatalog();
    adapters.camera.permission.requestAccess.mockResolvedValue('denied');
    await pressButton('Scan barcode');
    expect(getHeading('Camera access is off')).toBeOnTheScreen();
    await pressButton('Type code');
    await enterText('Barcode', ' 7701234567890 ');
    await pressButton('Use code');
    expect(server.getLastQuery('GET /products')).toEqual({ barcode: '7701234567890' });
  });
});

describe('Categories', () => {
  const getCategoryNames = () => getTexts(/^(Drinks|Snacks|Dairy)$/);

  const openCategories = async (responses: CannedResponses = {}) => {
    const app = await openCatalog({ 'GET /categories': [drinks, snacks], ...responses });
    await pressButton('Categories');
    return app;
  };

  const saveName = async (name: string) => {
    await enterText('Category name', name);
    await pressButton('Save');
  };

  it('lists an added category last', async () => {
    await openCategories({ 'POST /categories': buildCategory({ id: 'dairy', name: 'Dairy' }) });
    await pressButton('Add category');
    await saveName('Dairy');
    expect(getCategoryNames()).toEqual(['Drinks', 'Snacks', 'Dairy']);
  });

  it('keeps a renamed category in its position', async () => {
    await openCategories({ 'PATCH /categories/drinks': { ...drinks, name: 'Dairy' } });
    await pressButton(/Drinks/);
    await chooseMenuAction('Rename');
    await saveName('Dairy');
    expect(getCategoryNames()).toEqual(['Dairy', 'Snacks']);
  });

  it('reports a duplicate name', async () => {
    await openCategories({ 'POST /categories': buildFieldErrorResponse('name', 'duplicate_category') });
    await pressButton('Add category');
    await saveName('drinks');
    expect(screen.getByText('You already have a category with this name')).toBeOnTheScreen();
  });

  it('reorders without dragging, before the server answers', async () => {
    const { server } = await openCategories({ 'POST /categories/reorder': delayResponse([snacks, drinks], 5000) });
    await pressButton(/Drinks/);
    await chooseMenuAction('Move down');
    expect(server.getBodies('POST /categories/reorder')).toEqual([{ ids: ['snacks', 'drinks'] }]);
    expect(getCategoryNames()).toEqual(['Snacks', 'Drinks']);
  });

  it('reloads when a reorder is refused because another member deleted a category', async () => {
    const { server } = await openCategories({ 'POST /categories/reorder': buildErrorResponse(400, 'invalid') });
    server.setResponses({ 'GET /categories': [drinks] });
    await pressButton(/Drinks/);
    await chooseMenuAction('Move down');
    expect(getCategoryNames()).toEqual(['Drinks']);
  });

  it('explains why a category with products cannot be deleted', async () => {
    await openCategories();
    await pressButton(/Drinks/);
    await chooseMenuAction('Delete');
    expect(screen.getByText(/^2 products use it/)).toBeOnTheScreen();
  });

  it('deletes an unused category after confirmation', async () => {
    const { server } = await openCategories({ 'DELETE /categories/snacks': NO_CONTENT });
    server.setResponses({ 'GET /categories': [drinks] });
    await pressButton(/Snacks/);
    await chooseMenuAction('Delete');
    await pressButton('Delete');
    expect(getCategoryNames()).toEqual(['Drinks']);
  });
});
