import type { Category } from "../../products/data/categories";

export interface CountedCategory extends Category {
  /** Includes the products of its subcategories. */
  productCount: number;
}

/** directCounts holds the number of products by their own category's ID. */
export function addProductCounts(categories: Category[], directCounts: Record<string, number>): CountedCategory[] {
  const totals = new Map<string, number>();
  for (const category of categories) {
    for (const { id } of category.path) totals.set(id, (totals.get(id) ?? 0) + (directCounts[category.id] ?? 0));
  }
  return categories.map((category) => ({ ...category, productCount: totals.get(category.id) ?? 0 }));
}
