import type { Product, Schemas } from '@tendero/api';

import { parseAmount } from '../../format/numbers';

const MAX_QUANTITY = 10_000;

interface CartLine {
  product: Product;
  /** 0 while the quantity field is empty. */
  quantity: number;
}

export interface Cart {
  lines: CartLine[];
  customer: Schemas['CustomerName'] | null;
  /** Whether the sale screen lists the cart instead of the catalog. */
  isReviewing: boolean;
}

export type CartAction =
  | { type: 'step'; product: Product; step: number }
  | { type: 'setQuantity'; product: Product; quantity: number }
  | { type: 'updateProduct'; product: Product }
  | { type: 'setCustomer'; customer: Cart['customer'] }
  | { type: 'setReviewing'; isReviewing: boolean }
  | { type: 'clear' };

export const EMPTY_CART: Cart = { lines: [], customer: null, isReviewing: false };

export const findQuantity = (cart: Cart, productId: string): number | undefined =>
  cart.lines.find((line) => line.product.id === productId)?.quantity;

export const getOrderedLines = (cart: Cart): CartLine[] => cart.lines.filter((line) => line.quantity > 0);

export const getTotalHundredths = (cart: Cart): number =>
  cart.lines.reduce((total, line) => total + parseAmount(line.product.sale_price) * line.quantity, 0);

const setQuantity = (cart: Cart, product: Product, quantity: number): Cart => {
  const newLine = { product, quantity: Math.min(quantity, MAX_QUANTITY) };
  if (findQuantity(cart, product.id) === undefined) return { ...cart, lines: [...cart.lines, newLine] };
  return { ...cart, lines: cart.lines.map((line) => (line.product.id === product.id ? newLine : line)) };
};

const removeLine = (cart: Cart, productId: string): Cart => {
  const lines = cart.lines.filter((line) => line.product.id !== productId);
  return { ...cart, lines, isReviewing: cart.isReviewing && lines.length > 0 };
};

export const reduceCart = (cart: Cart, action: CartAction): Cart => {
  switch (action.type) {
    case 'step': {
      const quantity = (findQuantity(cart, action.product.id) ?? 0) + action.step;
      return quantity > 0 ? setQuantity(cart, action.product, quantity) : removeLine(cart, action.product.id);
    }
    case 'setQuantity':
      return setQuantity(cart, action.product, action.quantity);
    case 'updateProduct': {
      const quantity = findQuantity(cart, action.product.id);
      return quantity === undefined ? cart : setQuantity(cart, action.product, quantity);
    }
    case 'setCustomer':
      return { ...cart, customer: action.customer };
    case 'setReviewing':
      return { ...cart, isReviewing: action.isReviewing };
    case 'clear':
      return EMPTY_CART;
  }
};
