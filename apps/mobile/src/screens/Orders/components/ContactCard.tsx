import { useNavigation } from '@react-navigation/native';
import type { OrderDetail, Schemas } from '@tendero/api';
import {
  Card,
  Divider,
  Icon,
  IconButton,
  type IconName,
  Row,
  SecondaryText,
  spacing,
  Text,
  tones,
  Touchable,
  useColors,
} from '@tendero/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useHasPermission, useMembership } from '../../../auth/membership';
import { useFormats } from '../../../format/FormatsProvider';
import { useContactActions } from '../../../hooks/useContactActions';
import { ORDER_STATUS_STYLES } from '../orderStatus';

const DetailLine = ({ icon, text }: { icon: IconName; text: string }) => (
  <Row gap="sm" style={styles.detailLine}>
    <Icon name={icon} size={20} color="onSurfaceVariant" />
    <Text variant="secondary" selectable>
      {text}
    </Text>
  </Row>
);

const CustomerLine = ({ order, customer }: { order: OrderDetail; customer: Schemas['CustomerContact'] }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { business } = useMembership();
  const { formatMoney } = useFormats();
  const { openWhatsApp, startCall } = useContactActions();
  const canOpenCustomer = useHasPermission('customers');
  const message = t(`order.whatsAppMessage.${order.status}`, {
    name: customer.full_name.split(' ')[0],
    business: business.name,
    number: order.number,
    total: formatMoney(order.total),
  });

  return (
    <Row gap="sm">
      <Touchable
        disabled={!canOpenCustomer}
        onPress={() => navigation.navigate('CustomerDetail', { customerId: customer.id }, { pop: true })}
        style={styles.customer}
      >
        <Row gap="xs">
          <Text variant="title">{customer.full_name}</Text>
          {canOpenCustomer && <Icon name="chevron-right" size={22} color="outline" />}
        </Row>
        <SecondaryText>{customer.formatted_phone || customer.email || t('customers.noPhone')}</SecondaryText>
      </Touchable>
      <IconButton
        icon="phone-outline"
        label={t('contact.call')}
        color="primary"
        background="primaryContainer"
        isDisabled={!customer.phone}
        onPress={() => startCall(customer.phone)}
      />
      <IconButton
        icon="whatsapp"
        label="WhatsApp"
        color="success"
        background="successContainer"
        isDisabled={!customer.phone}
        onPress={() => openWhatsApp(customer.phone, message)}
      />
    </Row>
  );
};

export const ContactCard = ({ order }: { order: OrderDetail }) => {
  const { t } = useTranslation();
  const stripeColor = useColors()[tones[ORDER_STATUS_STYLES[order.status].tone].foreground];
  const hasAddress = order.delivery_address !== '';
  const hasNotes = order.notes !== '';

  return (
    <Card style={styles.card}>
      <View style={[styles.stripe, { backgroundColor: stripeColor }]} />
      {order.customer ? (
        <CustomerLine order={order} customer={order.customer} />
      ) : (
        <View>
          <Text variant="title">{t('sale.walkIn')}</Text>
          <SecondaryText>{t('order.counterSale')}</SecondaryText>
        </View>
      )}
      {(hasAddress || hasNotes) && <Divider />}
      {hasAddress && <DetailLine icon="map-marker-outline" text={order.delivery_address} />}
      {hasNotes && <DetailLine icon="note-text-outline" text={order.notes} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 10, paddingLeft: spacing.lg + spacing.xs },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 6 },
  customer: { flex: 1 },
  detailLine: { alignItems: 'flex-start' },
});
