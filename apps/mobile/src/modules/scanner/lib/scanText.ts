/* eslint-disable no-control-regex -- Scanned text can contain any control character. */

const MAX_SCAN_LENGTH = 1000;
const MAX_DISPLAY_LENGTH = 80;

const CONTROL_CHARACTERS_PATTERN = /[\u0000-\u001f\u007f-\u009f\u200b-\u200f\u202a-\u202e\u2066-\u2069]+/g;
/** Whitespace, and the STX and ETX characters with which some scanners frame a code. */
const FRAME_PATTERN = /^[\s\u0002]+|[\s\u0003]+$/g;
/** An ISO/IEC 15424 symbology identifier, such as "]C1" for GS1-128, with an optional ECI escape sequence. */
const SYMBOLOGY_PATTERN = /^\][A-Za-z][0-9A-Za-z](?:\\\d{6})?/;
/** An EAN or UPC that is followed by a 2-digit or 5-digit add-on, or by a composite component. */
const SUPPLEMENT_PATTERNS = [
  /^\]E[03](\d{13})(?:\d{2}|\d{5})$/,
  /^(?:\]E\d)?(\d{8,13})(?:\||\][Ee]\d)/,
  /^(?:\]E\d)?(\d{12,13})[ +](?:\d{2}|\d{5})$/,
];

/** Returns the content of a symbol without what the scanner added, or "" when text exceeds MAX_SCAN_LENGTH. */
export function extractContent(text: string): string {
  if (text.length > MAX_SCAN_LENGTH) return "";
  return text.replace(FRAME_PATTERN, "").replace(SYMBOLOGY_PATTERN, "");
}

/** Returns the digits of the main symbol when text is an EAN or UPC with a supplement. */
export function extractMainSymbol(text: string): string | undefined {
  return SUPPLEMENT_PATTERNS.map((pattern) => pattern.exec(text.trim())?.[1]).find(Boolean);
}

export function hasControlCharacters(text: string): boolean {
  return text.search(CONTROL_CHARACTERS_PATTERN) >= 0;
}

/** Returns text as one short line for display. */
export function formatScanText(text: string): string {
  const characters = [...text.replace(CONTROL_CHARACTERS_PATTERN, " ").trim()];
  return characters.slice(0, MAX_DISPLAY_LENGTH).join("") + (characters.length > MAX_DISPLAY_LENGTH ? "…" : "");
}
