import { createTestDevice } from "../../../../../../dev/testing/createTestDevice";
import { server } from "../../../../tests/support/server";
import { signInAs } from "../../../../tests/support/sessions";
import { readQuoteDefaults, saveQuoteDefaults } from "./quoteDefaults";

test.each([
  ["Volt GmbH", "Volt GmbH"],
  ["", "Muster Elektro GmbH"],
])("a guest's letterhead %j is %j after the sign-in", async (sender, expectedSender) => {
  const device = await createTestDevice(server, { isSynced: false });
  await saveQuoteDefaults(device.context, { prices: "list", sender });

  await signInAs(device, await server.createUser());

  expect(await readQuoteDefaults(device.context)).toEqual({ prices: "list", sender: expectedSender });
});

test("the letterhead of a former company is not offered", async () => {
  const user = await server.createUser();
  const device = await createTestDevice(server, { user, isSynced: false });
  await saveQuoteDefaults(device.context, { prices: "list", sender: "Volt GmbH" });

  await server.requestJson(`/dev/users/${user.id}/withdraw-approval`, {});
  await device.context.runSync("account");

  expect(await readQuoteDefaults(device.context)).toEqual({ prices: "list", sender: "" });
});
