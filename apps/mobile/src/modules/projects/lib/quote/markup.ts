/** HTML that is safe to insert into a document. */
export interface Markup {
  source: string;
}

type MarkupValue = string | number | false | Markup | MarkupValue[];

function serializeValue(value: MarkupValue): string {
  if (value === false) return "";
  if (Array.isArray(value)) return value.map(serializeValue).join("");
  if (typeof value === "object") return value.source;
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every inserted text. false inserts nothing. */
export function createMarkup(parts: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return { source: String.raw({ raw: parts }, ...values.map(serializeValue)) };
}
