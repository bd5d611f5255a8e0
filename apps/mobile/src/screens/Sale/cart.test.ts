import { type CartAction, EMPTY_CART, findQuantity, getOrderedLines, getTotalHundredths, reduceCart } from './cart';
import { buildProduct } from '../../testing/builders';

const coffee = buildProduct({ id: 'coffee', sale_price: '19.99' });
const gum = buildProduct({ id: 'gum', sale_price: '0.10' });

const buildCart = (...actions: CartAction[]) => actions.reduce(reduceCart, EMPTY_CART);
const stepQuantity = (product = coffee, step = 1): CartAction => ({ type: 'step', product, step });
const setQuantity = (quantity: number, product = coffee): CartAction => ({ type: 'setQuantity', product, quantity });

it('adds a repeated product to its existing line', () => {
  expect(buildCart(stepQuantity(coffee), stepQuantity(gum), stepQuantity(coffee)).lines).toEqual([
    { product: coffee, quantity: 2 },
    { product: gum, quantity: 1 },
  ]);
});

it('totals its lines without floating-point error', () => {
  expect(getTotalHundredths(buildCart(setQuantity(3, coffee), setQuantity(3, gum)))).toBe(6027);
});

it('removes a line that is stepped down to 0', () => {
  expect(buildCart(stepQuantity(coffee), stepQuantity(coffee, -1)).lines).toEqual([]);
});

it('keeps a line whose quantity field is empty, but does not order it', () => {
  const cart = buildCart(stepQuantity(coffee), setQuantity(0));
  expect(findQuantity(cart, coffee.id)).toBe(0);
  expect(getOrderedLines(cart)).toEqual([]);
});

it('limits a quantity to 10,000', () => {
  expect(findQuantity(buildCart(setQuantity(10_000), stepQuantity(coffee)), coffee.id)).toBe(10_000);
});

it('stops reviewing when the last line is removed', () => {
  const cart = buildCart(stepQuantity(coffee), { type: 'setReviewing', isReviewing: true }, stepQuantity(coffee, -1));
  expect(cart.isReviewing).toBe(false);
});
