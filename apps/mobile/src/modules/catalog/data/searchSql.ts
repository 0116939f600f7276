import type { Language } from "@luxkontor/i18n";

import { getBusinessDate } from "../../pricing/lib/businessDate";
import { parseIpRating } from "../../products/lib/ipRating";
import { createTrigramQuery, parseSearchTerms } from "../../products/lib/searchText";
import { buildSql, joinSql, type SqlFragment } from "../lib/sqlFragments";

export const SORT_ORDERS = ["relevance", "name", "price"] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

/** One variant of a product must satisfy all of them. */
export interface VariantFilters {
  /** In watts. */
  minWattage?: number;
  maxWattage?: number;
  /** Such as "IP44". Each of its digits is a minimum. */
  minIpRating?: string;
  /** In kelvins. An empty list allows any value. */
  colorTemperatures?: number[];
  excludedArticleNos?: string[];
}

export interface SearchRequest {
  text: string;
  /** Includes its subcategories. */
  categoryId?: string;
  filters: VariantFilters;
  sortOrder: SortOrder;
  /** Selects the name by which products are sorted. */
  language: Language;
  limit: number;
}

// In all fragments, the alias p is a row of product_search and v a row of variant_search.

function buildFilterCondition(filters: VariantFilters): SqlFragment {
  const { minWattage, maxWattage, colorTemperatures = [], excludedArticleNos = [] } = filters;
  const ipRating = parseIpRating(filters.minIpRating ?? "");
  const conditions: SqlFragment[] = [];
  if (minWattage !== undefined) conditions.push(buildSql`v.wattage >= ${minWattage}`);
  if (maxWattage !== undefined) conditions.push(buildSql`v.wattage <= ${maxWattage}`);
  if (ipRating) conditions.push(buildSql`v.ip_solids >= ${ipRating.solids} AND v.ip_water >= ${ipRating.water}`);
  if (colorTemperatures.length > 0) {
    conditions.push(
      buildSql`v.color_temperature IN (SELECT value FROM json_each(${JSON.stringify(colorTemperatures)}))`,
    );
  }
  if (excludedArticleNos.length > 0) {
    conditions.push(buildSql`v.article_no NOT IN (SELECT value FROM json_each(${JSON.stringify(excludedArticleNos)}))`);
  }
  return joinSql(conditions, "AND");
}

function buildCategoryMatch(term: string): SqlFragment {
  return buildSql`p.category_id IN (SELECT category_id FROM category_search WHERE instr(text, ${term}))`;
}

function buildTermCondition(term: string): SqlFragment {
  return buildSql`instr(p.name_text, ${term}) OR instr(v.text, ${term}) OR ${buildCategoryMatch(term)}
    OR instr(p.text, ${term})`;
}

/** A term counts most as a whole word of the name, then as a part of the name, then as a part of the category. */
function buildTermScore(term: string): SqlFragment {
  return buildSql`CASE WHEN instr(p.name_text, ${term}) THEN 2 + (instr(p.name_text, ${` ${term.trim()} `}) > 0)
    ELSE ${buildCategoryMatch(term)} END`;
}

/** Narrows the products to those that contain every trigram, a superset of the matches. */
function buildCandidateCondition(terms: string[]): SqlFragment {
  const trigramQuery = createTrigramQuery(terms);
  if (!trigramQuery) return buildSql`true`;
  return buildSql`p.key IN (SELECT rowid FROM search_trigrams WHERE search_trigrams MATCH ${trigramQuery})`;
}

/** Returns the columns score (descending) and sort_key (ascending). */
function buildOrderColumns({ sortOrder, language }: SearchRequest, terms: string[]): SqlFragment {
  const nameKey = language === "de" ? buildSql`p.sort_key_de` : buildSql`p.sort_key_en`;
  if (sortOrder !== "relevance") return buildSql`0, ${nameKey}`;
  // Without terms, the categories take turns, so that the first screen shows the breadth of the range.
  if (terms.length === 0) return buildSql`0, p.category_rank`;
  return buildSql`${joinSql(terms.map(buildTermScore), "+")}, ${nameKey}`;
}

/** The SQL form of calculatePrice, used only to order the matches. */
function buildOwnerPrice(ownerId: string): SqlFragment {
  return buildSql`(
    SELECT coalesce(net_price_cents, list_cents) FROM variant_search AS v
    LEFT JOIN customer_prices ON owner_id = ${ownerId} AND customer_prices.article_no = v.article_no
      AND (valid_until IS NULL OR valid_until >= ${getBusinessDate()})
    WHERE v.product_key = matches.key AND v.sort = matches.variant_sort
  )`;
}

function buildCategoryCondition(categoryId: string | undefined): SqlFragment {
  if (categoryId === undefined) return buildSql`true`;
  return buildSql`category_id IN (
    WITH RECURSIVE subtree (id) AS (
      SELECT ${categoryId} UNION SELECT categories.id FROM categories JOIN subtree ON parent_id = subtree.id
    )
    SELECT id FROM subtree
  )`;
}

/**
 * Builds the statement that selects variant_ids_json (the first request.limit results) and counts_json (the number
 * of matches per category, regardless of request.categoryId). exactVariantId comes first, even if it is discontinued.
 */
export function buildSearchSql(request: SearchRequest, ownerId: string, exactVariantId: string | null): SqlFragment {
  const terms = parseSearchTerms(request.text);
  const filterCondition = buildFilterCondition(request.filters);
  const primaryOrder = request.sortOrder === "price" ? buildOwnerPrice(ownerId) : buildSql`score DESC`;
  return buildSql`
    WITH exact_match AS (
      SELECT key, category_id, v.sort FROM variants
      JOIN product_search USING (product_id)
      JOIN variant_search AS v ON v.product_key = key AND v.variant_id = variants.id
      WHERE variants.id = ${exactVariantId} AND ${filterCondition}
    ),
    matches (key, category_id, is_exact, score, sort_key, variant_sort) AS MATERIALIZED (
      SELECT key, category_id, true, 0, 0, sort FROM exact_match
      UNION ALL
      SELECT p.key, p.category_id, false, ${buildOrderColumns(request, terms)}, (
        SELECT v.sort FROM variant_search AS v
        WHERE v.product_key = p.key AND v.is_active AND ${filterCondition}
          AND ${joinSql(terms.map(buildTermCondition), "AND")}
        ORDER BY v.sort LIMIT 1
      )
      FROM product_search AS p
      WHERE ${buildCandidateCondition(terms)} AND p.key IS NOT (SELECT key FROM exact_match)
    ),
    page AS (
      SELECT key, variant_sort FROM matches
      WHERE variant_sort IS NOT NULL AND ${buildCategoryCondition(request.categoryId)}
      ORDER BY is_exact DESC, ${primaryOrder}, sort_key, key LIMIT ${request.limit}
    ),
    counts AS (
      SELECT category_id, count(*) AS product_count FROM matches WHERE variant_sort IS NOT NULL GROUP BY category_id
    )
    SELECT (
      SELECT json_group_array(variant_id)
      FROM page CROSS JOIN variant_search ON product_key = page.key AND sort = page.variant_sort
    ) AS variant_ids_json,
    (SELECT json_group_object(category_id, product_count) FROM counts) AS counts_json`;
}
