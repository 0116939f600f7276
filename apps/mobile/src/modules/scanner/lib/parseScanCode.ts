import type { VariantCode } from "../../products/lib/variantCodes";
import { findGs1Gtin, findGs1Value, splitGs1Elements, startsWithBracketedAi } from "./gs1Elements";
import { parseGtin } from "./gtin";
import { restoreUsLayout } from "./keyboardLayout";
import { extractContent, extractMainSymbol, hasControlCharacters } from "./scanText";
import { findDigitalLinkGtin, findEprelId, findLinkedArticleNo, type ScanUrl, splitUrl } from "./scanUrls";

const MAX_ARTICLE_NO_LENGTH = 64;

export type ScanCandidate = VariantCode;

function createGtinCandidates(text: string | undefined): ScanCandidate[] {
  const value = parseGtin(text ?? "");
  return value ? [{ kind: "gtin", value }] : [];
}

function createArticleNoCandidates(text: string | undefined): ScanCandidate[] {
  const articleNo = text?.replace(/\s+/g, " ").trim();
  if (!articleNo || articleNo.length > MAX_ARTICLE_NO_LENGTH || hasControlCharacters(articleNo)) return [];
  return [{ kind: "articleNo", value: articleNo.toUpperCase() }];
}

function parseUrl(url: ScanUrl): ScanCandidate[] {
  const eprelId = findEprelId(url);
  if (eprelId) return [{ kind: "eprelId", value: eprelId }];
  return [...createGtinCandidates(findDigitalLinkGtin(url)), ...createArticleNoCandidates(findLinkedArticleNo(url))];
}

/** Reads the GTIN (AI 01) and the manufacturer's article number (AI 240). */
function parseElementString(content: string): ScanCandidate[] {
  const elements = splitGs1Elements(content);
  const gtin = findGs1Gtin(elements, "01");
  // Any number can start with 240, so text without brackets counts only with a complete AI 01.
  if (!gtin && !startsWithBracketedAi(content)) return [];
  return [...createGtinCandidates(gtin), ...createArticleNoCandidates(findGs1Value(elements, "240"))];
}

function parseText(text: string): ScanCandidate[] {
  const content = extractContent(text);
  if (content === "") return [];
  const url = splitUrl(content);
  if (url) return parseUrl(url);
  return [
    ...createGtinCandidates(extractMainSymbol(text) ?? content),
    ...parseElementString(content),
    ...createArticleNoCandidates(content),
  ];
}

/** Returns what text can identify, in lookup order. A GTIN has 14 digits and a valid check digit. */
export function parseScanCode(text: string): ScanCandidate[] {
  const restoredText = restoreUsLayout(text);
  return [...parseText(text), ...(restoredText === null ? [] : parseText(restoredText))];
}

/** Reads a shipping label, which states the GTIN of the contained items (AI 02) and their count (AI 37). */
export function parseShippingLabel(text: string): { gtin: string; count: number } | null {
  const elements = splitGs1Elements(extractContent(text));
  const gtin = parseGtin(findGs1Gtin(elements, "02") ?? "");
  const count = Number(/^\d{1,8}$/.exec(findGs1Value(elements, "37") ?? "")?.[0]);
  return gtin && count > 0 ? { gtin, count } : null;
}

/** Returns false for text that no catalog can match, such as an unrelated URL. */
export function canIdentifyVariant(text: string): boolean {
  return parseScanCode(text).length > 0 || parseShippingLabel(text) !== null;
}
