/** U+001D, and the substitutes that keyboard scanners type for it. */
// eslint-disable-next-line no-control-regex -- GS1 separates elements with a control character.
const SEPARATOR_PATTERN = /[\u001d\u241d^]|<GS>|\{GS\}/i;

/** Elements of predefined length need no separator. Each length includes the application identifier (AI). */
const PREDEFINED_LENGTHS: [aiPattern: RegExp, length: number][] = [
  [/^00/, 20],
  [/^0[1-3]/, 16],
  [/^04/, 18],
  [/^1[1-9]/, 8],
  [/^20/, 4],
  [/^3[1-6]/, 10],
  [/^41/, 16],
];

/** Splits the text between two separators. An element of variable length extends to its end. */
function splitSegment(segment: string): string[] {
  const elements: string[] = [];
  let remainder = segment;
  while (remainder !== "") {
    const length = PREDEFINED_LENGTHS.find(([aiPattern]) => aiPattern.test(remainder))?.[1];
    const isFollowedByAi = length !== undefined && /^\d{2}/.test(remainder.slice(length));
    const endIndex = isFollowedByAi ? length : remainder.length;
    elements.push(remainder.slice(0, endIndex));
    remainder = remainder.slice(endIndex);
  }
  return elements;
}

/** Splits a bracketed or raw GS1 element string. Each element is returned as its AI followed by its value. */
export function splitGs1Elements(text: string): string[] {
  const segments = text.replace(/\s/g, "").split(SEPARATOR_PATTERN).filter(Boolean);
  const joinedText = segments.join("");
  if (/^\(\d{2,4}\)/.test(joinedText)) {
    return joinedText.split(/(?=\(\d{2,4}\))/).map((element) => element.replace(/^\((\d+)\)/, "$1"));
  }
  return /^\d{2}/.test(joinedText) ? segments.flatMap(splitSegment) : [];
}

export function findGs1Value(elements: string[], ai: string): string | undefined {
  return elements.find((element) => element.startsWith(ai))?.slice(ai.length);
}
