import { escape as escapeHtml } from 'es-toolkit';

/** Markup that `html` built, and that is therefore not escaped again. */
export class Html {
  constructor(readonly markup: string) {}
}

type HtmlValue = Html | string | number | null | undefined | false | readonly HtmlValue[];

/** A template tag that escapes each interpolated value. Quote every attribute. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(String.raw({ raw: strings }, ...values.map(renderValue)));
}

function renderValue(value: HtmlValue): string {
  if (value === null || value === undefined || value === false) return '';
  if (value instanceof Html) return value.markup;
  return typeof value === 'object' ? value.map(renderValue).join('') : escapeHtml(String(value));
}
