import { compareNames, countCharacters, matchesSearch } from './text';

describe('matchesSearch', () => {
  it.each([
    ['Café', 'cafe'],
    ['Café', 'CAFÉ'],
    ['José Muñoz', 'munoz jose'],
    ['José Muñoz', '  jos   mu '],
    ["Lay's chips", 'Lay’s'],
    ['José Muñoz', ''],
  ])('finds %j with %j', (text, search) => {
    expect(matchesSearch(text, search)).toBe(true);
  });

  it('requires every term', () => {
    expect(matchesSearch('José Muñoz', 'jose perez')).toBe(false);
  });
});

describe('compareNames', () => {
  it('ignores case and accents', () => {
    expect(['banana', 'Zanahoria', 'Ábaco'].sort(compareNames)).toEqual(['Ábaco', 'banana', 'Zanahoria']);
  });
});

describe('countCharacters', () => {
  it('counts a surrogate pair as one code point', () => {
    expect(countCharacters(`${'a'.repeat(159)}\u{1F600}`)).toBe(160);
  });

  it('ignores surrounding whitespace', () => {
    expect(countCharacters('  sale\n')).toBe(4);
  });
});
