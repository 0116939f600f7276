import { randomUUID } from "node:crypto";

import { readBody } from "@luxkontor/api-client";
import type { Language } from "@luxkontor/i18n";

import type { DevApi, TestUser } from "../../dev/testing/DevApi";
import { saveServerProject } from "../../dev/testing/serverProjects";

const UNREAD_COUNT = 2;
const ORDERS = [
  { de: "Praxis Empfang", en: "Clinic reception", quantity: 6, statuses: ["confirmed", "shipped", "delivered"] },
  { de: "Halle 3, Nachlieferung", en: "Hall 3, second delivery", quantity: 20, statuses: ["confirmed", "shipped"] },
  { de: "Büro 2. OG", en: "Office 2F", quantity: 3, statuses: ["confirmed"] },
] as const;
const PROJECTS = [
  { de: "Lagerhalle West", en: "Warehouse West", itemCount: 6 },
  { de: "Parkplatz Nord", en: "Car park North", itemCount: 14 },
  { de: "Kita Sonnenweg", en: "Riverside nursery", itemCount: 2 },
];

async function createProjects(user: TestUser, language: Language): Promise<void> {
  const variants = (await readBody(user.api.GET("/catalog"))).products.flatMap((product) => product.variants);
  for (const { itemCount, ...names } of PROJECTS) {
    const items = variants
      .slice(0, itemCount)
      .map(({ id }) => ({ id: randomUUID(), variantId: id, quantity: 8, unitPriceSnapshot: "45.50" }));
    await saveServerProject(user, { id: randomUUID(), revision: 0, name: names[language], items });
  }
}

/** Creates a customer with three projects, three orders and two unread notifications. */
export async function createActiveCustomer(
  server: DevApi,
  language: Language,
): Promise<{ email: string; confirmedOrderId: string }> {
  const user = await server.createUser("customer", { language });
  await createProjects(user, language);

  let lastOrderId = "";
  for (const { quantity, statuses, ...references } of ORDERS) {
    const lines = [{ articleNo: "DL-150-830-WH", quantity }];
    lastOrderId = (await server.placeOrder(user, { reference: references[language], lines })).id;
    await server.setOrderStatus(lastOrderId, ...statuses);
  }

  const { items } = await readBody(user.api.GET("/notifications"));
  await user.api.POST("/notifications/read", { body: { ids: items.slice(0, -UNREAD_COUNT).map(({ id }) => id) } });
  return { email: user.email, confirmedOrderId: lastOrderId };
}
