import type { Locator, Page } from "@playwright/test";

import { TEST_PASSWORD } from "../../dev/testing/DevApi";

export type ImportKind = "catalog" | "prices" | "stock";

/** Drives the back office in either language. */
export class BackOffice {
  readonly page: Page;
  private readonly apiUrl: string;

  constructor(page: Page, apiUrl: string) {
    this.page = page;
    this.apiUrl = apiUrl;
  }

  /** Loads a path below /backoffice, such as "orders?status=received". */
  async openPath(path = ""): Promise<void> {
    await this.page.goto(`${this.apiUrl}/backoffice/${path}`);
  }

  /** Loads the list at path and follows the link of its first row. */
  async openFirstRow(path: string): Promise<void> {
    await this.openPath(path);
    await this.page.locator("a.row-link").first().click();
  }

  async signIn(email: string): Promise<void> {
    await this.openPath("sign-in");
    await this.submitForm({ email, password: TEST_PASSWORD });
    await this.page.waitForURL("**/backoffice/orders");
  }

  /** Fills fields by their IDs and presses the main button of their form. */
  async submitForm(values: Record<string, string>): Promise<void> {
    for (const [id, value] of Object.entries(values)) await this.page.locator(`#${id}`).fill(value);
    await this.page.locator("form:focus-within button.button").first().click();
  }

  /** Uploads lines as a CSV file, which starts the check. */
  async uploadImport(kind: ImportKind, lines: string[]): Promise<void> {
    await this.openPath(`imports?kind=${kind}`);
    const buffer = Buffer.from(lines.join("\r\n"));
    await this.page.locator("#file").setInputFiles({ name: `${kind}.csv`, mimeType: "text/csv", buffer });
    await this.page.locator("form:has(#file) button").click();
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole("button", { name, exact: true });
  }
}
