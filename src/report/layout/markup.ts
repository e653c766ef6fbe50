import { escapeHtml } from '../../domain/escapeHtml';

/** HTML or SVG source in which all text is already escaped. */
export interface Markup {
  readonly source: string;
}

type MarkupValue = string | number | Markup | null | readonly MarkupValue[];

function serializeValue(value: MarkupValue): string {
  if (value === null) {
    return '';
  }
  if (typeof value !== 'object') {
    return escapeHtml(String(value));
  }
  return 'source' in value ? value.source : value.map(serializeValue).join('');
}

/** A template tag that escapes every value except `Markup`. It joins arrays and omits null. */
export function markup(strings: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return {
    source: strings.reduce(
      (source, text, index) => source + serializeValue(values[index - 1]) + text,
    ),
  };
}

/** `source` must contain no unescaped user text. */
export function trustMarkup(source: string): Markup {
  return { source };
}
