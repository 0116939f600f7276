// The characters at equal indexes share a key.
const GERMAN_CHARACTERS = "zyZYß?-_öÖäÄüÜ+*#'\"§&/()=´`;:";
const US_CHARACTERS = "yzYZ-_/?;:'\"[{]}\\|@#^&*()=+<>";

/** What "-", "://", a leading "(01)" and a symbology identifier become. */
const MISMATCH_PATTERN = /ß|Ö--|^\)\d{2,4}=|^\+[A-Za-z]\d/;

/**
 * Returns what a US-layout scanner sent when a German layout produced text, or null when text shows no sign of that.
 * Without such a sign, swapping Y and Z could turn a typing error into another article.
 */
export function restoreUsLayout(text: string): string | null {
  if (!MISMATCH_PATTERN.test(text)) return null;
  return [...text].map((character) => US_CHARACTERS[GERMAN_CHARACTERS.indexOf(character)] ?? character).join("");
}
