import { normalizeBarcode } from './barcodes';

it.each([
  ['UPC-A and EAN-13', '036000291452', '0036000291452'],
  ['EAN-8 and GTIN-14', '96385074', '00000096385074'],
  ['a code with and without separators', '0 36000-29145 2', '036000291452'],
  ['UPC-E with and without its leading zero', '4252614', '04252614'],
  ['UPC-A and UPC-E with selector 1', '042100005264', '04252614'],
  ['UPC-A and UPC-E with selector 3', '086700000939', '08679339'],
  ['UPC-A and UPC-E with selector 4', '023450000017', '02345147'],
  ['UPC-A and UPC-E with selector 7', '023456000073', '02345673'],
])('gives one form to %s', (_, barcode, otherBarcode) => {
  expect(normalizeBarcode(barcode)).toBe(normalizeBarcode(otherBarcode));
});

it.each([
  ['an item and its case', '036000291452', '10036000291459'],
  ['UPC-A and UPC-E with a wrong check digit', '042100005265', '04252615'],
  ['short internal codes', '0012', '12'],
])('distinguishes %s', (_, barcode, otherBarcode) => {
  expect(normalizeBarcode(barcode)).not.toBe(normalizeBarcode(otherBarcode));
});
