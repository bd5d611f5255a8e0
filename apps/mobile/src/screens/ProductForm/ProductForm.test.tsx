import {
  buildErrorResponse,
  type CannedResponses,
  delayResponse,
  dropConnection,
} from '@tendero/api/testing/cannedServer';
import { screen } from '@testing-library/react-native';

import {
  buildCategory,
  buildOwner,
  buildPage,
  buildProduct,
  buildStaff,
  buildStockEvent,
  LATER,
} from '../../testing/builders';
import {
  advanceTime,
  chooseMenuAction,
  enterText,
  getButton,
  getHeading,
  openTab,
  pressButton,
  pressReturnKey,
  queryButton,
  toggleSwitch,
} from '../../testing/interactions';
import { launchApp } from '../../testing/testApp';

const UPDATE_ROUTE = 'PATCH /products/product-1';
const UPLOAD_ROUTE = 'POST /products/product-1/photos';

const buildProductWithPhotos = (...paths: string[]) =>
  buildProduct({ photos: paths.map((path) => ({ path, url: `/${path}`, thumbnail_url: `/${path}` })) });

const openNewProduct = async (responses: CannedResponses = {}) => {
  const app = await launchApp(
    { 'POST /products': buildProduct(), 'GET /products/product-1': buildProduct(), ...responses },
    buildStaff('catalog'),
  );
  await pressButton('Add product');
  await enterText('Name', 'Cola');
  await enterText('Selling price', '3,50');
  return app;
};

const openProduct = async (product = buildProduct(), member = buildOwner()) => {
  const app = await launchApp(
    { 'GET /products': buildPage([product]), 'GET /products/product-1': product, [UPDATE_ROUTE]: product },
    member,
  );
  await openTab('Catalog');
  await pressButton(/Cola/);
  return app;
};

const chooseGalleryPhotos = async () => {
  await pressButton(/^Add photo/);
  await chooseMenuAction('Choose from gallery');
};

const getPhotoButtons = () => screen.getAllByRole('button', { name: /^(Cover photo|Photo \d)/ });

