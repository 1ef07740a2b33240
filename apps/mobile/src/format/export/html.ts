import { escape } from 'html-escaper';

/** Markup that `html` inserts unescaped. */
export interface Html {
  markup: string;
}

type HtmlValue = Html | string | number | null | HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value === null) return '';
  if (Array.isArray(value)) return value.map(renderValue).join('');
  return typeof value === 'object' ? value.markup : escape(String(value));
}

/** A template tag that escapes every interpolated string. Null renders nothing. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  const parts = literals.map((literal, index) => literal + renderValue(values[index] ?? null));
  return { markup: parts.join('') };
}
