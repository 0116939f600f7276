import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createTestDevice } from "../../../../../../dev/testing/createTestDevice";
import { pressControl, renderApp } from "../../../../tests/support/renderApp";
import { server } from "../../../../tests/support/server";
import { answerSignInPage, createExternalRedirect, fetchProfile } from "../../../../tests/support/sessions";

let device;

beforeEach(async () => {
  device = await createTestDevice(server, { isOnboardingComplete: false });
});

test("a guest continues offline in the chosen language", async () => {
  device.services.network.setMode("offline");
  await renderApp({ device });

  await pressControl("Deutsch", "tab");
  await pressControl("Als Gast fortfahren");

  expect(await screen.findByRole("tab", { name: "Übersicht" })).toBeVisible();
});

test("signing in opens the dashboard and saves the consent, which is off at first", async () => {
  const user = await server.createUser();
  answerSignInPage(device, user);
  await renderApp({ device });

  await fireEvent.press(screen.getByText("Usage analytics"));
  await pressControl("Sign in");

  expect(await screen.findByRole("tab", { name: "Dashboard" })).toBeVisible();
  await waitFor(async () => expect(await fetchProfile(user)).toMatchObject({ analyticsConsent: true }));
});

test("a denied push permission does not block onboarding", async () => {
  device.services.push.promptResult = "denied";
  await renderApp({ device });

  await pressControl(/Allow notifications/);
  await waitFor(() => expect(device.services.push.promptCount).toBe(1));
  await pressControl("Continue as guest");

  expect(await screen.findByRole("tab", { name: "Dashboard" })).toBeVisible();
});

test("the privacy notice opens before any choice", async () => {
  await renderApp({ device });

  await pressControl("Privacy", "link");

  await waitFor(() => expect(device.services.browser.openedUrls).toEqual(["https://example.com/privacy"]));
});

test("a redirect that launches the app completes the sign-in", async () => {
  const redirectUrl = await createExternalRedirect(device, await server.createUser());

  await renderApp({ device, path: redirectUrl.replace("luxkontor://", "") });

  expect(await screen.findByText("Demo-Kunde")).toBeVisible();
});

test("a redirect that reaches the open app completes the sign-in", async () => {
  const redirectUrl = await createExternalRedirect(device, await server.createUser());
  await renderApp({ device });

  device.services.links.emitUrl(redirectUrl);

  expect(await screen.findByText("Demo-Kunde")).toBeVisible();
});

test("a redirect with an unknown state asks to sign in with the password", async () => {
  await renderApp({ device, path: "auth?code=abc&state=unknown" });

  expect(
    await screen.findByText("This sign-in is no longer valid. Please sign in with your password."),
  ).toBeOnTheScreen();
});
