import type { Page } from "@playwright/test";

import type { DevApi } from "../../dev/testing/DevApi";
import { createServerProject, fetchVariantIds, OFFICE_ITEMS } from "../../dev/testing/serverProjects";
import type { PreviewApp } from "./PreviewApp";

const ITEMS_PER_ROOM = 14;
/** Consecutive variants belong to one product. This step samples the whole catalog. */
const ARTICLE_INDEX_STEP = 37;

/** Exports a project of itemCount items, starting with OFFICE_ITEMS. Returns the page that a phone would print. */
export async function openQuote(app: PreviewApp, server: DevApi, itemCount: number): Promise<Page> {
  const { t, language } = app;
  const user = await server.createUser("customer", { language });
  const articleNos = [...(await fetchVariantIds(user)).keys()].sort();
  const otherItems = Array.from({ length: itemCount - OFFICE_ITEMS.length }, (_, index) => ({
    articleNo: articleNos[(index * ARTICLE_INDEX_STEP) % articleNos.length] ?? "",
    quantity: 1 + ((index * 7) % 48),
    room: `${t("projects.field_room")} ${101 + Math.floor(index / ITEMS_PER_ROOM)}`,
    unitPriceSnapshot: `${19 + ((index * 53) % 400)}.90`,
  }));
  const { name } = await createServerProject(user, {
    name: "Kontorhaus Elbe",
    clientName: "Muster & Partner Immobilien GmbH",
    site: "Musterstraße 14\n22767 Hamburg",
    items: [...OFFICE_ITEMS, ...otherItems],
  });

  await app.launchApp({ email: user.email, path: "projects" });
  await app.pressControl(new RegExp(name));
  await app.getText("Downlight Arlo 150").waitFor();
  await app.pressControl(t("quote.title"));
  const quotePage = await app.openPopup(t("quote.createFile", { format: "PDF" }));
  await quotePage.getByRole("heading", { name }).waitFor();
  await quotePage.waitForLoadState();
  await quotePage.evaluate(() => document.fonts.ready);
  return quotePage;
}
