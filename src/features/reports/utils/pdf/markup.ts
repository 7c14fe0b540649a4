const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** HTML that is safe to embed as it is. */
export interface Markup {
  source: string;
}

type Value = string | number | Markup | Markup[];

/** A template tag that escapes every interpolated string, so that users' text stays text. */
export function markup(literals: TemplateStringsArray, ...values: Value[]): Markup {
  return { source: String.raw({ raw: literals }, ...values.map(serializeValue)) };
}

function serializeValue(value: Value): string {
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  if (typeof value === 'object') return value.source;
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}
