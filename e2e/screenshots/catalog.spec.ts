import { BOLLARD, DISCONTINUED_DOWNLIGHT, DOWNLIGHT, EPREL_BULB } from "../../dev/testing/seedValues";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";

test("catalog", async ({ app, page }) => {
  const { t } = app;
  const searchField = app.getControl(t("catalog.searchLabel"), "searchbox");
  await app.launchApp({ email: "customer@example.com", path: "catalog" });
  await expect(app.getText(t("products.inStock"))).toBeVisible();
  await expect(app.getText(t("products.downloading"))).toBeHidden();
  await expect(page.getByLabel(t("common.loading"), { exact: true }).filter({ visible: true })).toHaveCount(0);
  await captureScreen(page, "catalog");

  await app.pressControl(t("catalog.categories"));
  await captureScreen(page, "catalog-categories");
  await page.getByRole("dialog").getByRole("radio", { name: /^LED/ }).click();

  await app.pressControl(t("catalog.filters"));
  await page.getByLabel(t("catalog.minWattage")).fill("10");
  await app.pressControl("IP44", "radio");
  await app.pressControl(/^3000/, "checkbox");
  await captureScreen(page, "catalog-filters");
  await app.pressControl(t("common.close"));

  await searchField.fill("downlight 14w");
  await expect(app.getText(DOWNLIGHT.articleNo)).toBeVisible();
  await captureScreen(page, "catalog-search");

  await searchField.fill("strahler tero");
  await expect(app.getText(t("catalog.noMatchTitle"))).toBeVisible();
  await captureScreen(page, "catalog-no-results");

  await app.pressControl(t("catalog.removeRestrictions"));
  await expect(app.getText(t("products.inStock"))).toBeVisible();
  await page.context().setOffline(true);
  await expect(app.getText(t("catalog.offlineBanner", { time: "" }))).toBeVisible();
  await captureScreen(page, "catalog-offline");

  await app.pressControl(/Tero 150/);
  await expect(app.getText(t("catalog.datasheetOffline"))).toBeVisible();
  await captureScreen(page, "product-offline");
});

test("first catalog download", async ({ app, page, server }) => {
  const { t } = app;
  const catalogUrl = `${server.apiUrl}/catalog?*`;
  await page.route(catalogUrl, (route) => route.abort());
  await app.launchApp({ path: "catalog" });
  await expect(app.getText(t("catalog.firstDownloadOffline"))).toBeVisible();
  await captureScreen(page, "catalog-unavailable");

  // The request for the second page stays unanswered until it times out.
  await page.route(catalogUrl, (route) => (route.request().url().includes("since=") ? undefined : route.continue()));
  await page.reload();
  await expect(app.getText(t("products.inStock"))).toBeVisible();
  await captureScreen(page, "catalog-downloading");

  await page.context().setOffline(true);
  await expect(app.getText(t("products.downloadIncomplete"))).toBeVisible();
  await captureScreen(page, "catalog-incomplete");
});

test("product", async ({ app, page }) => {
  const { t } = app;
  await app.launchApp({ email: "customer@example.com", path: `p/${DOWNLIGHT.articleNo}` });
  await expect(app.getText(t("common.yourPrice"))).toBeVisible();
  await captureScreen(page, "product");

  await app.pressControl(t("catalog.enlargeImage", { position: 1, imageCount: 3 }));
  await app.pressControl(t("catalog.nextImage"));
  await expect(app.getText("2 / 3")).toBeVisible();
  await captureScreen(page, "product-image");
  await app.pressControl(t("common.close"));

  await app.getText(t("catalog.priceNote")).scrollIntoViewIfNeeded();
  await captureScreen(page, "product-specs");

  await app.openPath(`p/${EPREL_BULB.articleNo}`);
  await expect(app.getText(t("catalog.energyClass", { energyClass: EPREL_BULB.energyClass }))).toBeVisible();
  await captureScreen(page, "product-energy-class");

  await app.openPath(`p/${DISCONTINUED_DOWNLIGHT.articleNo}`);
  await expect(app.getControl(t("catalog.showSuccessor"))).toBeVisible();
  await captureScreen(page, "product-discontinued");

  await app.openPath("p/XY-123");
  await expect(app.getText(t("catalog.notFoundTitle"))).toBeVisible();
  await captureScreen(page, "product-not-found");
});

test("adding to a project", async ({ app, page }) => {
  const { t } = app;
  await app.launchApp({ path: `p/${DOWNLIGHT.articleNo}` });
  await app.pressControl(t("projects.addToProject"));
  await page.getByLabel(t("projects.field_name")).fill("Büro 2. OG");
  await captureScreen(page, "product-add-to-project");

  await app.pressControl(t("projects.add"));
  await app.pressControl(t("projects.open"));
  await app.pressControl(t("projects.addProduct"));
  await app.pressControl(t("projects.searchCatalog"));
  await expect(app.getText(t("products.lowStock"))).toBeVisible();
  await captureScreen(page, "catalog-for-project");

  await app.getControl(t("catalog.searchLabel"), "searchbox").fill(BOLLARD.articleNo);
  await app.pressControl(/Vero 80/);
  await expect(app.getControl(t("catalog.addToProject"))).toBeVisible();
  await captureScreen(page, "product-for-project");
});
