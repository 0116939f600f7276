import path from "node:path";

import { REPOSITORY_DIRECTORY } from "../../dev/paths";
import { BOLLARD, DISCONTINUED_DOWNLIGHT, DOWNLIGHT, HIGH_BAY, PENDANT } from "../../dev/testing/seedValues";
import {
  createServerProject,
  fetchServerProjects,
  OFFICE_ITEMS,
  saveServerProject,
  shareServerProject,
} from "../../dev/testing/serverProjects";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import type { PreviewApp } from "../support/PreviewApp";
import { openQuote } from "../support/quotes";

const NAMES = {
  de: {
    office: "Büro 2. OG",
    warehouse: "Logistikhalle Nord mit Außenanlage",
    rooms: ["Flur", "Besprechung", "Halle"],
  },
  en: {
    office: "Office 2F",
    warehouse: "North warehouse and its grounds",
    rooms: ["Corridor", "Meeting room", "Hall"],
  },
};

function createOfficeFields({ language }: PreviewApp) {
  const { office, rooms } = NAMES[language];
  return {
    name: office,
    clientName: "Muster & Partner Immobilien GmbH",
    site: "Musterstraße 14\n22767 Hamburg",
    items: OFFICE_ITEMS.map((item, index) => ({ ...item, room: rooms[index] })),
  };
}

/** Has a changed price and a discontinued item. */
function createWarehouseFields({ language }: PreviewApp) {
  const { warehouse, rooms } = NAMES[language];
  return {
    name: warehouse,
    clientName: "Musterfracht AG",
    status: "quoted" as const,
    items: [
      { articleNo: HIGH_BAY.articleNo, quantity: 64, room: rooms[2], unitPriceSnapshot: "179.00" },
      { articleNo: DISCONTINUED_DOWNLIGHT.articleNo, quantity: 6, room: rooms[2], unitPriceSnapshot: "72.00" },
      { articleNo: PENDANT.articleNo, quantity: 4, room: rooms[1], unitPriceSnapshot: PENDANT.listPrice },
      { articleNo: BOLLARD.articleNo, quantity: 12, unitPriceSnapshot: BOLLARD.listPrice },
    ],
  };
}

async function captureText(app: PreviewApp, text: string | RegExp, name: string): Promise<void> {
  await expect(app.getText(text)).toBeVisible();
  await expect(app.page.getByLabel(app.t("common.loading")).filter({ visible: true })).toHaveCount(0);
  await captureScreen(app.page, name);
}

test("a guest's first project", async ({ app, page }) => {
  const { t } = app;
  await app.launchApp({ path: "projects" });
  await captureText(app, t("projects.emptyTitle"), "projects-empty");

  await app.pressControl(t("projects.newProject"));
  await app.pressControl(t("common.save"));
  await captureText(app, t("errors.project_name_required"), "projects-new");

  await page.getByLabel(t("projects.field_name")).fill(NAMES[app.language].office);
  await app.pressControl(t("common.save"));
  await captureText(app, t("projects.noItemsTitle"), "project-empty");

  await app.pressControl(t("common.share"));
  await captureText(app, t("projects.shareLinkGuestHint"), "project-share-guest");
});

test("the project editor", async ({ app, page, server }) => {
  const { t, language } = app;
  const user = await server.createUser("customer", { language });
  await createServerProject(user, { name: "Praxis Empfang", status: "ordered" });
  await createServerProject(user, createWarehouseFields(app));
  const office = await createServerProject(user, createOfficeFields(app));
  await app.launchApp({ email: user.email, path: "projects" });
  await captureText(app, office.name, "projects");

  await app.pressControl(new RegExp(office.name));
  await captureText(app, DOWNLIGHT.articleNo, "project");

  await app.pressControl(t("projects.addProduct"));
  await captureText(app, t("projects.scanLabels"), "project-add-product");
  await app.pressControl(t("common.close"));

  await app.pressControl(t("common.increaseQuantity"));
  await app.pressControl(t("projects.editItem", { name: DOWNLIGHT.articleNo }));
  await captureText(app, t("projects.changeVariant"), "project-item-menu");
  await app.pressControl(t("projects.moveToRoom"));
  await app.pressControl(office.items[1]?.room ?? "", "radio");
  await app.pressControl(t("common.save"));

  await app.pressControl(t("projects.moreActions"));
  await captureText(app, t("projects.duplicate"), "project-menu");
  await app.pressControl(t("quote.export"));
  await captureText(app, t("quote.prices_list"), "project-export");
  await (await app.openPopup(t("quote.createFile", { format: "PDF" }))).close();
  await app.pressControl(t("common.close"));

  await app.pressControl(t("common.share"));
  await app.pressControl(new RegExp(t("projects.shareLink")));
  await captureText(app, t("projects.revokeLinkHint"), "project-share");
  await app.pressControl(t("common.close"));

  await app.pressControl(t("projects.tab_details"), "tab");
  await captureText(app, t("projects.autosaveHint"), "project-details");
  await app.pressControl(t("projects.tab_history"), "tab");
  await captureText(app, t("projects.change_linkCreated"), "project-history");

  await app.pressControl(t("projects.tab_items"), "tab");
  await app.pressControl(new RegExp(DOWNLIGHT.nameEn));
  await app.pressControl(t("projects.addToProject"));
  await expect(page.getByLabel(t("projects.optionalRoom"))).toBeVisible();
  await captureScreen(page, "project-picker");
  await page.getByLabel(t("projects.optionalRoom")).fill("Foyer");
  await app.pressControl(t("common.close"));
  await captureText(app, t("common.discardMessage"), "project-picker-discard");
});

