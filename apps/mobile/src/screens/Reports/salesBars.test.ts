import { buildSalesBars } from './salesBars';
import { shiftDay } from '../../format/days';

const buildDailySales = (firstDay: string, dayCount: number, total = '0.10') =>
  Array.from({ length: dayCount }, (_, index) => ({ date: shiftDay(firstDay, index), total }));

it('has one bar a day for up to 62 days, including days without sales', () => {
  const { bars, isMonthly } = buildSalesBars(buildDailySales('2026-01-01', 62, '0.00'));
  expect([bars.length, isMonthly]).toEqual([62, false]);
});

it('sums a longer range by month', () => {
  expect(buildSalesBars(buildDailySales('2025-12-30', 63))).toEqual({
    isMonthly: true,
    bars: [
      { firstDay: '2025-12-30', hundredths: 20 },
      { firstDay: '2026-01-01', hundredths: 310 },
      { firstDay: '2026-02-01', hundredths: 280 },
      { firstDay: '2026-03-01', hundredths: 20 },
    ],
  });
});

it('keeps the same month of two years apart', () => {
  expect(buildSalesBars(buildDailySales('2025-01-01', 366)).bars).toHaveLength(13);
});
