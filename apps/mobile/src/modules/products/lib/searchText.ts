// The index and the query are normalized here, so that a search is a plain substring test.

const MAX_TERM_COUNT = 12;
const TRIGRAM_LENGTH = 3;

const UNIT_SYMBOLS: Record<string, string> = { watt: "w", kelvin: "k", lumen: "lm", volt: "v", grad: "°" };
const NUMBER_AND_UNIT_PATTERN = /(\d)\s*(watt|kelvin|lumen|volt|grad|w|k|lm|v|mm|°)(?![a-z\d])/g;
const RATING_PREFIX_PATTERN = /\b(ip|ik|cri|ugr)[\s<>≤≥]+(?=\d)/g;
const QUANTITY_PATTERN = /^\d+([.,]\d+)?(w|k|lm|v|mm|°)$/;
const WORD_BOUNDARY_PATTERN = /[\s\p{C};:()]+|\.(?!\w)|,(?!\d)/u;
const SEPARATOR_PATTERN = /[.,/_\u2010-\u2015-]+/;
const NON_ASCII_PATTERN = /[^ -~]/;
const HYPHEN_BETWEEN_WORDS_PATTERN = /([a-z]{3})-(?=[a-z]{3})/g;

/** Returns text in lower case without diacritics. An umlaut becomes its base letter followed by umlautSuffix. */
function foldText(text: string, umlautSuffix: "e" | ""): string {
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .toLowerCase()
    .normalize("NFD")
    .replace(/([aou])\u0308/g, `$1${umlautSuffix}`)
    .replace(/[\u0300-\u036f\u00ad]/g, "")
    .replace(/ß/g, "ss");
}

/** "14 Watt" and "IP 44" become the single words "14w" and "ip44". */
function splitWords(foldedText: string): string[] {
  return foldedText
    .replace(NUMBER_AND_UNIT_PATTERN, (_, digit: string, unit: string) => digit + (UNIT_SYMBOLS[unit] ?? unit))
    .replace(RATING_PREFIX_PATTERN, "$1")
    .split(WORD_BOUNDARY_PATTERN);
}

/** Removes the separators from word, except for the decimal point of a quantity such as "13,5w". */
function normalizeWord(word: string): string {
  if (QUANTITY_PATTERN.test(word)) return word.replace(/[.,](?=\d{3}\D)/, "").replace(",", ".");
  return word.split(SEPARATOR_PATTERN).join("");
}

/** Each part of a word such as "dl-150-wh" starts a form: "dl150wh", "150wh" and "wh". */
function listWordForms(word: string): string[] {
  if (!SEPARATOR_PATTERN.test(word)) return [word];
  // The bare digits match a quantity that is typed without its unit.
  if (QUANTITY_PATTERN.test(word)) return [normalizeWord(word), word.replace(/\D/g, "")];
  return word.split(SEPARATOR_PATTERN).map((_, index, parts) => parts.slice(index).join(""));
}

/** Returns the words under which text is found. "Büro" yields both "buero" and "buro". */
export function listIndexWords(text: string): string[] {
  const spellings = new Set([foldText(text, "e"), foldText(text, "")]);
  return [...new Set(splitWords([...spellings].join(";")))].flatMap(listWordForms);
}

/** A space precedes and follows each word, so that a term can match at a word boundary. */
export function joinIndexWords(words: string[]): string {
  return ` ${[...new Set(words)].filter(Boolean).join(" ")} `;
}

/**
 * Returns the substrings that an indexed text must contain. A quantity and a very short word get a leading space, so
 * that they match only at the start of a word: "14w" must not find "114w".
 */
export function parseSearchTerms(query: string): string[] {
  const foldedQuery = foldText(query, "e").replace(HYPHEN_BETWEEN_WORDS_PATTERN, "$1 ");
  const words = new Set(splitWords(foldedQuery).map(normalizeWord).filter(Boolean));
  return [...words]
    .slice(0, MAX_TERM_COUNT)
    .map((word) => (QUANTITY_PATTERN.test(word) || /^\w{1,2}$/.test(word) ? ` ${word}` : word));
}

/** Returns the FTS5 query for all trigrams of terms, which is empty when every term is shorter than a trigram. */
export function createTrigramQuery(terms: string[]): string {
  const trigrams = terms.flatMap((term) => {
    const characters = [...term];
    return characters
      .slice(TRIGRAM_LENGTH - 1)
      .map((_, index) => characters.slice(index, index + TRIGRAM_LENGTH).join(""));
  });
  return [...new Set(trigrams)].map((trigram) => `"${trigram.replaceAll('"', '""')}"`).join(" ");
}

/** Returns a key whose binary order is alphabetical, with "Arlo 85" before "Arlo 110". */
export function createSortKey(name: string): string {
  return foldText(name, "").replace(/\d+/g, (digits) => digits.padStart(6, "0"));
}
