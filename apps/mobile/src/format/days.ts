/** Days are ISO dates such as 2027-01-31, in the business's time zone. */
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

export interface DateRange {
  date_from: string;
  date_to: string;
}

export const DATE_PRESETS = ['today', 'yesterday', 'last7Days', 'thisMonth', 'lastMonth', 'thisYear'] as const;
export type DatePreset = (typeof DATE_PRESETS)[number];

/** A preset is kept by name, so that it follows the date while the app stays open. */
export type DateSelection = DatePreset | DateRange;

export const formatIsoDay = (date: Date): string => formatISO(date, { representation: 'date' });

export const shiftDay = (day: string, dayCount: number): string => formatIsoDay(addDays(parseISO(day), dayCount));

export const getCurrentDay = (utcOffsetMinutes: number): string =>
  convertToBusinessTime(Date.now(), utcOffsetMinutes).slice(0, 10);

/** Returns the business's clock time at `epochMs`, in the form of the API's timestamps. */
export const convertToBusinessTime = (epochMs: number, utcOffsetMinutes: number): string =>
  new Date(epochMs + utcOffsetMinutes * 60_000).toISOString().slice(0, 19);

const getMonthStart = (day: string): string => `${day.slice(0, 7)}-01`;

export const resolveDateRange = (selection: DateSelection, today: string): DateRange => {
  if (typeof selection !== 'string') return selection;
  const yesterday = shiftDay(today, -1);
  const lastMonthEnd = shiftDay(getMonthStart(today), -1);
  return {
    today: { date_from: today, date_to: today },
    yesterday: { date_from: yesterday, date_to: yesterday },
    last7Days: { date_from: shiftDay(today, -6), date_to: today },
    thisMonth: { date_from: getMonthStart(today), date_to: today },
    lastMonth: { date_from: getMonthStart(lastMonthEnd), date_to: lastMonthEnd },
    thisYear: { date_from: `${today.slice(0, 4)}-01-01`, date_to: today },
  }[selection];
};