test("changed prices and a conflict", async ({ app, context, server }) => {
  const { t, language } = app;
  const user = await server.createUser("customer", { language });
  const project = await createServerProject(user, createWarehouseFields(app));
  await app.launchApp({ email: user.email, path: "projects" });
  await app.pressControl(new RegExp(project.name));
  await captureText(app, t("projects.updatePrices"), "project-price-changed");

  await app.pressControl(t("projects.moveToCart"));
  await captureText(app, t("cart.leftOutUnavailable"), "project-cart-result");
  await app.pressControl(t("common.close"));

  await context.setOffline(true);
  await app.pressControl(t("common.increaseQuantity"));
  await app.pressControl(t("common.share"));
  await captureText(app, t("projects.shareOffline"), "project-share-offline");
  await app.pressControl(t("common.close"));

  const [currentProject] = await fetchServerProjects(user);
  await saveServerProject(user, { ...project, ...currentProject, clientName: "Musterfracht Logistik SE" });
  await context.setOffline(false);
  await captureText(app, t("projects.conflict_edited"), "project-conflict");
  await app.pressControl(t("projects.resolveConflict"));
  await captureText(app, t("projects.keepBoth"), "project-conflict-sheet");
});

test("a rejected change", async ({ app, page, server }) => {
  const { t, language } = app;
  const user = await server.createUser("customer", { language });
  const project = await createServerProject(user, createOfficeFields(app));
  await app.launchApp({ email: user.email, path: "projects" });
  await app.pressControl(new RegExp(project.name));

  const json = { error: { code: "validation_failed", message: "project is invalid" } };
  await page.route(`${server.apiUrl}/projects`, (route) => route.fulfill({ status: 422, json }));
  await app.pressControl(t("common.increaseQuantity"));
  await captureText(app, t("projects.rejectedMessage"), "project-rejected");
});

test("a deletion that conflicts with an edit", async ({ app, context, server }) => {
  const { t, language } = app;
  const user = await server.createUser("customer", { language });
  const project = await createServerProject(user, createOfficeFields(app));
  await app.launchApp({ email: user.email, path: "projects" });
  await app.pressControl(new RegExp(project.name));

  await context.setOffline(true);
  await app.pressControl(t("projects.moreActions"));
  await app.pressControl(t("projects.delete"));
  await captureText(app, t("projects.deleteTitle"), "project-deletion");
  await app.pressControl(t("projects.delete"));
  await app.pressControl(t("common.dismissMessage"));

  await saveServerProject(user, { ...project, clientName: "Muster Immobilien SE" });
  await context.setOffline(false);
  await app.pressControl(new RegExp(project.name));
  await captureText(app, t("projects.conflict_deletedLocally"), "project-deletion-conflict");
  await app.pressControl(t("projects.resolveConflict"));
  await captureText(app, t("projects.keepProject"), "project-deletion-conflict-sheet");
});

test("a shared project", async ({ app, page, server }) => {
  const { t, language } = app;
  const user = await server.createUser("customer", { language });
  const project = await createServerProject(user, { ...createOfficeFields(app), ...createWarehouseFields(app) });
  const linkPath = await shareServerProject(user, project);

  await page.goto(`${server.apiUrl}/${linkPath}`);
  await captureText(app, project.name, "project-share-page");
  await page.goto(`${server.apiUrl}/s/revoked`);
  await captureText(app, t("projects.linkInvalidTitle"), "project-share-page-revoked");

  await app.launchApp({ path: linkPath });
  await captureText(app, HIGH_BAY.articleNo, "project-shared-guest");
  await app.pressControl(t("common.signIn"));
  await app.signIn(user.email);
  await captureText(app, t("common.gross"), "project-shared-colleague");

  await app.openPath("s/revoked");
  await captureText(app, t("projects.linkInvalidTitle"), "project-shared-revoked");
});

for (const itemCount of [2, 200]) {
  test(`a quote of ${itemCount} items`, async ({ app, server }) => {
    test.skip(test.info().project.name.includes("tablet"), "The quote does not depend on the device.");
    const quotePage = await openQuote(app, server, itemCount);
    const fileName = `quote-${itemCount}-${app.language}.pdf`;
    await quotePage.pdf({ path: path.join(REPOSITORY_DIRECTORY, "screenshots", fileName), preferCSSPageSize: true });
  });
}
