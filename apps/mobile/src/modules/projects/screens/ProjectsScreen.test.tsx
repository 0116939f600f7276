import { screen, waitFor } from "@testing-library/react-native";

import { createTestDevice } from "../../../../../../dev/testing/createTestDevice";
import { disableAutomaticSync } from "../../../../../../dev/testing/disableAutomaticSync";
import { DISCONTINUED_DOWNLIGHT, DOWNLIGHT } from "../../../../../../dev/testing/seedValues";
import {
  createServerProject,
  fetchServerProjects,
  OFFICE_ITEMS,
  saveServerProject,
  shareServerProject,
} from "../../../../../../dev/testing/serverProjects";
import { createProduct, storeCatalog } from "../../../../tests/support/catalogFactory";
import { addArticle, createOfficeProject } from "../../../../tests/support/projects";
import { enterText, pressControl, renderApp } from "../../../../tests/support/renderApp";
import { server } from "../../../../tests/support/server";
import { updateAnalyticsConsent } from "../../analytics/data/consent";
import { createProject, deleteProject } from "../data/projectEdits";

const [DOWNLIGHT_ITEM] = OFFICE_ITEMS;

let user;

/** Opens "Office 2F", which has 3 downlights in "Corridor" unless fields say otherwise. */
async function openProject(fields = {}) {
  const project = await createServerProject(user, { items: [DOWNLIGHT_ITEM], ...fields });
  const { services } = await renderApp({ user, path: "projects" });
  await pressControl(/Office 2F/);
  await screen.findByText("Corridor");
  return { project, services };
}

beforeEach(async () => {
  user = await server.createUser();
});

describe("the list", () => {
  beforeEach(async () => {
    await createServerProject(user, { name: "Hall", items: [] });
    await createServerProject(user, { clientName: "Muster GmbH" });
  });

  test("finds a project by its client", async () => {
    await renderApp({ user, path: "projects" });

    await enterText("Project or client", "muster");

    expect(screen.getByRole("button", { name: /Office 2F/ })).toHaveTextContent(/Muster GmbH2 items · .*€331\.00Draft/);
    expect(screen.queryByText("Hall")).toBeNull();
  });

  test("refuses a name in use and keeps the typed text", async () => {
    await renderApp({ user, path: "projects" });
    await screen.findByText("Hall");

    await pressControl("New project");
    await enterText("Project name", " HALL");
    await pressControl("Save");

    expect(await screen.findByText("You already have a project with this name.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Project name")).toHaveDisplayValue("HALL");
  });

  test("no longer has a project that was deleted through its menu", async () => {
    await renderApp({ user, path: "projects" });

    await pressControl(/Hall/);
    await pressControl("More actions");
    await pressControl("Delete project");
    await screen.findByText("Delete this project?");
    await pressControl("Delete project");

    expect(await screen.findByText("Office 2F")).toBeVisible();
    await waitFor(() => expect(screen.queryByText("Hall")).toBeNull());
  });

  test("that could not be synced shows the error and still offers a new project", async () => {
    const device = await createTestDevice(server, { user, isSynced: false });
    device.services.network.setMode("offline");

    await renderApp({ device, path: "projects" });

    expect(await screen.findByText(/^No connection/)).toBeVisible();
    expect(screen.getByRole("button", { name: "New project" })).toBeEnabled();
  });

  test("is beside the latest project on a tablet", async () => {
    await renderApp({ user, path: "projects", width: 1024 });

    expect(await screen.findByText("42 W · €240.00")).toBeVisible();
    expect(screen.getByText("Hall")).toBeVisible();
  });
});

