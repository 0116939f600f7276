import { execFileSync } from "node:child_process";

import { PYTHON_PATH } from "../../dev/paths";
import { DevApi, TEST_PASSWORD } from "../../dev/testing/DevApi";
import { startTemporaryServer, type TemporaryServer } from "../../dev/testing/temporaryServer";
import { registerUser } from "../support/accountPages";
import { BackOffice } from "../support/BackOffice";
import { fillCart } from "../support/fillCart";
import { expect, test as baseTest } from "../support/fixtures";

const STAFF_EMAIL = "sales@example.com";
const CUSTOMER_EMAIL = "buyer@example.com";
const CATALOG_LINES = [
  "Artikelnummer;Bezeichnung;Listenpreis;EAN",
  "WL-20;Wandleuchte Süd;120,00 €;2000000000015",
  "ML-90;Mastleuchte Nord;1.234,50 €;2000000000022",
];

const test = baseTest.extend<{ emptyServer: TemporaryServer; backOffice: BackOffice }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  emptyServer: async ({}, provideValue) => {
    const server = await startTemporaryServer({ seed: false, previewUrl: process.env.TEST_PREVIEW_URL });
    await provideValue(server);
    await server.stop();
  },
  server: ({ emptyServer }, provideValue) => provideValue(new DevApi(emptyServer.apiUrl)),
  backOffice: async ({ browser, server }, provideValue) => {
    const page = await browser.newPage({ viewport: { width: 1280, height: 800 } });
    await provideValue(new BackOffice(page, server.apiUrl));
    await page.close();
  },
});

async function applyImport(backOffice, kind, lines, expectedRowCountLabel) {
  await backOffice.uploadImport(kind, lines);
  await expect(backOffice.page.getByRole("link", { name: expectedRowCountLabel })).toBeVisible();
  await backOffice.getButton("Apply import").click();
  await expect(backOffice.page.getByText("The import was applied.")).toBeVisible();
}

test("a supplier starts on an empty database and ships the first order", async ({
  app,
  page,
  server,
  emptyServer,
  backOffice,
}) => {
  test.slow();

  await test.step("create a staff account on the command line and sign in", async () => {
    execFileSync(PYTHON_PATH, ["-m", "luxkontor", "create-staff", STAFF_EMAIL], {
      env: { ...process.env, DATABASE_URL: emptyServer.databaseUrl },
      input: TEST_PASSWORD,
    });
    await backOffice.signIn(STAFF_EMAIL);
    await expect(backOffice.page.getByText("No orders yet.")).toBeVisible();
  });

  await test.step("import the catalog, prices and stock", async () => {
    await applyImport(backOffice, "catalog", CATALOG_LINES, "2 new");
    await applyImport(backOffice, "prices", ["Artikelnummer;Preisliste;Nettopreis", "WL-20;HANDWERK;90,00"], "1 new");
    await applyImport(backOffice, "stock", ["Artikelnummer;Bestand", "WL-20;40", "ML-90;0"], "2 new");
  });

  await test.step("register in the app", async () => {
    await registerUser(app, server, {
      displayName: "Demo Buyer",
      email: CUSTOMER_EMAIL,
      companyName: "Example Ltd",
      customerNumber: "K-500",
    });
    await expect(app.getText("Demo Buyer")).toBeVisible();
  });

  await test.step("approve the registration for a new company", async () => {
    await backOffice.openFirstRow("customers?status=pending");
    await backOffice.page.getByRole("link", { name: "New company" }).click();
    await backOffice.page.getByLabel("Allow orders on invoice").check();
    await backOffice.submitForm({ priceListId: "HANDWERK" });
    await expect(backOffice.page.getByText("The account is approved.")).toBeVisible();
  });

  await test.step("order at the imported customer price", async () => {
    await app.openTab("cart");
    await fillCart(app, ["WL-20 3"]);
    await app.pressControl("Choose a shipping address");
    await page.getByLabel("Label", { exact: true }).fill("Warehouse");
    await page.getByLabel("Street and number").fill("Musterweg 1");
    await page.getByLabel("Postcode").fill("12345");
    await page.getByLabel("City").fill("Musterstadt");
    await app.pressControl("Save");
    await app.pressControl("Checkout");
    await app.pressControl(/^Invoice on account/, "radio");
    await expect(app.getText("€321.30")).toBeVisible();
    await app.pressControl("Place order");
    await expect(app.getText("Thank you for your order")).toBeVisible();
  });

  await test.step("confirm and ship the order", async () => {
    await backOffice.openFirstRow("orders?status=received");
    await expect(backOffice.page.getByText("€321.30")).toBeVisible();
    await backOffice.getButton("Confirm order").click();
    await backOffice.submitForm({ carrier: "Example Freight", trackingNumber: "TRACK-4711" });
    await expect(backOffice.page.getByText("The shipment is saved.")).toBeVisible();
  });

  await test.step("open the shipment from the notification in the app", async () => {
    await app.pressControl(/Order shipped/);
    await expect(app.getText("TRACK-4711")).toBeVisible();
  });

  await test.step("see the remaining stock", async () => {
    await backOffice.openFirstRow("products?search=WL-20");
    await expect(backOffice.page.getByText("37 available")).toBeVisible();
  });
});