describe('a new product', () => {
  it('is saved with normalized values and then listed', async () => {
    const { server } = await openNewProduct();
    await enterText('Cost price', '$2');
    await enterText('Stock', '10');
    server.setResponses({ 'GET /products': buildPage([buildProduct()]) });
    await pressButton('Save');
    expect(server.getBodies('POST /products')).toMatchObject([
      { name: 'Cola', cost_price: '2.00', sale_price: '3.50', stock: 10, low_stock_threshold: 5, active: true },
    ]);
    expect(getButton(/Cola/)).toHaveTextContent(/10 in stock/);
  });

  it('shows the unit margin while typing', async () => {
    await openNewProduct();
    await enterText('Cost price', '2');
    expect(screen.getByText('$1.50 · 42.9%')).toBeOnTheScreen();
  });

  it('warns about a price below cost and still saves', async () => {
    await openNewProduct();
    await enterText('Cost price', '4');
    expect(screen.getByText('Selling price is below cost')).toBeOnTheScreen();
    await pressButton('Save');
    expect(screen.getByText('Product saved')).toBeOnTheScreen();
  });

  it('names each invalid field and sends nothing', async () => {
    const { server } = await openNewProduct();
    await enterText('Name', 'x'.repeat(81));
    await enterText('Selling price', '12.500');
    await enterText('Stock', '2.5');
    await enterText('Low-stock threshold', '10000');
    await pressButton('Save');
    for (const message of [/80 characters or fewer/, /two decimals/, /whole number/, /0 to 9,999/]) {
      expect(screen.getByText(message)).toBeOnTheScreen();
    }
    expect(server.getRequests('POST /products')).toEqual([]);
  });

  it('gets a new category without leaving the form', async () => {
    await openNewProduct({ 'POST /categories': buildCategory({ name: 'Drinks' }) });
    await pressButton('Category: No category');
    await pressButton('New category');
    await enterText('Category name', 'Drinks');
    await pressReturnKey('Category name');
    expect(getButton('Category: Drinks')).toBeOnTheScreen();
  });

  it('gets its barcode from the scanner and keeps the typed fields', async () => {
    await openNewProduct();
    await pressButton('Scan barcode');
    await enterText('Viewfinder', '7701234567890');
    expect(screen.getByLabelText('Barcode')).toHaveDisplayValue('7701234567890');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cola');
  });

  it('keeps the typed fields after a failed save', async () => {
    await openNewProduct({ 'POST /products': buildErrorResponse(500, 'server_error') });
    await pressButton('Save');
    expect(screen.getByText('Something went wrong. Try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cola');
  });

  it('asks before discarding typed fields', async () => {
    await openNewProduct();
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Cola');
  });
});

describe('an existing product', () => {
  it('sends only the name when an order took stock while the form was open', async () => {
    const app = await openProduct(buildProduct({ stock: 10 }));
    await enterText('Name', 'Cola Zero');
    await app.emitEvents(buildStockEvent({ stock: 7 }));
    expect(screen.getByLabelText('Stock')).toHaveDisplayValue('7');
    await pressButton('Save');
    expect(app.server.getBodies(UPDATE_ROUTE)).toEqual([{ name: 'Cola Zero' }]);
  });

  it('does not send a price that was retyped with the same value', async () => {
    const { server } = await openProduct(buildProduct({ sale_price: '12.34' }));
    await enterText('Selling price', '12,34');
    await toggleSwitch(/Active/);
    await pressButton('Save');
    expect(server.getBodies(UPDATE_ROUTE)).toEqual([{ active: false }]);
  });

  it('does not close a screen that was opened during a slow save', async () => {
    const { server } = await openProduct();
    server.setResponses({ [UPDATE_ROUTE]: delayResponse(buildProduct(), 5000), 'GET /stock-movements': buildPage([]) });
    await enterText('Name', 'Cola Zero');
    await pressButton('Save');
    await pressButton('Stock history');
    await advanceTime(6000);
    expect(screen.getByText('No stock changes yet')).toBeOnTheScreen();
  });

  it('has no stock controls without the stock permission', async () => {
    await openProduct(buildProduct(), buildStaff('catalog'));
    expect(screen.getByLabelText('Stock')).toBeDisabled();
    expect(queryButton(/Adjust stock|Stock history/)).toBeNull();
  });

  it('says when deleting made it inactive', async () => {
    const { server } = await openProduct();
    server.setResponses({ 'DELETE /products/product-1': { outcome: 'deactivated' } });
    await pressButton('Delete product');
    await pressButton('Delete');
    expect(screen.getByText('This product has orders, so it was made inactive')).toBeOnTheScreen();
    expect(getHeading('Catalog')).toBeOnTheScreen();
  });
});

describe('photos', () => {
  it('uploads the resized camera photo after creating the product', async () => {
    const { adapters, server } = await openNewProduct({ [UPLOAD_ROUTE]: buildProductWithPhotos('a') });
    await pressButton(/^Add photo/);
    await chooseMenuAction('Take photo');
    await pressButton('Take photo');
    await pressButton('Use photo');
    await pressButton('Save');
    expect(adapters.files.createUploadPart.mock.calls).toMatchObject([[{ uri: 'file:///camera.jpg.resized' }]]);
    expect(server.getRequests(UPLOAD_ROUTE)).toHaveLength(1);
  });

  it('retries only the failed upload, with its idempotency key', async () => {
    const respondToUpload = jest
      .fn()
      .mockReturnValueOnce(buildProductWithPhotos('a'))
      .mockImplementationOnce(dropConnection)
      .mockReturnValue({ ...buildProductWithPhotos('a', 'b'), updated_at: LATER });
    const { adapters, server } = await openNewProduct({ [UPLOAD_ROUTE]: respondToUpload });
    adapters.photos.pickFromGallery.mockResolvedValue(['file:///a.jpg', 'file:///b.jpg']);
    await chooseGalleryPhotos();
    await pressButton('Save');
    await pressButton('Retry');

    const [, failedKey, ...retryKeys] = server.getIdempotencyKeys(UPLOAD_ROUTE);
    expect(retryKeys).toEqual([failedKey]);
    expect(server.getRequests('POST /products')).toHaveLength(1);
    expect(screen.getByText('Product saved')).toBeOnTheScreen();
  });

  it('shows a photo once when the server stored it but its response was lost', async () => {
    const app = await openNewProduct({ [UPLOAD_ROUTE]: dropConnection });
    await app.acceptSocket();
    app.adapters.photos.pickFromGallery.mockResolvedValue(['file:///a.jpg']);
    await chooseGalleryPhotos();
    await pressButton('Save');

    app.server.setResponses({ 'GET /products/product-1': { ...buildProductWithPhotos('a'), updated_at: LATER } });
    await app.emitEvents({ type: 'catalog.changed' });

    expect(getPhotoButtons()).toHaveLength(1);
  });

  it('stops at five', async () => {
    const { adapters } = await openProduct(buildProductWithPhotos('a', 'b', 'c', 'd'));
    adapters.photos.pickFromGallery.mockResolvedValue(['file:///e.jpg', 'file:///f.jpg']);
    await chooseGalleryPhotos();
    expect(getPhotoButtons()).toHaveLength(5);
    expect(queryButton(/^Add photo/)).toBeNull();
  });

  it('removes a photo on Save', async () => {
    const { server } = await openProduct(buildProductWithPhotos('a', 'b'));
    server.setResponses({ 'DELETE /products/product-1/photos': buildProductWithPhotos('a') });
    await pressButton('Photo 2');
    await chooseMenuAction('Remove photo');
    await pressButton('Save');
    expect(server.getLastQuery('DELETE /products/product-1/photos')).toEqual({ path: 'b' });
  });

  it('sets the chosen cover on Save', async () => {
    const { server } = await openProduct(buildProductWithPhotos('a', 'b'));
    server.setResponses({ 'POST /products/product-1/cover': buildProductWithPhotos('b', 'a') });
    await pressButton('Photo 2');
    await chooseMenuAction('Use as cover');
    await pressButton('Save');
    expect(server.getBodies('POST /products/product-1/cover')).toEqual([{ path: 'b' }]);
  });

  it('links to settings when the gallery is refused, and leaves Save enabled', async () => {
    const { adapters } = await openNewProduct();
    adapters.photos.galleryPermission.requestAccess.mockResolvedValue('denied');
    await chooseGalleryPhotos();
    await pressButton('Open settings');
    expect(adapters.linking.openSettings).toHaveBeenCalled();
    expect(getButton('Save')).toBeEnabled();
  });
});
