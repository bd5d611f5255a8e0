import type { OrderStatus } from '@tendero/api';
import type { IconName, Tone } from '@tendero/ui';

export const ORDER_STATUS_STYLES: Record<OrderStatus, { tone: Tone; icon: IconName }> = {
  pending: { tone: 'warning', icon: 'clock-outline' },
  in_transit: { tone: 'info', icon: 'truck-fast-outline' },
  delivered: { tone: 'success', icon: 'check' },
  cancelled: { tone: 'neutral', icon: 'close' },
};

export const ORDER_STATUSES = Object.keys(ORDER_STATUS_STYLES) as OrderStatus[];

export const NEXT_STATUS: Partial<Record<OrderStatus, 'in_transit' | 'delivered'>> = {
  pending: 'in_transit',
  in_transit: 'delivered',
};
