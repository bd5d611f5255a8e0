const GTIN_LENGTH = 14;
const UPC_E_LENGTH = 8;

const hasValidCheckDigit = (digits: string): boolean => {
  const weightedDigits = [...digits].reverse().map((digit, index) => Number(digit) * (index % 2 ? 3 : 1));
  return weightedDigits.reduce((sum, value) => sum + value) % 10 === 0;
};

/** Returns the UPC-A form. The seventh digit selects where the suppressed zeros go. */
const expandUpcE = (digits: string): string => {
  const selector = Number(digits[6]);
  const checkDigit = digits[7];
  if (selector <= 2) return `${digits.slice(0, 3)}${selector}0000${digits.slice(3, 6)}${checkDigit}`;
  if (selector === 3) return `${digits.slice(0, 4)}00000${digits.slice(4, 6)}${checkDigit}`;
  if (selector === 4) return `${digits.slice(0, 5)}00000${digits[5]}${checkDigit}`;
  return `${digits.slice(0, 6)}0000${selector}${checkDigit}`;
};

/** Returns one form for all spellings of a GTIN. Mirrors the server's normalize_barcode, for offline use. */
export const normalizeBarcode = (barcode: string): string => {
  const digits = barcode.replace(/[\s-]/g, '');
  if (/^0?\d{7}$/.test(digits)) {
    const upcADigits = expandUpcE(digits.padStart(UPC_E_LENGTH, '0'));
    if (hasValidCheckDigit(upcADigits)) return upcADigits.padStart(GTIN_LENGTH, '0');
  }
  return /^\d{8,14}$/.test(digits) ? digits.padStart(GTIN_LENGTH, '0') : barcode.trim();
};
