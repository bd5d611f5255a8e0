import type { Promotion } from '@tendero/api';
import { Badge, Card, Fill, Row, SecondaryText, spacing, Text, type Tone } from '@tendero/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormats } from '../../../format/FormatsProvider';
import { joinDetails } from '../../../format/text';

const STATUS_TONES: Record<Promotion['status'], Tone> = { queued: 'info', sent: 'success', failed: 'error' };

export const PromotionCard = ({ promotion }: { promotion: Promotion }) => {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormats();
  const details = joinDetails(
    formatDate(promotion.sent_at),
    promotion.audience_city ?? t('common.all'),
    t('promotions.delivered', {
      delivered: formatNumber(promotion.delivered),
      recipients: formatNumber(promotion.recipients),
    }),
  );

  return (
    <Card accessible style={styles.card}>
      <Text>{promotion.body}</Text>
      <Row>
        <Fill>
          <SecondaryText>{details}</SecondaryText>
        </Fill>
        <Badge tone={STATUS_TONES[promotion.status]} label={t(`promotions.status.${promotion.status}`)} />
      </Row>
      {promotion.failure_reason && (
        <SecondaryText color="error">{t(`promotions.failure.${promotion.failure_reason}`)}</SecondaryText>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.xs, marginHorizontal: spacing.lg, marginBottom: spacing.md },
});
