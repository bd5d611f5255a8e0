import { en } from './en';
import { es } from './es';

const flattenTexts = (texts: object, prefix = ''): [key: string, text: string][] =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );

const getPlaceholdersByKey = (texts: object) =>
  Object.fromEntries(flattenTexts(texts).map(([key, text]) => [key, text.match(/{{.*?}}/g)?.sort() ?? []]));

it('has the same keys and placeholders in English and Spanish', () => {
  expect(getPlaceholdersByKey(es)).toEqual(getPlaceholdersByKey(en));
});

it('has a plural form for each singular form', () => {
  const getKeyStems = (suffix: string) =>
    flattenTexts(en).flatMap(([key]) => (key.endsWith(suffix) ? [key.slice(0, -suffix.length)] : []));
  expect(getKeyStems('_other')).toEqual(getKeyStems('_one'));
});

it.each([
  'Wrong email or password',
  'This account is not linked to a business',
  'No orders yet',
  'Advance status',
  'Cancel',
  'Add your first product',
  'Adjust stock',
  'Customers appear when they join with your invitation code',
  'Below cost',
  'Add member',
  "You don't have permission",
  'No customers can receive notifications yet',
  'WhatsApp is not available',
  'Offline',
  'Order was updated — refreshed',
])('has the required English text %j', (requiredText) => {
  expect(flattenTexts(en).map(([, text]) => text)).toContain(requiredText);
});
