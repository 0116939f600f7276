import { randomUUID } from "node:crypto";

import { readBody, type Schemas } from "@luxkontor/api-client";

import type { TestUser } from "./DevApi";
import { DOWNLIGHT, PANEL } from "./seedValues";

type ServerProject = Schemas["ProjectResponse"];

export type TestItem = Omit<Schemas["ProjectItemFields"], "id" | "variantId"> & { articleNo: string };

/** Net 331.00, at the prices of the test login `customer`. */
export const OFFICE_ITEMS: TestItem[] = [
  { articleNo: DOWNLIGHT.articleNo, quantity: 3, room: "Corridor", unitPriceSnapshot: DOWNLIGHT.customerPrice },
  { articleNo: PANEL.articleNo, quantity: 2, room: "Meeting room", unitPriceSnapshot: PANEL.listPrice },
];

/** Returns the ID of each variant by article number. */
export async function fetchVariantIds({ api }: TestUser): Promise<Map<string, string>> {
  const variantIds = new Map<string, string>();
  for (let since: string | null = null, hasMore = true; hasMore;) {
    const page: Schemas["CatalogPage"] = await readBody(api.GET("/catalog", { params: { query: { since } } }));
    for (const { articleNo, id } of page.products.flatMap((product) => product.variants)) variantIds.set(articleNo, id);
    ({ nextCursor: since, hasMore } = page);
  }
  return variantIds;
}

/** Replaces the project on the server as another device would. */
export function saveServerProject(
  { api }: TestUser,
  project: Schemas["ProjectFields"] & { revision: number },
): Promise<ServerProject> {
  return readBody(api.PUT("/projects", { body: { changeId: randomUUID(), baseRevision: project.revision, project } }));
}

/** Creates "Office 2F" with OFFICE_ITEMS, unless fields say otherwise. */
export async function createServerProject(
  user: TestUser,
  fields: Partial<Omit<Schemas["ProjectFields"], "items"> & { items: TestItem[] }> = {},
): Promise<ServerProject> {
  const variantIds = await fetchVariantIds(user);
  const items = (fields.items ?? OFFICE_ITEMS).map(({ articleNo, ...item }) => ({
    ...item,
    id: randomUUID(),
    variantId: variantIds.get(articleNo) ?? "",
  }));
  return saveServerProject(user, { id: randomUUID(), revision: 0, name: "Office 2F", ...fields, items });
}

/** Returns the projects without the tombstones, oldest change first. */
export async function fetchServerProjects({ api }: TestUser): Promise<ServerProject[]> {
  const { items } = await readBody(api.GET("/projects", { params: { query: { limit: 100 } } }));
  return items.filter((project) => project.deletedAt === null);
}

/** Returns the path of the project's link, as "s/TOKEN". */
export async function shareServerProject({ api }: TestUser, { id }: ServerProject): Promise<string> {
  const { url } = await readBody(api.POST("/projects/{id}/share", { params: { path: { id } } }));
  return new URL(url).pathname.slice(1);
}
