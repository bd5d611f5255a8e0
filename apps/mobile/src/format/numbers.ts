/** Amounts are strings such as "3.50" in the API and integer hundredths in calculations. */
export const parseAmount = (amount: string): number => Math.round(Number(amount) * 100);

export const serializeAmount = (hundredths: number): string => (hundredths / 100).toFixed(2);

const replaceHyphenWithMinus = (text: string): string => text.replace('-', '−');

export const createNumberFormats = (locale: string, currency: string) => {
  const createFormat = (options: Intl.NumberFormatOptions) => {
    const format = new Intl.NumberFormat(locale, options);
    return (value: number): string => replaceHyphenWithMinus(format.format(value));
  };
  const twoDecimals = { minimumFractionDigits: 2, maximumFractionDigits: 2 };
  const formatUsualMoney = createFormat({ style: 'currency', currency });
  const formatMoneyWithDecimals = createFormat({ style: 'currency', currency, ...twoDecimals });
  const formatNumber = createFormat({ maximumFractionDigits: 1 });
  // Hermes on iOS has no formatToParts, so the locale's symbols are read from formatted samples.
  const decimalMark = formatNumber(1.5).charAt(1);

  const formatHundredths = (hundredths: number): string =>
    hundredths % 100 === 0 ? formatUsualMoney(hundredths / 100) : formatMoneyWithDecimals(hundredths / 100);

  return {
    groupMark: formatNumber(10_000).charAt(2),
    currencySymbol: formatMoneyWithDecimals(1).replace(/1\D00/, '').trim(),
    formatNumber,
    formatHundredths,
    formatMoney: (amount: string): string => formatHundredths(parseAmount(amount)),
    formatPriceInput: (amount: string): string => amount.replace('.', decimalMark),
    formatPercent: (percent: number): string => `${formatNumber(percent)}%`,
    formatSignedNumber: (value: number): string => (value > 0 ? '+' : '') + formatNumber(value),
  };
};
