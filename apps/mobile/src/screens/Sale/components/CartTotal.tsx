import { useFormats } from '../../../format/FormatsProvider';
import { TotalLine } from '../../Orders/components/TotalLine';
import { getOrderedLines, getTotalHundredths } from '../cart';
import { useCart } from '../CartProvider';

export const CartTotal = () => {
  const { cart } = useCart();
  const { formatHundredths } = useFormats();
  return <TotalLine itemCount={getOrderedLines(cart).length} total={formatHundredths(getTotalHundredths(cart))} />;
};
