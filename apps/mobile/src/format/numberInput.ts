/** Reads numbers as people type or paste them. */

const MAX_PRICE_HUNDREDTHS = 999_999_999_999;
const CURRENCY_AFFIX_PATTERN = /^([A-Z]{0,3}[$€£¥₡₲₹₱]|[A-Z]{3})|([$€£¥₡₲₹₱]|[A-Z]{3})$/g;
const DECIMALS_PATTERN = /^(.*?)(?:([.,])(\d{0,2}))?$/s;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,'’\s])\d{3}(\1\d{3})*$/;

export interface NumberSymbols {
  groupMark: string;
  currencySymbol: string;
}

export type PriceParseResult =
  { hundredths: number; error?: undefined } | { hundredths?: undefined; error: PriceError };
type PriceError = 'invalidPrice' | 'tooManyDecimals' | 'priceTooLarge';

/** Only the ends are stripped: without the symbol in its middle, "3€50" would read as 350. */
const removeAffix = (text: string, affix: string): string => {
  if (text.startsWith(affix)) return text.slice(affix.length);
  return text.endsWith(affix) ? text.slice(0, -affix.length) : text;
};

const removeCurrency = (text: string, currencySymbol: string): string => {
  // Symbols made of letters are also written with a dot, as in "S/." and "Bs.".
  const dottedSymbol = /^[A-Za-z/]+$/.test(currencySymbol) ? `${currencySymbol}.` : '';
  const textWithoutAffixes = removeAffix(text.trim(), dottedSymbol).replace(CURRENCY_AFFIX_PATTERN, '');
  return removeAffix(textWithoutAffixes.trim(), currencySymbol).trim();
};

/** A single "." or "," before three digits could be a decimal mark, so it must be one of `trustedMarks`. */
const parseGroupedDigits = (text: string, trustedMarks: string): number | null => {
  if (/^\d+$/.test(text)) return Number(text);
  const [, mark, furtherGroup] = GROUPED_INTEGER_PATTERN.exec(text) ?? [];
  if (mark === undefined) return null;
  const isAmbiguous = '.,'.includes(mark) && !furtherGroup && !trustedMarks.includes(mark);
  return isAmbiguous ? null : Number(text.replace(/\D/g, ''));
};

export const parsePriceInput = (text: string, { groupMark, currencySymbol }: NumberSymbols): PriceParseResult => {
  const numberText = removeCurrency(text, currencySymbol);
  const [, integerText = '', decimalMark, decimals = ''] = DECIMALS_PATTERN.exec(numberText) ?? [];
  const repeatsDecimalMark = decimalMark !== undefined && integerText.includes(decimalMark);
  if (!/\d/.test(numberText) || repeatsDecimalMark) return { error: 'invalidPrice' };

  const units = parseGroupedDigits(integerText || '0', decimalMark ? '.,' : groupMark);
  if (units === null) return { error: /^[\d.,]*[.,]\d{3,}$/.test(numberText) ? 'tooManyDecimals' : 'invalidPrice' };

  const hundredths = units * 100 + Number(decimals.padEnd(2, '0'));
  return hundredths > MAX_PRICE_HUNDREDTHS ? { error: 'priceTooLarge' } : { hundredths };
};

/** Returns null if `text` is not a whole number between `min` and `max`. */
export const parseIntegerInput = (
  text: string,
  { groupMark }: Pick<NumberSymbols, 'groupMark'>,
  { min, max }: { min: number; max: number },
): number | null => {
  const [, sign = '', digits = ''] = /^([-−+]?)\s*(.*)$/.exec(text.trim()) ?? [];
  const magnitude = parseGroupedDigits(digits, groupMark);
  if (magnitude === null) return null;
  const value = sign === '' || sign === '+' ? magnitude : 0 - magnitude;
  return value >= min && value <= max ? value : null;
};
