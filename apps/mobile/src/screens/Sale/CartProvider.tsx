import { createContext, type Dispatch, type PropsWithChildren, useEffect, useMemo, useReducer } from 'react';

import { type Cart, type CartAction, EMPTY_CART, reduceCart } from './cart';
import { useRequiredContext } from '../../hooks/useRequiredContext';
import { useProduct } from '../../queries/products';

const CartContext = createContext<{ cart: Cart; dispatch: Dispatch<CartAction> } | null>(null);

export const useCart = () => useRequiredContext(CartContext, 'CartProvider');

/** The server charges the current price, so a line follows its product while the sale is open. */
const CartLineUpdater = ({ productId }: { productId: string }) => {
  const { dispatch } = useCart();
  const product = useProduct(productId).data;
  useEffect(() => {
    if (product) dispatch({ type: 'updateProduct', product });
  }, [dispatch, product]);
  return null;
};

/** Holds the sale being recorded, which the sale, scanner and customer screens share. */
export const CartProvider = ({ children }: PropsWithChildren) => {
  const [cart, dispatch] = useReducer(reduceCart, EMPTY_CART);
  const value = useMemo(() => ({ cart, dispatch }), [cart]);
  return (
    <CartContext value={value}>
      {children}
      {cart.lines.map(({ product }) => (
        <CartLineUpdater key={product.id} productId={product.id} />
      ))}
    </CartContext>
  );
};
