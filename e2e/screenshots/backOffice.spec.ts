import { completePayment } from "../../dev/testing/completePayment";
import { startTemporaryServer } from "../../dev/testing/temporaryServer";
import { BackOffice } from "../support/BackOffice";
import { captureScreen } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";

const STAFF_EMAIL = "staff@example.com";

let backOffice;

function captureBackOfficePage(name: string) {
  return captureScreen(backOffice.page, `back-office-${name}`);
}

test.beforeEach(async ({ page, server }) => {
  backOffice = new BackOffice(page, server.apiUrl);
  await backOffice.signIn(STAFF_EMAIL);
});

test("back office orders and refunds", async ({ page, server }) => {
  await captureBackOfficePage("orders");
  await backOffice.openPath("orders?search=unknown");
  await captureBackOfficePage("orders-no-matches");
  for (const status of ["confirmed", "shipped"]) {
    await backOffice.openFirstRow(`orders?status=${status}`);
    await captureBackOfficePage(`order-${status}`);
  }

  const order = await server.placeOrder(await server.createUser(), { payment: "online" });
  await completePayment(order.paymentUrl, "success");
  await backOffice.openPath(`orders/${order.id}`);
  await captureBackOfficePage("order-received");
  await backOffice.getButton(/stornieren|Cancel order/i).click();
  await captureBackOfficePage("order-cancel");
  await page.getByRole("dialog").getByRole("button").last().click();
  await expect(page.getByRole("status")).toBeVisible();
  await captureBackOfficePage("order-cancelled");
  await backOffice.openPath("refunds");
  await captureBackOfficePage("refunds");
});

test("back office customers and companies", async () => {
  await backOffice.openPath("customers");
  await captureBackOfficePage("customers");
  await backOffice.openFirstRow("customers?status=pending");
  await captureBackOfficePage("customer-pending");
  await backOffice.openFirstRow("customers?search=planner");
  await captureBackOfficePage("customer-approved");
  await backOffice.openPath("companies");
  await captureBackOfficePage("companies");
  await backOffice.openFirstRow("companies");
  await captureBackOfficePage("company");
  await backOffice.openPath("companies/new");
  await backOffice.submitForm({ name: "Beispiel GmbH", customerNumber: "K-20001", vatPercent: "190" });
  await captureBackOfficePage("company-new-error");
});

test("back office products", async ({ page }) => {
  await backOffice.openPath("products");
  await captureBackOfficePage("products");
  await backOffice.openFirstRow("products?search=DL-150-830-WH");
  await captureBackOfficePage("product");
  await page.getByRole("button").last().scrollIntoViewIfNeeded();
  await captureBackOfficePage("product-variants");
});

test("back office imports", async ({ page }) => {
  await backOffice.uploadImport("stock", ["Artikelnummer;Farbe", "PN-625-840-WH;weiß"]);
  await expect(page.getByRole("alert")).toBeVisible();
  await captureBackOfficePage("import-invalid");

  await backOffice.uploadImport("catalog", [
    "Artikelnummer;Bezeichnung;Listenpreis;EAN",
    "PN-625-840-WH;LED-Panel Plano 625;47,90;2000046250016",
    "WL-20;Wandleuchte Süd;120,00;2000000000015",
    "WL-30;Wandleuchte West;135,00;4,00621E+12",
    "WL-40;Wandleuchte Ost;;",
  ]);
  await expect(page.getByRole("alert")).toBeVisible();
  await captureBackOfficePage("import-errors");
  await page.locator('a[href="?rows=changed#rows"]').click();
  await captureBackOfficePage("import-changes");
  await backOffice.openPath("imports");
  await captureBackOfficePage("imports");
});

test("back office import progress", async ({ page }) => {
  const serverWithoutWorker = await startTemporaryServer({ worker: false });
  try {
    backOffice = new BackOffice(page, serverWithoutWorker.apiUrl);
    await backOffice.signIn(STAFF_EMAIL);
    await backOffice.uploadImport("stock", ["Artikelnummer;Bestand", "PN-625-840-WH;40"]);
    await page.locator('a[href="?refresh=false"]').click();
    await captureBackOfficePage("import-progress");
  } finally {
    await serverWithoutWorker.stop();
  }
});

test("back office menu", async () => {
  test.skip(!test.info().project.name.includes("phone"), "A wide viewport has a sidebar instead of the menu.");
  await backOffice.getButton(/^(Menü|Menu)$/).click();
  await captureBackOfficePage("menu");
});

test("back office news", async () => {
  await backOffice.openPath("news");
  await captureBackOfficePage("news");
  await backOffice.openPath("news/new");
  await captureBackOfficePage("news-new");
  await backOffice.submitForm({
    titleDe: "Neue Hallenstrahler",
    bodyDe: "Der Tero 150 ist ab sofort lieferbar.",
    titleEn: "New high bays",
    bodyEn: "The Tero 150 is now available.",
  });
  await captureBackOfficePage("news-preview");
});

test("back office access", async ({ context }) => {
  await backOffice.openPath("api-keys");
  await backOffice.submitForm({ name: `ERP ${test.info().project.name}` });
  await captureBackOfficePage("api-keys");
  await backOffice.openPath("account");
  await captureBackOfficePage("account");
  await context.clearCookies();
  await backOffice.openPath("sign-in");
  await captureBackOfficePage("sign-in");
});
