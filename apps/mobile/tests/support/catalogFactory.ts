import type { Schemas } from "@luxkontor/api-client";

import { storeCatalogPage } from "../../src/modules/products/data/syncCatalog";
import type { DataContext } from "../../src/runtime/DataContext";

type Product = Schemas["ProductResponse"];
type VariantFields = Partial<Schemas["VariantResponse"]> & { articleNo: string };

/** Article numbers serve as IDs. Without variants, the product gets one with its own article number. */
export function createProduct(
  articleNo: string,
  fields: Partial<Product> = {},
  variants: VariantFields[] = [{ articleNo }],
): Product {
  return {
    id: articleNo,
    articleNo,
    ean: null,
    categoryId: "category",
    nameDe: "Leuchte",
    nameEn: "Luminaire",
    descriptionDe: "",
    descriptionEn: "",
    specs: {},
    imageUrls: [],
    thumbnailUrl: null,
    datasheetUrl: null,
    listPrice: "10.00",
    active: true,
    updatedAt: "2027-01-01T00:00:00Z",
    variants: variants.map((variant) => ({
      id: variant.articleNo,
      productId: articleNo,
      ean: null,
      attributes: {},
      packagings: [],
      priceDelta: "0.00",
      successorArticleNo: null,
      energyClass: null,
      eprelId: null,
      active: true,
      ...variant,
    })),
    ...fields,
  };
}

/** Stores a catalog page as a sync does. */
export function storeCatalog(
  context: DataContext,
  products: Product[],
  categories: Schemas["CategoryResponse"][] = [],
): Promise<void> {
  return context.writeData(["catalog"], (transaction) => storeCatalogPage(transaction, { categories, products }));
}