describe("the editor", () => {
  test("saves typed details when the user leaves the tab", async () => {
    await openProject();
    await pressControl("Details", "tab");

    await enterText("Site address", "Quay 1");
    await pressControl("History", "tab");

    expect(await screen.findByText("Site address – → Quay 1")).toBeVisible();
  });

  test("shows a blank name as an error only beside its field", async () => {
    await openProject();
    await pressControl("Details", "tab");

    await enterText("Project name", "");

    expect(await screen.findAllByText("Please enter a name.")).toHaveLength(1);
  });

  test("reports a save that fails after the user has left the tab", async () => {
    await createServerProject(user, { name: "Hall" });
    await openProject();
    await pressControl("Details", "tab");

    await enterText("Project name", "Hall");
    await pressControl("History", "tab");

    expect(await screen.findByText("You already have a project with this name.")).toBeOnTheScreen();
  });

  test("changes the variant of an item", async () => {
    await openProject();

    await pressControl("Edit DL-150-830-WH");
    await pressControl(/Change variant/);
    await pressControl(/4000/, "radio");
    await screen.findByText("DL-150-840-WH");
    await pressControl("Use this variant");

    expect(await screen.findByRole("button", { name: "Edit DL-150-840-WH" })).toBeVisible();
  });

  test("offers no variant change for a product with one variant", async () => {
    const device = await createTestDevice(server);
    await storeCatalog(device.context, [createProduct("SP-1")]);
    await addArticle(device.context, await createProject(device.context, { name: "Hall" }), "SP-1", 1, "Foyer");
    await renderApp({ device, path: "projects" });
    await pressControl(/Hall/);

    await pressControl("Edit SP-1");

    await screen.findByText("Remove item");
    expect(screen.queryByText("Change variant")).toBeNull();
  });

  test("keeps a project over the server's limit and says why it is not synced", async () => {
    const device = await createTestDevice(server, { user });
    await createProject(disableAutomaticSync(device.context), { name: "Hall" });
    const refusal = Response.json({ error: { code: "project_limit_reached", message: "" } }, { status: 409 });
    jest.spyOn(globalThis, "fetch").mockResolvedValueOnce(refusal);
    await device.context.runSync("projects");
    await renderApp({ device, path: "projects" });

    await pressControl(/Hall/);

    expect(await screen.findByText(/^Your account holds at most 5,000 projects/)).toBeVisible();
  });

  test("moves an item to another room", async () => {
    await openProject({ items: OFFICE_ITEMS });

    await pressControl("Edit DL-150-830-WH");
    await pressControl("Move to another room");
    await pressControl("Meeting room", "radio");
    await pressControl("Save");

    expect(await screen.findByText("106 W · €331.00")).toBeVisible();
  });

  test("undoes the removal of an item", async () => {
    await openProject();
    await pressControl("Edit DL-150-830-WH");
    await pressControl("Remove item");
    await screen.findByText("No items yet");

    await pressControl("Undo");

    expect(await screen.findByText("42 W · €240.00")).toBeVisible();
  });

  test("flags a changed price until the user updates it", async () => {
    await openProject({ items: [{ ...DOWNLIGHT_ITEM, unitPriceSnapshot: "75.00" }] });
    expect(screen.getByText("Price changed: €75.00 → €80.00")).toBeVisible();

    await pressControl("Update prices");

    expect(await screen.findByText("42 W · €240.00")).toBeVisible();
    expect(screen.queryByText(/Price changed/)).toBeNull();
  });

  test("marks a discontinued item and lists it as left out of the cart", async () => {
    await openProject({ items: [DOWNLIGHT_ITEM, { ...DOWNLIGHT_ITEM, articleNo: DISCONTINUED_DOWNLIGHT.articleNo }] });
    expect(await screen.findByText("Discontinued")).toBeVisible();

    await pressControl("Move all to cart");

    expect(await screen.findByText("3 × Downlight Arlo 140 (DL-140-830-WH)")).toBeOnTheScreen();
    expect(screen.getByText(/^1 item .*cart/)).toBeOnTheScreen();
  });

  test("sets the status from a menu", async () => {
    await openProject();

    await pressControl("Status: Draft");
    await pressControl("Ordered", "radio");

    expect(await screen.findByRole("button", { name: "Status: Ordered" })).toBeVisible();
  });

  test("opens the duplicate that it creates", async () => {
    await openProject();

    await pressControl("More actions");
    await pressControl("Duplicate project");

    expect(await screen.findByRole("heading", { name: "Office 2F (2)" })).toBeVisible();
  });

  test("shows both values of a conflict and keeps the chosen copy", async () => {
    const { project, services } = await openProject();
    services.network.setMode("offline");
    await enterText("Quantity", "5");
    await screen.findByText("Not synced yet");
    await saveServerProject(user, { ...project, items: [{ ...project.items[0], quantity: 8 }] });
    services.network.setMode("online");

    await pressControl("Resolve conflict");
    expect((await screen.findByText("This device")).parent).toHaveTextContent("This device5");
    expect(screen.getByText("Other device").parent).toHaveTextContent("Other device8");
    await pressControl("Keep this version");

    await screen.findByText("Synced");
    expect(await fetchServerProjects(user)).toMatchObject([{ items: [{ quantity: 5 }] }]);
  });

  test("returns to the list when a conflict is resolved by deleting", async () => {
    const project = await createServerProject(user);
    const device = await createTestDevice(server, { user });
    await deleteProject(disableAutomaticSync(device.context), project.id);
    await saveServerProject(user, { ...project, clientName: "Muster SE" });
    await renderApp({ device, path: "projects" });
    await pressControl(/Office 2F/);
    await pressControl("Resolve conflict");

    await pressControl("Delete project");

    expect(await screen.findByText("No projects yet")).toBeVisible();
  });
});

