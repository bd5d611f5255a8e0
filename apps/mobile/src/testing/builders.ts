/** Rows as the API returns them. Each builder takes the fields that matter to a test. */
import type {
  Category,
  LiveEvent,
  Membership,
  Order,
  OrderDetail,
  Page,
  Permission,
  Product,
  Schemas,
} from '@tendero/api';

/** When every test starts, in the business's time zone. */
export const NOW = '2026-03-31T15:00:00-05:00';
export const EARLIER = '2026-03-31T09:30:00-05:00';
const SIGN_IN_TIME = '2026-03-31T12:00:00-05:00';
export const LATER = '2026-03-31T15:05:00-05:00';

export const createBuilder =
  <Row>(defaults: Row) =>
  (fields: Partial<Row> = {}): Row => ({ ...defaults, ...fields });

export const buildPage = <Row>(results: Row[], next: string | null = null): Page<Row> => ({ results, next });

const buildBusiness = createBuilder<Schemas['Business']>({
  id: 'business-1',
  name: 'La Esquina',
  currency: 'USD',
  country: 'CO',
  timezone: 'America/Bogota',
  utc_offset_minutes: -300,
  created_at: '2025-01-10T08:00:00-05:00',
});

export const buildOwner = createBuilder<Membership>({
  id: 'member-1',
  business_id: 'business-1',
  auth_uid: 'account-1',
  email: 'ana@example.test',
  display_name: 'Ana Torres',
  role: 'owner',
  permissions: [],
  active: true,
  business: buildBusiness(),
  order_reminders_enabled: true,
});

export const buildStaff = (...permissions: Permission[]): Membership =>
  buildOwner({ id: 'member-2', email: 'luis@example.test', display_name: 'Luis Vega', role: 'staff', permissions });

export const buildSession = createBuilder<Schemas['Session']>({
  token: 'token-1',
  member: buildOwner(),
  signed_in_at: SIGN_IN_TIME,
});

export const buildCustomer = createBuilder<Schemas['Customer']>({
  id: 'customer-1',
  full_name: 'María Pérez',
  city: 'Bogotá',
  phone: '+573001234567',
  formatted_phone: '+57 300 1234567',
  email: 'maria@example.test',
  national_id: '52.123.456',
  address: 'Calle 10 # 4-21',
  joined_at: '2026-01-15T10:00:00-05:00',
});

export const buildOrder = ({ number = 1, ...fields }: Partial<Order> = {}): Order => ({
  id: `order-${number}`,
  number,
  customer_id: 'customer-1',
  customer_name: 'María Pérez',
  channel: 'storefront',
  status: 'pending',
  total: '7.00',
  item_count: 1,
  created_at: EARLIER,
  updated_at: EARLIER,
  ...fields,
});

export const buildOrderDetail = (fields: Partial<OrderDetail> = {}): OrderDetail => ({
  customer: buildCustomer(),
  created_by_name: null,
  delivery_address: 'Calle 10 # 4-21',
  notes: '',
  items: [
    {
      id: 'item-1',
      product_id: 'product-1',
      name_snapshot: 'Cola',
      unit_price: '3.50',
      qty: 2,
      line_total: '7.00',
      thumbnail_url: null,
    },
  ],
  status_changes: [],
  ...buildOrder(fields),
});

export const buildCategory = createBuilder<Category>({ id: 'category-1', name: 'Drinks', sort: 0, product_count: 0 });

export const buildProduct = createBuilder<Product>({
  id: 'product-1',
  category_id: null,
  name: 'Cola',
  barcode: '',
  photos: [],
  cost_price: '2.00',
  sale_price: '3.50',
  stock: 10,
  low_stock_threshold: 5,
  stock_state: 'ok',
  active: true,
  alert_started_at: null,
  updated_at: EARLIER,
});

export const buildProductSummary = createBuilder<Schemas['ProductSummary']>({
  active_count: 0,
  inactive_count: 0,
  low_count: 0,
  out_count: 0,
});

export const buildMovement = createBuilder<Schemas['StockMovement']>({
  id: 'movement-1',
  product_id: 'product-1',
  delta: -6,
  stock_after: 4,
  reason: 'manual',
  note: 'recount',
  member_id: 'member-1',
  member_name: 'Ana Torres',
  order_id: null,
  order_number: null,
  created_at: EARLIER,
});

export const buildRecentAlerts = (
  products: Product[],
  productCount = products.length,
): Schemas['RecentStockAlerts'] => ({
  next_since: NOW,
  product_count: productCount,
  latest_products: products,
});

export const buildSalesReport = createBuilder<Schemas['SalesReport']>({
  total_sales: '0.00',
  profit: '0.00',
  order_count: 0,
  customer_count: 0,
  product_count: 0,
  daily_sales: [],
  previous_period: { date_from: '2026-02-01', date_to: '2026-02-28', total_sales: '0.00', change_percent: null },
});

export const buildInventoryReport = createBuilder<Schemas['InventoryReport']>({
  cost_value: '0.00',
  sale_value: '0.00',
  margin: '0.00',
  margin_percent: null,
  zero_cost_count: 0,
  below_cost_count: 0,
});

export const buildOrderEvent = (type: Schemas['OrderEventType'], fields: Partial<Order>): LiveEvent => {
  const row = buildOrder({ created_at: type === 'order.created' ? NOW : EARLIER, updated_at: NOW, ...fields });
  return { type, id: row.id, row };
};

export const buildStockEvent = (fields: Partial<Product>): LiveEvent => {
  const row = buildProduct({ updated_at: NOW, ...fields });
  return { type: 'stock.changed', id: row.id, row };
};

export const buildMemberEvent = (row: Membership): LiveEvent => ({ type: 'member.updated', id: row.id, row });
