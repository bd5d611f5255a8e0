import { createContext, type Dispatch, type PropsWithChildren, useMemo, useReducer } from 'react';

import { type Cart, type CartAction, EMPTY_CART, reduceCart } from './cart';
import { useRequiredContext } from '../../hooks/useRequiredContext';

const CartContext = createContext<{ cart: Cart; dispatch: Dispatch<CartAction> } | null>(null);

export const useCart = () => useRequiredContext(CartContext, 'CartProvider');

/** Holds the sale being recorded, which the sale, scanner and customer screens share. */
export const CartProvider = ({ children }: PropsWithChildren) => {
  const [cart, dispatch] = useReducer(reduceCart, EMPTY_CART);
  const value = useMemo(() => ({ cart, dispatch }), [cart]);
  return <CartContext value={value}>{children}</CartContext>;
};
