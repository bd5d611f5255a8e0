import type { components, paths } from './generated/schema';

export type Schemas = components['schemas'];

export type Business = Schemas['Business'];
export type Category = Schemas['Category'];
export type Customer = Schemas['Customer'];
export type Language = Schemas['Language'];
export type LiveEvent = Schemas['LiveEvent'];
export type Member = Schemas['Member'];
export type Membership = Schemas['Membership'];
export type Order = Schemas['Order'];
export type OrderDetail = Schemas['OrderDetail'];
export type OrderStatus = Schemas['OrderStatus'];
export type Permission = Schemas['Permission'];
export type Product = Schemas['Product'];
export type Promotion = Schemas['Promotion'];
export type StockAlert = Schemas['StockAlert'];
export type StockMovement = Schemas['StockMovement'];
export type StockState = Schemas['StockState'];

/** The query parameters of a GET route. */
export type Query<Path extends keyof paths> = paths[Path] extends { get: { parameters: { query?: infer Parameters } } }
  ? Omit<NonNullable<Parameters>, 'cursor'>
  : never;

export type Page<Row> = Omit<Schemas['PaginatedOrderList'], 'results'> & { results: Row[] };
