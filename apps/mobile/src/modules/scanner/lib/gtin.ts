const GTIN_PATTERN = /^(\d{8}|\d{12,14})$/;

function calculateCheckDigit(payload: string): string {
  const sum = [...payload].reverse().reduce((total, digit, index) => total + Number(digit) * (index % 2 ? 1 : 3), 0);
  return String((10 - (sum % 10)) % 10);
}

/** Labels print a GTIN in groups, such as "2 000001 500019". */
function extractGtinDigits(text: string): string | null {
  const digits = text.replace(/[\s-]/g, "");
  return GTIN_PATTERN.test(digits) ? digits : null;
}

/** Returns the GTIN padded to 14 digits, or null when its length or its check digit is wrong. */
export function parseGtin(text: string): string | null {
  const digits = extractGtinDigits(text);
  return digits?.endsWith(calculateCheckDigit(digits.slice(0, -1))) ? digits.padStart(14, "0") : null;
}

/** Returns both digits when text has the form of a GTIN and a wrong check digit. */
export function findCheckDigitError(text: string): { actual: string; expected: string } | null {
  const digits = extractGtinDigits(text);
  if (!digits || parseGtin(digits)) return null;
  return { actual: digits.slice(-1), expected: calculateCheckDigit(digits.slice(0, -1)) };
}
