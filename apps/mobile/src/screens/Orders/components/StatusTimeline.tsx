import type { OrderDetail } from '@tendero/api';
import { Avatar, Card, type IconName, SecondaryText, spacing, useColors } from '@tendero/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormats } from '../../../format/FormatsProvider';
import { NEXT_STATUS } from '../orderStatus';

const STEP_ICONS = {
  pending: 'check',
  in_transit: 'truck-fast-outline',
  delivered: 'home-outline',
  cancelled: 'close',
  sold: 'storefront-outline',
} satisfies Record<string, IconName>;

interface Step {
  name: keyof typeof STEP_ICONS;
  /** Undefined for a step that is still ahead. */
  at?: string;
  memberName?: string | null;
}

const getSteps = (order: OrderDetail): Step[] => {
  const steps: Step[] = [
    { name: order.channel === 'counter' ? 'sold' : 'pending', at: order.created_at, memberName: order.created_by_name },
    ...order.status_changes.map((change) => ({ name: change.to, at: change.at, memberName: change.member_name })),
  ];
  for (let status = NEXT_STATUS[order.status]; status; status = NEXT_STATUS[status]) steps.push({ name: status });
  return steps;
};

/** Half of the line that leads to `step`; blank at the ends of the timeline. */
const Connector = ({ step }: { step: Step | undefined }) => {
  const backgroundColor = useColors()[step?.at ? 'primary' : 'outlineVariant'];
  return <View style={[styles.connector, step && { backgroundColor }]} />;
};

export const StatusTimeline = ({ order }: { order: OrderDetail }) => {
  const { t } = useTranslation();
  const { formatShortDateTime } = useFormats();

  return (
    <Card style={styles.card}>
      {getSteps(order).map((step, index, steps) => {
        const reachedTone = step.name === 'cancelled' ? 'error' : 'solid';
        return (
          <View key={step.name} accessible style={styles.step}>
            <View style={styles.track}>
              <Connector step={index > 0 ? step : undefined} />
              <Avatar size={32} icon={STEP_ICONS[step.name]} tone={step.at ? reachedTone : 'neutral'} />
              <Connector step={steps[index + 1]} />
            </View>
            <SecondaryText weight="semibold" color={step.at ? 'onSurface' : 'onSurfaceVariant'} align="center">
              {t(`order.steps.${step.name}`)}
            </SecondaryText>
            <SecondaryText variant="caption" align="center" numberOfLines={3}>
              {step.at ? formatShortDateTime(step.at) : t('order.stepAhead')}
              {step.memberName && `\n${step.memberName}`}
            </SecondaryText>
          </View>
        );
      })}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, paddingHorizontal: 0 },
  step: { flex: 1, gap: 2 },
  track: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.xs },
  connector: { flex: 1, height: 2 },
});
