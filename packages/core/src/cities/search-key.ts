/** Latin letters that Unicode does not decompose into a base letter and a combining mark. */
const LETTER_REPLACEMENTS = new Map(
  Object.entries({ ł: 'l', ı: 'i', đ: 'd', ð: 'd', ø: 'o', ß: 'ss', æ: 'ae', œ: 'oe', þ: 'th' }),
);

const ABBREVIATIONS = new Map(
  Object.entries({ st: 'saint', ste: 'sainte', ft: 'fort', mt: 'mount' }),
);

/** Splits text into lower-case ASCII words. Diacritics and apostrophes are removed. */
export function splitWords(text: string): string[] {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['`‘’ʻʼ]/g, '')
    .replace(/[^a-z]/g, (character) => LETTER_REPLACEMENTS.get(character) ?? ' ')
    .split(' ')
    .filter((word) => word !== '');
}

/** Expands abbreviations and drops the spaces, so `St. Louis` and `saintlouis` have one key. */
export function buildNameKey(words: readonly string[]): string {
  return words.map((word) => ABBREVIATIONS.get(word) ?? word).join('');
}
