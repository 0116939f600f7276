import { expect, type Page } from "@playwright/test";

import { type DevApi, TEST_PASSWORD } from "../../dev/testing/DevApi";
import type { PreviewApp } from "./PreviewApp";

type RegistrationValues = Record<"displayName" | "email" | "companyName" | "customerNumber", string>;

/** Fills the fields of a server page by their IDs and submits its form. */
export async function submitPageForm(page: Page, values: Record<string, string>): Promise<void> {
  for (const [id, value] of Object.entries(values)) await page.locator(`#${id}`).fill(value);
  await page.locator("form button.button").click();
}

/** Waits for the first mail to email and returns its link. */
export async function waitForMailedLink(server: DevApi, email: string): Promise<string> {
  async function findLink(): Promise<string> {
    const path = `/dev/fakes/mail/messages?recipient=${encodeURIComponent(email)}`;
    const [mail] = await server.requestJson<{ text: string }[]>(path);
    return /http\S+token=\S+/.exec(mail?.text ?? "")?.[0] ?? "";
  }
  await expect.poll(findLink).not.toBe("");
  return findLink();
}

/** Registers from onboarding, then verifies the address outside the auth session, which relaunches the app. */
export async function registerUser(app: PreviewApp, server: DevApi, values: RegistrationValues): Promise<void> {
  await app.openPath();
  const popup = await app.openPopup("Sign in");
  await popup.getByRole("link", { name: "Create account" }).click();
  await submitPageForm(popup, values);
  await popup.getByRole("heading", { name: "Check your inbox" }).waitFor();
  await popup.close();

  await app.page.goto(await waitForMailedLink(server, values.email));
  await submitPageForm(app.page, { password: TEST_PASSWORD });
}
