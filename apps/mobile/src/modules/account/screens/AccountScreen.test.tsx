import { screen, waitFor } from "@testing-library/react-native";

import { createTestDevice } from "../../../../../../dev/testing/createTestDevice";
import { editCartOffline } from "../../../../tests/support/carts";
import { enterText, pressControl, renderApp } from "../../../../tests/support/renderApp";
import { server } from "../../../../tests/support/server";
import { answerSignInPage, fetchProfile, revokeSession } from "../../../../tests/support/sessions";

let user;

beforeEach(async () => {
  user = await server.createUser();
});

test("a language chosen offline applies at once and reaches the profile on reconnect", async () => {
  const { services } = await renderApp({ user, path: "account" });
  services.network.setMode("offline");

  await pressControl("Deutsch", "tab");
  expect(await screen.findByText("Lieferadressen")).toBeVisible();
  services.network.setMode("online");

  await waitFor(async () => expect(await fetchProfile(user)).toMatchObject({ language: "de" }));
});

test("a guest reaches the legal pages", async () => {
  const { services } = await renderApp({ path: "account" });

  await pressControl("Imprint");

  await waitFor(() => expect(services.browser.openedUrls).toEqual(["https://example.com/imprint"]));
});

test("a guest has no account actions", async () => {
  await renderApp({ path: "account" });
  await screen.findByText("Imprint");

  expect(screen.queryByText(/^(Sign out|Export data|Delete account)$/)).toBeNull();
});

test("an approval reaches the open app", async () => {
  const pendingUser = await server.createUser("pending");
  await renderApp({ user: pendingUser, path: "account" });
  await screen.findByText("We are reviewing your account");

  await server.requestJson(`/dev/users/${pendingUser.id}/approve`, {});

  expect(await screen.findByText("Muster Elektro GmbH")).toBeVisible();
  expect(screen.queryByText("We are reviewing your account")).toBeNull();
});

test("a withdrawn approval replaces the customer price with the list price", async () => {
  await renderApp({ user, path: "p/DL-150-830-WH" });
  await screen.findByText("€80.00");

  await server.requestJson(`/dev/users/${user.id}/withdraw-approval`, {});

  await waitFor(() => expect(screen.queryByText("€80.00")).toBeNull());
  expect(screen.getByText("€100.00")).toBeVisible();
});

test("a tablet shows the profile beside the menu, and a new name appears in both", async () => {
  await renderApp({ user, path: "account", width: 1024 });

  await pressControl("Change name");
  await enterText("Full name", "Demo-Bauleitung");
  await pressControl("Save");

  await waitFor(() => expect(screen.getAllByText("Demo-Bauleitung")).toHaveLength(2));
});

test("the data export goes to the share sheet", async () => {
  const { services } = await renderApp({ user, path: "account" });

  await pressControl(/Export data/);

  await waitFor(() => expect(services.files.sharedFiles).toHaveLength(1));
  const { records } = JSON.parse(await services.files.sharedFiles[0].content.text());
  expect(records.users).toMatchObject([{ email: user.email }]);
});

test("sign-out warns about an unsynced change and then returns to the dashboard", async () => {
  const device = await createTestDevice(server, { user });
  await editCartOffline(device);
  await renderApp({ device, path: "account" });

  await pressControl("Sign out");
  expect(await screen.findByText("1 change has not been synced")).toBeOnTheScreen();
  await pressControl("Sign out anyway");

  expect(await screen.findByText("You are signed out.")).toBeOnTheScreen();
  expect(await screen.findByRole("tab", { name: "Dashboard", selected: true })).toBeVisible();
});

test("the account is deleted after a confirmation", async () => {
  await renderApp({ user, path: "account" });

  await pressControl("Delete account");
  await pressControl("Delete account permanently");

  expect(await screen.findByText("Your account has been deleted.")).toBeOnTheScreen();
  await expect(server.createSession(user)).rejects.toThrow("404");
});

test("an expired session asks to sign in and then returns to the screen", async () => {
  const device = await renderApp({ user, path: "account" });
  answerSignInPage(device, user);

  await revokeSession(device, user);
  await screen.findByText(/Your sign-in has expired/);
  await pressControl("Sign in");

  expect(await screen.findByText(user.email)).toBeVisible();
});

describe("addresses", () => {
  let device;

  beforeEach(async () => {
    device = await renderApp({ user, path: "account" });
    await pressControl("Shipping addresses");
  });

  test("a new address is listed once its postcode is valid", async () => {
    await pressControl("Add address");
    await enterText("Label", "Site");
    await enterText("Street and number", "Musterweg 1");
    await enterText("Postcode", "1010");
    await enterText("City", "Wien");
    await pressControl("Save");
    await screen.findByText("Please check the postcode.");

    await pressControl("Austria", "radio");
    await pressControl("Save");

    expect(await screen.findByText("Musterweg 1\n1010 Wien, AT")).toBeOnTheScreen();
  });

  test("an edit survives a failed save and an accidental close", async () => {
    await pressControl("Edit Lager");
    await enterText("Label", "Zentrallager");
    device.services.network.setMode("offline");
    await pressControl("Save");
    await screen.findByText(/No connection/);
    await pressControl("Close");
    await pressControl("Keep editing");

    device.services.network.setMode("online");
    await pressControl("Save");

    expect(await screen.findByText("Zentrallager")).toBeOnTheScreen();
  });

  test("an address is deleted after a confirmation", async () => {
    await pressControl("Delete Lager");
    await pressControl("Delete");

    await waitFor(() => expect(screen.queryByText("Delete address?")).toBeNull());
    await waitFor(() => expect(screen.queryByText("Lager")).toBeNull());
    expect(screen.getByText("Baustelle Halle 3")).toBeVisible();
  });
});
