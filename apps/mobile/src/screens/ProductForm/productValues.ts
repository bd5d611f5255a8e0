/** Converts between a product and the text of its form. */
import type { Product, Schemas } from '@tendero/api';
import { t } from 'i18next';
import { object, string } from 'yup';

import type { Formats } from '../../format/FormatsProvider';
import { parseIntegerInput, parsePriceInput } from '../../format/numberInput';
import { serializeAmount } from '../../format/numbers';
import { createNameSchema, createTextSchema } from '../../forms/schemas';

export const MAX_BARCODE_LENGTH = 64;
const DEFAULT_THRESHOLD = 5;
const STOCK_RANGE = { min: -1_000_000_000, max: 1_000_000_000 };
const THRESHOLD_RANGE = { min: 0, max: 9_999 };

type ProductInput = Required<Schemas['ProductInputRequest']>;

export type ProductValues = Omit<ProductInput, 'stock' | 'low_stock_threshold'> & {
  stock: string;
  low_stock_threshold: string;
};

/** An empty cost or stock means zero. */
const replaceBlankWithZero = (text = ''): string => text.trim() || '0';

export const getProductValues = (product: Product | undefined, { formatPriceInput }: Formats): ProductValues => ({
  name: product?.name ?? '',
  category_id: product?.category_id ?? null,
  barcode: product?.barcode ?? '',
  cost_price: formatPriceInput(product?.cost_price ?? ''),
  sale_price: formatPriceInput(product?.sale_price ?? ''),
  stock: String(product?.stock ?? ''),
  low_stock_threshold: String(product?.low_stock_threshold ?? DEFAULT_THRESHOLD),
  active: product?.active ?? true,
});

export const createProductSchema = (formats: Formats) => {
  const priceSchema = string().test((text, { createError }) => {
    const { error } = parsePriceInput(replaceBlankWithZero(text), formats);
    return !error || createError({ message: t(`validation.${error}`, { example: formats.formatPriceInput('3.50') }) });
  });
  const isValidStock = (text?: string) => parseIntegerInput(replaceBlankWithZero(text), formats, STOCK_RANGE) !== null;
  const isValidThreshold = (text = '') => parseIntegerInput(text, formats, THRESHOLD_RANGE) !== null;

  return object({
    name: createNameSchema(),
    category_id: string().nullable(),
    barcode: createTextSchema(MAX_BARCODE_LENGTH),
    cost_price: priceSchema,
    sale_price: priceSchema.trim().required(t('validation.priceRequired')),
    stock: string().test('stock', t('validation.wholeNumber'), isValidStock),
    low_stock_threshold: string().test('threshold', t('validation.threshold'), isValidThreshold),
  });
};

/** `values` must have passed the schema. */
export const buildProductInput = (values: ProductValues, formats: Formats): ProductInput => {
  const convertPrice = (text: string) => serializeAmount(parsePriceInput(text, formats).hundredths ?? 0);
  return {
    ...values,
    name: values.name.trim(),
    barcode: values.barcode.trim(),
    cost_price: convertPrice(values.cost_price),
    sale_price: convertPrice(values.sale_price),
    stock: parseIntegerInput(values.stock, formats, STOCK_RANGE) ?? 0,
    low_stock_threshold: parseIntegerInput(values.low_stock_threshold, formats, THRESHOLD_RANGE) ?? 0,
  };
};

export const getChangedFields = (input: ProductInput, product: Product): Partial<ProductInput> =>
  Object.fromEntries(Object.entries(input).filter(([name, value]) => value !== product[name as keyof ProductInput]));
