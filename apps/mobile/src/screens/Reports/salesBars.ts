import type { Schemas } from '@tendero/api';

import { parseAmount } from '../../format/numbers';

/** Past two months, daily bars are too thin to read or tap. */
const MAX_DAILY_BAR_COUNT = 62;

export interface SalesBar {
  firstDay: string;
  hundredths: number;
}

export const buildSalesBars = (dailySales: Schemas['DailySales'][]): { bars: SalesBar[]; isMonthly: boolean } => {
  const isMonthly = dailySales.length > MAX_DAILY_BAR_COUNT;
  const barsByPeriod = new Map<string, SalesBar>();
  for (const { date, total } of dailySales) {
    const period = isMonthly ? date.slice(0, 7) : date;
    const bar = barsByPeriod.get(period) ?? { firstDay: date, hundredths: 0 };
    barsByPeriod.set(period, { ...bar, hundredths: bar.hundredths + parseAmount(total) });
  }
  return { bars: [...barsByPeriod.values()], isMonthly };
};
