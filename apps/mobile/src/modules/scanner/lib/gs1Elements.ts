/** U+001D, the substitutes that keyboard scanners type for it, and the start of a composite component. */
// eslint-disable-next-line no-control-regex -- GS1 separates elements with a control character.
const SEPARATOR_PATTERN = /\|\]e0|[\u001d\u241d^~|]|[<{[](?:GS|FNC1)[>}\]]/i;

/** An AI in round or square brackets, and its value up to the next AI. */
const BRACKETED_ELEMENT_PATTERN = /[([](\d{2,4})[)\]](.*?)(?=[([]\d{2,4}[)\]]|$)/g;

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

export function startsWithBracketedAi(text: string): boolean {
  return /^[([]\d{2,4}[)\]]/.test(text);
}

/** Splits a bracketed or raw GS1 element string. Each element is returned as its AI followed by its value. */
export function splitGs1Elements(text: string): string[] {
  const segments = text.replace(/\s/g, "").split(SEPARATOR_PATTERN).filter(Boolean);
  const joinedText = segments.join("");
  if (startsWithBracketedAi(joinedText)) {
    return [...joinedText.matchAll(BRACKETED_ELEMENT_PATTERN)].map(([, ai, value]) => `${ai}${value}`);
  }
  return /^\d{2}/.test(joinedText) ? segments.flatMap(splitSegment) : [];
}

export function findGs1Value(elements: string[], ai: string): string | undefined {
  return elements.find((element) => element.startsWith(ai))?.slice(ai.length);
}

/** AI 01 and AI 02 have exactly 14 digits. A truncated value can have a valid check digit by chance. */
export function findGs1Gtin(elements: string[], ai: "01" | "02"): string | undefined {
  return /^\d{14}$/.exec(findGs1Value(elements, ai) ?? "")?.[0];
}
