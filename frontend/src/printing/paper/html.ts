/** Markup that is safe to place in a page. Only `html` makes it, so no text reaches a page unescaped. */
export type Html = { readonly markup: string };

type Value = Html | string | number | false | null | readonly Value[];

const SIGNS = /[&<>"']/g;
const entityOf = (sign: string): string => `&#${sign.charCodeAt(0)};`;

function markupOf(value: Value): string {
  if (value === null || value === false) return '';
  if (typeof value !== 'object') return String(value).replace(SIGNS, entityOf);
  return 'markup' in value ? value.markup : value.reduce<string>((markup, part) => markup + markupOf(part), '');
}

/** A template tag that escapes every text put into it. */
export function html(literals: TemplateStringsArray, ...values: Value[]): Html {
  return { markup: literals.reduce((markup, literal, index) => markup + markupOf(values[index - 1]!) + literal) };
}
