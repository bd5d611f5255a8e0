/** Folds case, accents, typographic quotes and whitespace, as the server does for search and sorting. */
const normalizeText = (text: string): string =>
  text
    .replace(/[´‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();

/** True if `text` contains every word of `search`, in any order. */
export const matchesSearch = (text: string, search: string): boolean => {
  const normalizedText = normalizeText(text);
  return normalizeText(search)
    .split(/\s+/)
    .every((term) => normalizedText.includes(term));
};

export const compareNames = (left: string, right: string): number => {
  const [leftName, rightName] = [normalizeText(left), normalizeText(right)];
  return Number(leftName > rightName) - Number(leftName < rightName);
};

/** Counts the Unicode code points of the trimmed text, as the server does. */
export const countCharacters = (text: string): number => Array.from(text.trim()).length;

export const joinDetails = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');