test("a project created from the product screen is recorded as a usage event", async () => {
  const device = await createTestDevice(server, { user });
  device.services.network.setMode("offline");
  await updateAnalyticsConsent(device.context, true);
  await renderApp({ device, path: `p/${DOWNLIGHT.articleNo}` });

  await pressControl("Add to project");
  await enterText("Project name", "Shop");
  await pressControl("Add");

  const sql = "SELECT json FROM analytics_events WHERE json ->> 'name' = 'project_created'";
  await waitFor(async () => expect(await device.context.database.selectRows(sql)).toHaveLength(1));
});

test.each(["Project name", "Room (optional)"])("closing Add to project asks before it discards %s", async (label) => {
  await renderApp({ path: `p/${DOWNLIGHT.articleNo}` });
  await pressControl("Add to project");
  await enterText(label, "Shop");

  await pressControl("Close");
  await pressControl("Keep editing");

  expect(await screen.findByLabelText(label)).toHaveDisplayValue("Shop");
});

describe("sharing", () => {
  test("an offline guest shares the PDF", async () => {
    const device = await createTestDevice(server);
    await createOfficeProject(device.context);
    device.services.network.setMode("offline");
    await renderApp({ device, path: "projects" });

    await pressControl(/Office 2F/);
    await pressControl("Share");
    await pressControl(/Share quote as PDF/);
    await pressControl("Create and share PDF");

    await waitFor(() => expect(device.services.files.sharedFiles).toHaveLength(1));
    expect(await device.services.files.sharedFiles[0].content.text()).toContain("€465.29");
  });

  test("the export sheet applies format, language and prices", async () => {
    const { services } = await openProject();

    await pressControl("Quote");
    await pressControl("CSV", "tab");
    await pressControl("German", "tab");
    await pressControl(/List prices/, "radio");
    await pressControl("Create and share CSV");

    await waitFor(() => expect(services.files.sharedFiles).toHaveLength(1));
    expect(await services.files.sharedFiles[0].content.text()).toContain(";3;100,00;300,00");
  });

  test("the export sheet keeps a typed letterhead when it is closed", async () => {
    await openProject();
    await pressControl("Quote");
    await enterText("Letterhead", "Volt GmbH");

    await pressControl("Close");
    await pressControl("Quote");

    expect(await screen.findByDisplayValue("Volt GmbH")).toBeOnTheScreen();
  });

  test("a link is disabled offline, with the reason", async () => {
    const { services } = await openProject();
    services.network.setMode("offline");

    await pressControl("Share");

    expect(await screen.findByText("You need a connection to share or revoke a link.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /Share link/ })).toBeDisabled();
  });

  test("a revoked link no longer opens", async () => {
    const { services } = await openProject();
    await pressControl("Share");
    await pressControl(/Share link/);
    await pressControl(/Revoke link/);
    await screen.findByText("Link revoked");
    await pressControl("Close");

    services.links.emitUrl(services.links.sharedTexts[0]);

    expect(await screen.findByText("This link is no longer valid")).toBeVisible();
  });

  test("a colleague sees the prices of a shared project", async () => {
    const path = await shareServerProject(user, await createServerProject(user));

    await renderApp({ user: await server.createUser("customer", { companyId: user.companyId }), path });

    expect(await screen.findByText("€80.00 each")).toBeVisible();
    expect(screen.getByText("€393.89")).toBeVisible();
  });

  test("a guest sees a shared project without prices", async () => {
    await renderApp({ path: await shareServerProject(user, await createServerProject(user)) });

    expect(await screen.findByText("3 × Downlight Arlo 150")).toBeVisible();
    expect(screen.queryByText(/€/)).toBeNull();
  });
});
