import type { OrderDetail } from '@tendero/api';
import { Fill, Row, useConfirmation } from '@tendero/ui';
import { useTranslation } from 'react-i18next';

import { useIsOwner } from '../../../auth/membership';
import { WriteButton } from '../../../components/WriteButton';
import { useFeedback } from '../../../hooks/useFeedback';
import { useChangeOrderStatus } from '../../../queries/orders';
import { NEXT_STATUS } from '../orderStatus';

type StatusAction = 'in_transit' | 'delivered' | 'cancelled' | 'voided';

export const StatusActions = ({ order }: { order: OrderDetail }) => {
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  const requestConfirmation = useConfirmation();
  const { showSuccess, showError } = useFeedback();
  const changeStatus = useChangeOrderStatus(order.id);
  const { number } = order;
  const nextStatus = NEXT_STATUS[order.status];
  const isCancelling = changeStatus.isPending && changeStatus.variables.status === 'cancelled';
  const isAdvancing = changeStatus.isPending && !isCancelling;

  const confirmFinalAction = (action: Exclude<StatusAction, 'in_transit'>) =>
    requestConfirmation({
      title: t(`order.actions.${action}.title`, { number }),
      message: t(`order.actions.${action}.message`),
      confirmLabel: t(`order.actions.${action}.confirm`),
      dismissLabel: t(`order.actions.${action}.dismiss`),
      isDestructive: action !== 'delivered',
    });

  const handleAction = async (action: StatusAction) => {
    if (action !== 'in_transit' && !(await confirmFinalAction(action))) return;
    await changeStatus
      .mutateAsync({ expected_status: order.status, status: action === 'voided' ? 'cancelled' : action })
      .then(() => showSuccess(t(`order.actions.${action}.done`, { number })), showError);
  };

  if (nextStatus) {
    return (
      <Row>
        <WriteButton
          variant="destructiveOutlined"
          label={t('common.cancel')}
          isLoading={isCancelling}
          isDisabled={isAdvancing}
          onPress={() => handleAction('cancelled')}
        />
        <Fill>
          <WriteButton
            icon="arrow-right"
            label={t('order.advanceStatus')}
            isLoading={isAdvancing}
            isDisabled={isCancelling}
            onPress={() => handleAction(nextStatus)}
          />
        </Fill>
      </Row>
    );
  }

  const canVoid = isOwner && order.channel === 'counter' && order.status === 'delivered';
  if (!canVoid) return null;
  return (
    <WriteButton
      variant="destructiveOutlined"
      label={t('order.actions.voided.confirm')}
      isLoading={isCancelling}
      onPress={() => handleAction('voided')}
    />
  );
};
