import type { OrderStatus } from '@tendero/api';
import { Chip, ScrollingChips } from '@tendero/ui';
import { useTranslation } from 'react-i18next';

import type { DateSelection } from '../../../format/days';
import { useFormats } from '../../../format/FormatsProvider';
import { joinDetails } from '../../../format/text';
import { useOrderSummary } from '../../../queries/orders';
import { ORDER_STATUSES } from '../orderStatus';

interface OrderFilterChipsProps {
  status: OrderStatus | undefined;
  dateSelection: DateSelection | undefined;
  onStatusChange: (status: OrderStatus | undefined) => void;
  onDatesClear: () => void;
}

export const OrderFilterChips = ({ status, dateSelection, onStatusChange, onDatesClear }: OrderFilterChipsProps) => {
  const { t } = useTranslation();
  const { formatNumber, formatDateSelection } = useFormats();
  const pendingCount = useOrderSummary().data?.pending_count ?? 0;

  const getStatusLabel = (option: OrderStatus) =>
    joinDetails(t(`orderStatus.${option}`), option === 'pending' && pendingCount > 0 && formatNumber(pendingCount));

  return (
    <ScrollingChips>
      {dateSelection && <Chip icon="close" label={formatDateSelection(dateSelection)} onPress={onDatesClear} />}
      <Chip label={t('common.all')} isSelected={!status} onPress={() => onStatusChange(undefined)} />
      {ORDER_STATUSES.map((option) => (
        <Chip
          key={option}
          label={getStatusLabel(option)}
          isSelected={option === status}
          onPress={() => onStatusChange(option)}
        />
      ))}
    </ScrollingChips>
  );
};
