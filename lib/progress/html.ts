/** Markup that is safe to insert into a document. */
export type Html = { markup: string };

type HtmlValue = string | number | Html | Html[] | null;

function convertToMarkup(value: HtmlValue): string {
  if (value === null) return '';
  if (Array.isArray(value)) return value.map(convertToMarkup).join('');
  if (typeof value === 'object') return value.markup;
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Template tag that escapes every interpolated string. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: String.raw({ raw: strings }, ...values.map(convertToMarkup)) };
}
