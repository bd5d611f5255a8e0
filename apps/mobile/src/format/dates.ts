/**
 * The server writes timestamps in the business's time zone, so their date and clock time are read from the text.
 * The phone's own time zone never takes part.
 */
import type { Language } from '@tendero/api';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { parseISO } from 'date-fns/parseISO';
import { getFixedT } from 'i18next';

import { convertToBusinessTime, type DateRange, type DateSelection, getCurrentDay, shiftDay } from './days';

/** A date this recent needs no year, even in January. */
const RECENT_DAY_COUNT = 180;

const DATE_STYLES = {
  en: { locale: enUS, day: 'MMM d', dayWithYear: 'MMM d, yyyy', time: 'h:mm a' },
  es: { locale: es, day: 'd MMM', dayWithYear: 'd MMM yyyy', time: 'H:mm' },
};

export const createDateFormats = (language: Language, utcOffsetMinutes: number) => {
  const t = getFixedT(language);
  const { locale, ...patterns } = DATE_STYLES[language];
  const getToday = (): string => getCurrentDay(utcOffsetMinutes);

  const formatDayPart = (timestamp: string, pattern: string): string =>
    format(parseISO(timestamp.slice(0, 10)), pattern, { locale });

  const getDayPattern = (timestamp: string): string => {
    const isRecent = timestamp >= shiftDay(getToday(), -RECENT_DAY_COUNT);
    return isRecent || timestamp.startsWith(getToday().slice(0, 4)) ? patterns.day : patterns.dayWithYear;
  };

  const formatDate = (timestamp: string): string => formatDayPart(timestamp, getDayPattern(timestamp));

  const formatDateRange = ({ date_from: firstDay, date_to: lastDay }: DateRange): string => {
    if (firstDay === lastDay) return formatDate(firstDay);
    const pattern = getDayPattern(firstDay);
    const isOneMonth = lastDay.startsWith(firstDay.slice(0, 7));
    if (isOneMonth) return formatDayPart(lastDay, pattern.replace('d', `${formatDayPart(firstDay, 'd')}–d`));
    const isOneYear = lastDay.startsWith(firstDay.slice(0, 4));
    return `${formatDayPart(firstDay, isOneYear ? patterns.day : pattern)} – ${formatDayPart(lastDay, pattern)}`;
  };

  // The fixed date has no daylight saving change, which would shift a clock time that the phone's zone skips.
  const formatTime = (timestamp: string): string =>
    format(parseISO(`2001-01-10T${timestamp.slice(11, 16)}`), patterns.time, { locale });

  const getRelativeDayName = (timestamp: string): string | undefined => {
    if (timestamp.startsWith(getToday())) return t('dates.today');
    return timestamp.startsWith(shiftDay(getToday(), -1)) ? t('dates.yesterday') : undefined;
  };

  const formatWeekdayDate = (timestamp: string): string =>
    `${formatDayPart(timestamp, 'EEE')}, ${formatDate(timestamp)}`;

  const formatDateTime = (timestamp: string): string =>
    `${getRelativeDayName(timestamp) ?? formatDate(timestamp)}, ${formatTime(timestamp)}`;

  const formatShortDateTime = (timestamp: string): string =>
    timestamp.startsWith(getToday()) ? formatTime(timestamp) : `${formatDate(timestamp)}, ${formatTime(timestamp)}`;

  return {
    getToday,
    formatDate,
    formatTime,
    formatDateTime,
    formatShortDateTime,
    formatWeekdayDate,
    formatFullDate: (timestamp: string): string => formatDayPart(timestamp, patterns.dayWithYear),
    formatMonth: (timestamp: string): string => formatDayPart(timestamp, 'MMM yyyy'),
    formatDayHeading: (timestamp: string): string => getRelativeDayName(timestamp) ?? formatWeekdayDate(timestamp),
    formatEpochTime: (epochMs: number): string => formatShortDateTime(convertToBusinessTime(epochMs, utcOffsetMinutes)),
    formatDateSelection: (selection: DateSelection): string =>
      typeof selection === 'string' ? t(`dates.${selection}`) : formatDateRange(selection),
  };
};
