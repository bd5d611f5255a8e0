import { useNavigation } from '@react-navigation/native';
import type { Customer } from '@tendero/api';
import { Avatar, IconButton, ListRow } from '@tendero/ui';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../../format/text';
import { useContactActions } from '../../../hooks/useContactActions';

interface CustomerRowProps {
  customer: Customer;
  hasDivider: boolean;
}

export const CustomerRow = memo(function CustomerRow({ customer, hasDivider }: CustomerRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openWhatsApp } = useContactActions();
  const unbreakablePhone = customer.formatted_phone.replaceAll(' ', '\u00a0');
  return (
    <ListRow
      hasDivider={hasDivider}
      onPress={() => navigation.navigate('CustomerDetail', { customerId: customer.id })}
      leading={<Avatar name={customer.full_name} />}
      title={customer.full_name}
      subtitle={joinDetails(customer.city, unbreakablePhone || t('customers.noPhone'))}
      action={
        <IconButton
          icon="whatsapp"
          color="success"
          label={`WhatsApp ${customer.full_name}`}
          isDisabled={!customer.phone}
          onPress={() => openWhatsApp(customer.phone)}
        />
      }
    />
  );
});
