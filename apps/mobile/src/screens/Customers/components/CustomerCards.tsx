import {
  Button,
  Card,
  Fill,
  Icon,
  type IconName,
  ListRow,
  Row,
  SecondaryText,
  spacing,
  StatTiles,
  Text,
} from '@tendero/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AvatarHeading } from '../../../components/AvatarHeading';
import { useFormats } from '../../../format/FormatsProvider';
import { useContactActions } from '../../../hooks/useContactActions';
import type { CustomerProfile } from '../../../queries/customers';

export const CustomerCards = ({ customer }: { customer: CustomerProfile }) => {
  const { t } = useTranslation();
  const { formatFullDate, formatMoney, formatNumber } = useFormats();
  const { openWhatsApp, startCall } = useContactActions();
  const { phone, order_count: orderCount, total_spent: totalSpent } = customer;
  const address = [customer.address, customer.city].filter(Boolean).join(', ');

  const fields: { icon: IconName; label: string; value: string }[] = [
    { icon: 'card-account-details-outline', label: t('customers.nationalId'), value: customer.national_id },
    { icon: 'phone-outline', label: t('customers.phone'), value: customer.formatted_phone },
    { icon: 'email-outline', label: t('common.email'), value: customer.email },
    { icon: 'map-marker-outline', label: t('customers.address'), value: address },
  ];

  return (
    <View style={styles.cards}>
      <Card>
        <AvatarHeading
          name={customer.full_name}
          subtitle={t('customers.joined', { date: formatFullDate(customer.joined_at) })}
        />
        <Row>
          <Fill>
            <Button icon="whatsapp" label="WhatsApp" isDisabled={!phone} onPress={() => openWhatsApp(phone)} />
          </Fill>
          <Button
            variant="outlined"
            icon="phone-outline"
            label={t('contact.call')}
            isDisabled={!phone}
            onPress={() => startCall(phone)}
          />
        </Row>
      </Card>
      <StatTiles
        stats={[
          { label: t('tabs.Orders'), value: orderCount === undefined ? '—' : formatNumber(orderCount) },
          { label: t('customers.totalSpent'), value: totalSpent === undefined ? '—' : formatMoney(totalSpent) },
        ]}
      />
      <Card variant="rows">
        {fields.map(({ icon, label, value }, index) => (
          <ListRow
            key={label}
            isCompact
            hasDivider={index > 0}
            leading={<Icon name={icon} size={22} color="onSurfaceVariant" />}
            title={<SecondaryText variant="caption">{label}</SecondaryText>}
            subtitle={
              <Text selectable color={value ? 'onSurface' : 'onSurfaceVariant'}>
                {value || t('customers.notGiven')}
              </Text>
            }
          />
        ))}
      </Card>
    </View>
  );
};

const styles = StyleSheet.create({
  cards: { gap: spacing.md, padding: spacing.lg, paddingBottom: spacing.xs },
});
