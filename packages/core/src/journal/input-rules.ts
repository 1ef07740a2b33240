export const MAX_NOTE_LENGTH = 280;
export const MAX_ITEM_NAME_LENGTH = 40;
export const MAX_UNIT_LENGTH = 20;
export const MAX_AMOUNT = 1_000_000;

const GROUPED_THOUSANDS_PATTERN = /^[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;
const DECIMAL_PATTERN = /^[-+]?(\d+[.,]?\d*|[.,]\d+)$/;

/** Counts code points, so that an emoji outside the Basic Multilingual Plane counts as one. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** Accepts `0.5`, `0,5`, `.5` and `1,000`. Returns null when `text` is not a decimal number. */
export function parseAmount(text: string): number | null {
  const trimmed = text.trim();
  if (GROUPED_THOUSANDS_PATTERN.test(trimmed)) return Number(trimmed.replaceAll(',', ''));
  return DECIMAL_PATTERN.test(trimmed) ? Number(trimmed.replace(',', '.')) : null;
}
