import { MAX_TEXT_LENGTHS } from "./project";

// Control characters except tab and line feed, and unpaired surrogates, which remain when a length limit cuts an emoji.
const UNSTORABLE_CHARACTERS = /(?![\t\n])\p{Cc}|\p{Cs}/gu;

/** Returns text in a form that the server accepts and stores unchanged. */
export function normalizeText(field: keyof typeof MAX_TEXT_LENGTHS, text: string): string {
  return text.trim().slice(0, MAX_TEXT_LENGTHS[field]).replace(UNSTORABLE_CHARACTERS, "").trim();
}

/** Two project names or two rooms with the same key count as equal. */
export function getNameKey(name: string): string {
  return name.trim().normalize("NFC").toLowerCase();
}

/** Returns name, or else the first of "name (2)", "name (3)", ... that is not among usedNames. */
export function findUnusedName(name: string, usedNames: string[]): string {
  const usedKeys = new Set(usedNames.map(getNameKey));
  let candidate = name;
  for (let number = 2; usedKeys.has(getNameKey(candidate)); number += 1) {
    const suffix = ` (${number})`;
    candidate = normalizeText("name", name.slice(0, MAX_TEXT_LENGTHS.name - suffix.length)) + suffix;
  }
  return candidate;
}
