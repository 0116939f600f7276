import type { Language } from "@luxkontor/i18n";

import type { CodeMatch } from "../../products/data/findVariantByCode";
import type { VariantCode } from "../../products/lib/variantCodes";
import { hasQuantityUnit, isQuantityText, parseQuantity, type QuantityProblem } from "./parseQuantity";
import type { RowInterpretation } from "./rowInterpretations";

export type RowProblem =
  | QuantityProblem
  | "unknownCode"
  | "damagedEan"
  | "discontinued"
  | "missingQuantity"
  | "severalArticles"
  | "severalNumbers";

export interface ResolvedRow {
  match: CodeMatch;
  /** How often the row orders match. null when it holds nothing but a code. */
  count: number | null;
}

interface Candidate extends RowInterpretation {
  match: CodeMatch;
}

const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?E\+?\d+$/i;

function selectQuantity(texts: string[], language: Language): number | RowProblem {
  if (texts.every((text) => text === "")) return "missingQuantity";
  const [quantityText, otherText] = texts.filter(texts.some(hasQuantityUnit) ? hasQuantityUnit : isQuantityText);
  if (otherText !== undefined) return "severalNumbers";
  return parseQuantity(quantityText ?? "", language);
}

/** Returns true when two separate parts of a row name different variants or pack sizes. */
function areConflicting(first: Candidate, second: Candidate): boolean {
  const [firstWords, secondWords] = [` ${first.code.value} `, ` ${second.code.value} `];
  if (firstWords.includes(secondWords) || secondWords.includes(firstWords)) return false;
  return first.match.variant.id !== second.match.variant.id || first.match.quantity !== second.match.quantity;
}

function selectCandidate(candidates: Candidate[]): Candidate | "severalArticles" | undefined {
  // A quantity can equal a numeric article number. In a row of nothing but such numbers, the code comes first.
  const codeCandidates = candidates.filter(({ code }) => !isQuantityText(code.value));
  // The lookup ignores separators, so "AB-15 5" also finds AB-155. The longest exact spelling wins.
  const exactCandidates = codeCandidates
    .filter(({ code, match }) => code.value.toUpperCase() === match.variant.articleNo.toUpperCase())
    .sort((first, second) => second.code.value.length - first.code.value.length);
  const candidate = exactCandidates[0] ?? codeCandidates[0];
  if (!candidate) return candidates[0];
  return codeCandidates.some((other) => areConflicting(candidate, other)) ? "severalArticles" : candidate;
}

export function resolveRow(
  interpretations: RowInterpretation[],
  findMatch: (code: VariantCode) => CodeMatch | undefined,
  language: Language,
): ResolvedRow | RowProblem {
  const candidates = interpretations.flatMap((interpretation) => {
    const match = findMatch(interpretation.code);
    return match ? [{ ...interpretation, match }] : [];
  });
  const candidate = selectCandidate(candidates);

  if (candidate === "severalArticles") return candidate;
  if (!candidate) {
    return interpretations.some(({ code }) => SCIENTIFIC_NOTATION_PATTERN.test(code.value))
      ? "damagedEan"
      : "unknownCode";
  }
  const { match, quantityTexts } = candidate;
  if (!match.variant.isActive) return "discontinued";
  if (quantityTexts.length === 0) return { match, count: null };
  const count = selectQuantity(quantityTexts, language);
  return typeof count === "number" ? { match, count } : count;
}
