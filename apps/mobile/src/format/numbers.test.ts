import { parseIntegerInput, parsePriceInput } from './numberInput';
import { createNumberFormats, parseAmount, serializeAmount } from './numbers';

const unitedStates = createNumberFormats('en-US', 'USD');
const colombia = createNumberFormats('es-CO', 'COP');
const chile = createNumberFormats('es-CL', 'CLP');
const spain = createNumberFormats('es-ES', 'EUR');

const readPrice = (text: string, formats = unitedStates) => {
  const { hundredths, error } = parsePriceInput(text, formats);
  return error ?? serializeAmount(hundredths);
};

describe('amounts', () => {
  it('multiplies 19.99 by 3 exactly', () => {
    expect(serializeAmount(parseAmount('19.99') * 3)).toBe('59.97');
  });

  it.each(['0.00', '0.07', '1.15', '-0.50', '9999999999.99'])('round-trips %s', (amount) => {
    expect(serializeAmount(parseAmount(amount))).toBe(amount);
  });
});

describe('money format', () => {
  it('shows 1000 × 3 Chilean pesos as $3.000', () => {
    expect(chile.formatHundredths(parseAmount('1000.00') * 3)).toBe('$3.000');
  });

  it('shows nonzero decimals in a currency that usually has none', () => {
    expect(chile.formatMoney('3000.50')).toBe('$3.000,50');
  });

  it('keeps the decimals of a whole dollar amount', () => {
    expect(unitedStates.formatMoney('1234.00')).toBe('$1,234.00');
  });

  it('writes a loss with a minus sign', () => {
    expect(unitedStates.formatMoney('-0.50')).toBe('−$0.50');
  });
});

describe('locale symbols', () => {
  it.each([
    ['en-US', 'USD', ',', '$'],
    ['es-ES', 'EUR', '.', '€'],
    ['es-PE', 'PEN', ',', 'S/'],
    ['en-IN', 'INR', ',', '₹'],
  ])('are read for %s and %s', (locale, currency, groupMark, currencySymbol) => {
    expect(createNumberFormats(locale, currency)).toMatchObject({ groupMark, currencySymbol });
  });
});

describe('price input', () => {
  it.each([
    ['3.50', '3.50'],
    ['3,50', '3.50'],
    ['3,5', '3.50'],
    ['3.', '3.00'],
    ['.5', '0.50'],
    [' 0 ', '0.00'],
    ['1.234,50', '1234.50'],
    ['1,234.50', '1234.50'],
    ['1 234,50', '1234.50'],
    ['1.234.567', '1234567.00'],
    ['$3.50', '3.50'],
    ['US$ 3.50', '3.50'],
    ['3,50 €', '3.50'],
    ['3.50 USD', '3.50'],
    ['9999999999.99', '9999999999.99'],
  ])('reads %j as %s', (text, expected) => {
    expect(readPrice(text)).toBe(expected);
  });

  it.each(['', '$', '.', 'abc', '-3', '1e3', '1.2.3', '1,23,4', '3 50', '3$50'])('refuses %j', (text) => {
    expect(readPrice(text)).toBe('invalidPrice');
  });

  it('refuses a currency symbol used as the decimal mark', () => {
    expect(readPrice('3€50', spain)).toBe('invalidPrice');
  });

  it('refuses a price that does not fit numeric(12,2)', () => {
    expect(readPrice('10000000000')).toBe('priceTooLarge');
  });

  it('gives 12.34 for 12,34 typed, and again for the reopened field', () => {
    const savedAmount = readPrice('12,34', colombia);
    expect([savedAmount, readPrice(colombia.formatPriceInput(savedAmount), colombia)]).toEqual(['12.34', '12.34']);
  });

  it('reads a pasted Colombian price with a no-break space', () => {
    expect(readPrice('$\u00a012.500', colombia)).toBe('12500.00');
  });

  it('refuses three digits after a mark that the locale does not group with', () => {
    expect([readPrice('12.500', unitedStates), readPrice('12,500', colombia)]).toEqual([
      'tooManyDecimals',
      'tooManyDecimals',
    ]);
  });

  it('reads a symbol of letters that is followed by a dot', () => {
    expect(readPrice('S/.50', createNumberFormats('es-PE', 'PEN'))).toBe('50.00');
  });

  it.each([
    ['es-AR', 'ARS'],
    ['es-BO', 'BOB'],
    ['es-CR', 'CRC'],
    ['es-GT', 'GTQ'],
    ['es-PA', 'PAB'],
    ['es-PY', 'PYG'],
    ['es-VE', 'VES'],
    ['es-ES', 'EUR'],
    ['en-CH', 'CHF'],
    ['en-CO', 'COP'],
    ['en-ZA', 'ZAR'],
    ['en-SE', 'SEK'],
  ])('reads back a price as the app shows it in %s', (locale, currency) => {
    const formats = createNumberFormats(locale, currency);
    expect(readPrice(formats.formatMoney('12500.50'), formats)).toBe('12500.50');
  });
});

describe('integer input', () => {
  const readInteger = (text: string) => parseIntegerInput(text, colombia, { min: -5, max: 9999 });

  it.each([
    ['12', 12],
    [' +12 ', 12],
    ['-3', -3],
    ['−5', -5],
    ['-0', 0],
    ['9.999', 9999],
  ])('reads %j as %d', (text, expected) => {
    expect(readInteger(text)).toBe(expected);
  });

  it.each(['', '-', '2.5', '1,000', '1e3', '0x10', '-6', '10000'])('refuses %j', (text) => {
    expect(readInteger(text)).toBeNull();
  });
});
