import { screen } from "@testing-library/react-native";

import { createTestDevice } from "../../../../dev/testing/createTestDevice";
import { DOWNLIGHT, PANEL } from "../../../../dev/testing/seedValues";
import { createServerProject, OFFICE_ITEMS } from "../../../../dev/testing/serverProjects";
import { waitUntil } from "../../../../dev/testing/waitUntil";
import { enterText, pressControl, renderApp, renderApps } from "../support/renderApp";
import { server } from "../support/server";

const DOWNLIGHT_ITEMS = OFFICE_ITEMS.slice(0, 1);

let user;

async function addBySearch(articleNo, quantity) {
  await pressControl("Add product");
  await pressControl("Search the catalog");
  await enterText("Name, article number or EAN", articleNo);
  await pressControl(new RegExp(`${articleNo}(?!-)`));
  await screen.findByRole("button", { name: "Add to project" });
  await enterText("Quantity", quantity);
  await pressControl("Add to project");
}

beforeEach(async () => {
  user = await server.createUser();
});

test("check 4: a new project with 3 × 80.00 and 2 × 45.50 totals 393.89", async () => {
  await renderApp({ user, path: "projects" });
  await screen.findByText("No projects yet");

  await pressControl("New project");
  await enterText("Project name", "Office 2F");
  await pressControl("Save");
  await addBySearch(DOWNLIGHT.articleNo, "3");
  await addBySearch(PANEL.articleNo, "2");

  expect(await screen.findByText("€393.89")).toBeVisible();
  expect(screen.getByText("€331.00")).toBeVisible();
  expect(screen.getByText("€62.89")).toBeVisible();
});

test("check 5: a changed quantity appears in the history as item_changed, with its time", async () => {
  const { id } = await createServerProject(user, { items: DOWNLIGHT_ITEMS });
  await renderApp({ user, path: "projects" });
  await pressControl(/Office 2F/);

  await enterText("Quantity", "5");
  await pressControl("History", "tab");

  expect(await screen.findByText("Quantity 3 → 5")).toBeVisible();
  expect(screen.getByText(/\d\d:\d\d/)).toBeVisible();
  const fetchEvents = async () =>
    (await user.api.GET("/projects/{id}/events", { params: { path: { id } } })).data.items;
  await waitUntil(async () => (await fetchEvents()).length > 0);
  expect(await fetchEvents()).toMatchObject([{ type: "item_changed" }]);
});

test("check 10: after switching to German, the quote PDF has German labels", async () => {
  await createServerProject(user);
  const { services } = await renderApp({ user, path: "account" });
  await pressControl("Deutsch", "tab");
  await screen.findByText("Sprache");

  services.links.emitUrl("luxkontor://projects");
  await screen.findByLabelText("Projekt oder Kunde");
  await pressControl(/Office 2F/);
  await pressControl("Angebot");
  await pressControl("PDF erstellen und teilen");

  await waitUntil(() => services.files.sharedFiles.length > 0);
  const texts = (await services.files.sharedFiles[0].content.text()).split(/<[^>]*>/);
  expect(texts).toEqual(
    expect.arrayContaining(["Angebot", "Menge", "Einzelpreis", "Gesamtbetrag", "LED-Panel Plano 625", "393,89\u00a0€"]),
  );
});

test("check 12: a project edited offline syncs on reconnect and appears on a second device", async () => {
  await createServerProject(user, { items: DOWNLIGHT_ITEMS });
  const devices = [await createTestDevice(server, { user }), await createTestDevice(server, { user })];
  const [firstApp, secondApp] = await renderApps(devices, { path: "projects" });
  await secondApp.findByText("€240.00");
  await pressControl(/Office 2F/, "button", firstApp);

  devices[0].services.network.setMode("offline");
  await enterText("Quantity", "5", firstApp);
  await firstApp.findByText("Not synced yet");
  devices[0].services.network.setMode("online");

  expect(await firstApp.findByText("Synced")).toBeVisible();
  expect(await secondApp.findByText("€400.00")).toBeVisible();
});
