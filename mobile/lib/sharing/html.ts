import escapeHtml from 'escape-html';

/** Markup that is already escaped. Only `html` creates one. */
export interface Markup {
  readonly source: string;
}

type Interpolation = string | number | Markup | readonly Markup[] | null;

function renderInterpolation(value: Interpolation): string {
  if (value === null) return '';
  if (typeof value !== 'object') return escapeHtml(String(value));
  return 'source' in value ? value.source : value.map(renderInterpolation).join('');
}

/** A template tag that escapes every interpolated string, so a user's text stays text. */
export function html(strings: TemplateStringsArray, ...values: Interpolation[]): Markup {
  return { source: String.raw({ raw: strings }, ...values.map(renderInterpolation)) };
}
