import type { PreviewApp } from "./PreviewApp";

/** Adds rows such as "DL-150-830-WH 3" through the quick order. The cart must be the current screen. */
export async function fillCart(app: PreviewApp, rows: string[]): Promise<void> {
  const { page, t } = app;
  await app.pressControl(t("cart.quickOrder"));
  await page.getByLabel(t("cart.quickOrderLabel")).fill(rows.join("\n"));
  await app.pressControl(t("cart.checkList"));
  await app.pressControl(t("cart.addMatches", { count: rows.length }));
  await app.getControl(t("cart.clear")).waitFor();
}
