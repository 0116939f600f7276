import { getTranslator, type Language, type Translator } from "@luxkontor/i18n";
import type { Locator, Page } from "@playwright/test";

import { TEST_PASSWORD } from "../../dev/testing/DevApi";

type Role = Parameters<Page["getByRole"]>[0];
type TabName = "dashboard" | "catalog" | "scan" | "projects" | "cart";

/** Drives the app in the browser preview. */
export class PreviewApp {
  readonly page: Page;
  readonly language: Language;
  readonly t: Translator["t"];
  private readonly apiUrl: string;

  constructor(page: Page, language: Language, apiUrl: string) {
    this.page = page;
    this.language = language;
    this.t = getTranslator(language).t;
    this.apiUrl = apiUrl;
  }

  /** Loads the app with a deep link such as "p/DL-150-830-WH". Stored data survives. */
  async openPath(path = ""): Promise<void> {
    await this.page.addInitScript((apiUrl) => localStorage.setItem("apiUrl", apiUrl), this.apiUrl);
    await this.page.goto(`${process.env.TEST_PREVIEW_URL}/${path}`);
  }

  /** Loads the app for the first time and completes onboarding: as the user with email, or as a guest. */
  async launchApp({ email, path }: { email?: string; path?: string } = {}): Promise<void> {
    await this.openPath(path);
    const guestButton = this.getControl(this.t("session.continueAsGuest"));
    if (email) await this.signIn(email);
    else await guestButton.click();
    await guestButton.waitFor({ state: "detached" });
  }

  /** Presses the visible sign-in button and submits the server's page. */
  async signIn(email: string): Promise<void> {
    const popup = await this.openPopup(this.t("common.signIn"));
    await popup.locator("#email").fill(email);
    await popup.locator("#password").fill(TEST_PASSWORD);
    await Promise.all([
      popup.waitForEvent("close"),
      popup.locator("#password").evaluate((input: HTMLInputElement) => input.form?.requestSubmit()),
    ]);
  }

  async openPopup(buttonName: string | RegExp): Promise<Page> {
    const [popup] = await Promise.all([this.page.waitForEvent("popup"), this.pressControl(buttonName)]);
    return popup;
  }

  openTab(name: TabName): Promise<void> {
    return this.pressControl(new RegExp(`^${this.t(`common.${name}Tab`)}`), "tab");
  }

  getControl(name: string | RegExp, role: Role = "button"): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  pressControl(name: string | RegExp, role: Role = "button"): Promise<void> {
    return this.getControl(name, role).first().click();
  }

  /** Finds text on the current screen. Inactive screens stay in the document, hidden from assistive technology. */
  getText(text: string | RegExp): Locator {
    const activeElements = this.page.locator(':not([aria-hidden="true"] *)');
    return this.page.getByText(text).and(activeElements).filter({ visible: true }).first();
  }
}
