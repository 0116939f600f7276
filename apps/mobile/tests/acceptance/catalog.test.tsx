import { screen } from "@testing-library/react-native";

import { enterText, pressControl, renderApp } from "../support/renderApp";
import { server } from "../support/server";

test("check 1: after the first sync, an article number is found offline, with a banner and without stock", async () => {
  const { services } = await renderApp({ isSynced: false, isOnboardingComplete: false });
  await pressControl("Continue as guest");
  await pressControl("Catalog", "tab");
  await screen.findByText("287 products · Net prices");
  services.network.setMode("offline");

  await enterText("Name, article number or EAN", "HB-150-850-BK");

  expect(await screen.findByText("1 product · Net prices")).toBeVisible();
  expect(screen.getByText("High bay Tero 150")).toBeVisible();
  expect(screen.getByText(/^Offline · Catalog as of .*\d:\d\d/)).toBeVisible();
  expect(screen.getByText("Unavailable offline")).toBeVisible();
});

test("check 3: a customer price of 80.00 is marked as such beside the list price of 100.00", async () => {
  await renderApp({ user: await server.createUser(), path: "catalog" });

  await enterText("Name, article number or EAN", "DL-150-830-WH");
  await pressControl(/Downlight Arlo 150/);

  expect(await screen.findByText("€100.00")).toBeVisible();
  expect(screen.getByText("€80.00")).toBeVisible();
  expect(screen.getByText("Your price")).toBeVisible();
});

test("check 10: after a switch to German, the catalog shows German names", async () => {
  const { services } = await renderApp({ path: "catalog" });
  await enterText("Name, article number or EAN", "HB-150-850-BK");
  await screen.findByText("High bay Tero 150");

  await pressControl("Dashboard", "tab");
  await pressControl("Account");
  await pressControl("Deutsch", "tab");
  services.links.emitUrl("luxkontor://catalog");

  expect(await screen.findByText("Hallenstrahler Tero 150")).toBeVisible();
  expect(screen.getByRole("radio", { name: "Industrie" })).toBeVisible();
});
