import { createDateFormats } from './dates';
import { resolveDateRange, shiftDay } from './days';
import { initializeI18n } from '../i18n/language';

const BOGOTA_OFFSET_MINUTES = -300;
/** 2026-04-01T02:30Z, which is April 1 on the phone, in Madrid. */
const ORDER_TIMESTAMP = '2026-03-31T21:30:00-05:00';

const english = createDateFormats('en', BOGOTA_OFFSET_MINUTES);
const spanish = createDateFormats('es', BOGOTA_OFFSET_MINUTES);

beforeAll(async () => {
  await initializeI18n();
  jest.useFakeTimers({ now: new Date(ORDER_TIMESTAMP) });
});

describe('a business in Bogota on a phone in Madrid', () => {
  it('is still on March 31 when the phone is on April 1', () => {
    expect(new Date().getDate()).toBe(1);
    expect(english.getToday()).toBe('2026-03-31');
  });

  it("dates an order by the business's clock", () => {
    expect([english.formatDate(ORDER_TIMESTAMP), english.formatTime(ORDER_TIMESTAMP)]).toEqual(['Mar 31', '9:30 PM']);
  });

  it("shows the age of cached data by the business's clock", () => {
    expect(english.formatEpochTime(Date.now())).toBe('9:30 PM');
  });

  it("keeps a clock time that the phone's daylight saving change skips", () => {
    expect(english.formatTime('2026-03-29T02:30:00-05:00')).toBe('2:30 AM');
  });

  it("counts days across the phone's daylight saving change", () => {
    expect(shiftDay('2026-03-30', -2)).toBe('2026-03-28');
  });
});

describe('date formats', () => {
  it.each([
    ['2026-03-31T00:00:00-05:00', 'Today'],
    ['2026-03-30T23:59:00-05:00', 'Yesterday'],
    ['2026-03-29T12:00:00-05:00', 'Sun, Mar 29'],
    ['2025-12-31T12:00:00-05:00', 'Wed, Dec 31'],
    ['2025-06-30T12:00:00-05:00', 'Mon, Jun 30, 2025'],
  ])('heads %s with %s', (timestamp, expected) => {
    expect(english.formatDayHeading(timestamp)).toBe(expected);
  });

  it('puts the day first and uses a 24-hour clock in Spanish', () => {
    expect(spanish.formatDateTime('2026-01-05T21:30:00-05:00')).toBe('5 ene, 21:30');
  });

  it.each([
    ['2026-03-05', '2026-03-05', 'Mar 5'],
    ['2026-02-01', '2026-03-05', 'Feb 1 – Mar 5'],
    ['2025-12-01', '2025-12-09', 'Dec 1–9'],
    ['2025-06-01', '2025-06-09', 'Jun 1–9, 2025'],
    ['2025-06-01', '2025-12-09', 'Jun 1 – Dec 9, 2025'],
    ['2025-01-01', '2026-01-05', 'Jan 1, 2025 – Jan 5, 2026'],
  ])('writes the range %s to %s as %s', (firstDay, lastDay, expected) => {
    expect(english.formatDateSelection({ date_from: firstDay, date_to: lastDay })).toBe(expected);
  });

  it('writes a range inside one month with the days first in Spanish', () => {
    expect(spanish.formatDateSelection({ date_from: '2025-12-01', date_to: '2025-12-09' })).toBe('1–9 dic');
  });
});

describe('date presets on 2026-01-03', () => {
  it.each([
    ['today', '2026-01-03', '2026-01-03'],
    ['yesterday', '2026-01-02', '2026-01-02'],
    ['last7Days', '2025-12-28', '2026-01-03'],
    ['thisMonth', '2026-01-01', '2026-01-03'],
    ['lastMonth', '2025-12-01', '2025-12-31'],
    ['thisYear', '2026-01-01', '2026-01-03'],
  ] as const)('resolves %s', (preset, firstDay, lastDay) => {
    expect(resolveDateRange(preset, '2026-01-03')).toEqual({ date_from: firstDay, date_to: lastDay });
  });
});
