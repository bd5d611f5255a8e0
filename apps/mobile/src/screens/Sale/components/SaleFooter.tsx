import { useNavigation } from '@react-navigation/native';
import type { Schemas } from '@tendero/api';
import { Footer, SegmentedControl } from '@tendero/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '../../../components/ErrorNotice';
import { WriteButton } from '../../../components/WriteButton';
import { useFormats } from '../../../format/FormatsProvider';
import { useDiscardConfirmation } from '../../../hooks/useDiscardConfirmation';
import { useFeedback } from '../../../hooks/useFeedback';
import { useRecordSale } from '../../../queries/orders';
import { getOrderedLines } from '../cart';
import { useCart } from '../CartProvider';
import { CartTotal } from './CartTotal';
import { type DeliveryDetails, DeliveryDetailsField } from './DeliveryDetailsField';

export const SaleFooter = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney } = useFormats();
  const { showSuccess } = useFeedback();
  const { cart } = useCart();
  const recordSale = useRecordSale();
  const [status, setStatus] = useState<Schemas['SaleStatus']>('delivered');
  const [deliveryDetails, setDeliveryDetails] = useState<DeliveryDetails>({ delivery_address: '', notes: '' });
  const isForDelivery = status === 'pending';
  const items = getOrderedLines(cart).map((line) => ({ product_id: line.product.id, qty: line.quantity }));
  useDiscardConfirmation({ hasChanges: items.length > 0, isFinished: recordSale.isSuccess });

  const handleConfirmPress = async () => {
    const sale = { items, status, customer_id: cart.customer?.id, ...(isForDelivery && deliveryDetails) };
    const order = await recordSale.mutateAsync(sale).catch(() => null);
    if (order) showSuccess(t('sale.recorded', { number: order.number, total: formatMoney(order.total) }));
  };

  return (
    <Footer>
      <SegmentedControl
        value={status}
        onChange={setStatus}
        options={[
          { value: 'delivered', label: t('sale.handedOver') },
          { value: 'pending', label: t('sale.forDelivery') },
        ]}
      />
      {isForDelivery && cart.customer && (
        <DeliveryDetailsField details={deliveryDetails} onChange={setDeliveryDetails} />
      )}
      <CartTotal />
      <ErrorNotice error={recordSale.error} />
      {isForDelivery && !cart.customer ? (
        <WriteButton
          icon="account-outline"
          label={t('sale.chooseCustomer')}
          onPress={() => navigation.navigate('SaleCustomer')}
        />
      ) : (
        <WriteButton
          label={t('sale.confirm')}
          isDisabled={items.length === 0}
          isLoading={recordSale.isPending || recordSale.isSuccess}
          onPress={handleConfirmPress}
        />
      )}
    </Footer>
  );
};
