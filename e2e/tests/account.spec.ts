import { randomUUID } from "node:crypto";

import { registerUser } from "../support/accountPages";
import { expect, test } from "../support/fixtures";

const TOKEN_KEY_PREFIX = "tokens.";

async function findSignedInUserId(page) {
  const keys = await page.evaluate(() => Object.keys(localStorage));
  return keys.find((key) => key.startsWith(TOKEN_KEY_PREFIX))?.slice(TOKEN_KEY_PREFIX.length);
}

test("a prospect registers, becomes a customer and deletes the account", async ({ app, page, server }) => {
  const email = `prospect-${randomUUID()}@example.com`;

  await test.step("register and verify the address", async () => {
    await registerUser(app, server, {
      displayName: "Demo Prospect",
      email,
      companyName: "Example Ltd",
      customerNumber: "K-10001",
    });
    await expect(app.getText("Demo Prospect")).toBeVisible();
  });
  const userId = await findSignedInUserId(page);

  await test.step("see the list price while pending", async () => {
    await app.pressControl("Account");
    await expect(app.getText("We are reviewing your account")).toBeVisible();
    await app.openPath("p/DL-150-830-WH");
    await expect(app.getText("€100.00")).toBeVisible();
    await expect(app.getText("€80.00")).toBeHidden();
  });

  await test.step("see the customer price after the approval, without a reload", async () => {
    await server.requestJson(`/dev/users/${userId}/approve`, {});
    await expect(app.getText("€80.00")).toBeVisible();
    await expect(app.getText(/^Your price$/)).toBeVisible();
  });

  await test.step("delete the account", async () => {
    await app.openPath("account");
    await app.pressControl("Delete account");
    await app.pressControl("Delete account permanently");
    await expect(app.getText("Your account has been deleted.")).toBeVisible();
    await expect.poll(() => findSignedInUserId(page)).toBeUndefined();
    await expect(server.createSession({ id: userId })).rejects.toThrow("404");
  });
});
