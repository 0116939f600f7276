import { screen, waitFor } from "@testing-library/react-native";

import { createTestDevice } from "../../../../../../dev/testing/createTestDevice";
import { enterText, pressControl, renderApp } from "../../../../tests/support/renderApp";
import { server } from "../../../../tests/support/server";
import { addProjectItems } from "../../projects/data/addProjectItems";

test("a product shows its translated specifications, its energy class and that prices are net", async () => {
  await renderApp({ path: "p/LB-060-827-WH", language: "de" });

  expect(await screen.findByText("Energieeffizienzklasse D (Spektrum A bis G)")).toBeVisible();
  expect(screen.getByText("Leistung").parent).toHaveTextContent("Leistung5,8 W");
  expect(screen.getByText("Alle Preise netto zzgl. MwSt. Verkauf nur an Geschäftskunden.")).toBeVisible();
});

test("an article without stock shows its next arrival date", async () => {
  await renderApp({ path: "p/BL-080-830-AN" });

  expect(await screen.findByText(/^Available from \d+ \w+/)).toBeVisible();
});

test("the chosen variant goes into the cart with the typed quantity", async () => {
  await renderApp({ path: "p/DL-150-830-WH" });
  await pressControl(/^4000/, "radio");
  await screen.findByText("DL-150-840-WH");

  await enterText("Quantity", "9999");
  await pressControl("Add to cart");
  await pressControl("View");

  await screen.findByRole("tab", { name: "Cart, 1 item", selected: true });
  expect(await screen.findByText("DL-150-840-WH")).toBeVisible();
  expect(screen.getByLabelText("Quantity")).toHaveDisplayValue("9999");
});

test("an article number with a space, a period and a slash opens from its link and is shared as that link", async () => {
  const { services } = await renderApp({ path: "p/T8%2013.5%2F840" });
  await screen.findByText(/^\d+ in stock$/);

  await pressControl("Share product");

  await waitFor(() =>
    expect(services.links.sharedTexts).toEqual([`LED tube Tubo 1200\n${server.apiUrl}/p/T8%2013.5%2F840`]),
  );
});

test("an image opens in the full-screen viewer", async () => {
  await renderApp({ path: "p/DL-150-830-WH" });

  await pressControl("Enlarge image 2 of 3");

  expect(await screen.findByText("2 / 3")).toBeVisible();
});

test("an opened datasheet is marked as available offline", async () => {
  const { services } = await renderApp({ path: "p/DL-150-830-WH" });

  await pressControl(/Datasheet/);

  expect(await screen.findByText("Available offline")).toBeVisible();
  expect(services.files.viewedFiles).toHaveLength(1);
});

test("offline, the stock and a datasheet that was never opened say why they are unavailable", async () => {
  const { services } = await renderApp({ path: "p/DL-150-830-WH" });

  services.network.setMode("offline");

  expect(await screen.findByText("Opening it for the first time needs a connection.")).toBeVisible();
  expect(screen.getByText("Stock unavailable offline")).toBeVisible();
});

test("a discontinued article offers its successor in place of the cart", async () => {
  await renderApp({ path: "p/DL-140-830-WH" });
  await screen.findByText("This article can no longer be ordered.");
  expect(screen.queryByText("Add to cart")).toBeNull();

  await pressControl("View successor");

  expect(await screen.findByRole("heading", { name: "Downlight Arlo 150" })).toBeVisible();
});

test("an unknown article number is named", async () => {
  await renderApp({ path: "p/XY-123" });

  expect(await screen.findByText("The catalog has no article “XY-123”.")).toBeVisible();
});

test("a product goes into a new project with its quantity and room", async () => {
  await renderApp({ path: "p/PN-625-840-WH" });
  await pressControl("Increase quantity");

  await pressControl("Add to project");
  await enterText("Project name", "Office 2F");
  await enterText("Room (optional)", "Entrance");
  await pressControl("Add");
  await pressControl("Open");

  expect(await screen.findByText("€108.29")).toBeVisible();
  expect(await screen.findByText("Entrance")).toBeVisible();
});

test.each([390, 1024])("at width %i, a search from a project adds the product and returns to it", async (width) => {
  const device = await createTestDevice(server);
  await addProjectItems(device.context, { name: "Office 2F", room: null, lines: [] });
  await renderApp({ device, path: "projects", width });
  await pressControl(/^Office 2F/);
  await pressControl("Add product");
  await pressControl("Search the catalog");

  await enterText("Name, article number or EAN", "PN-625-840-WH");
  await pressControl(/LED panel Plano 625/);
  await screen.findByRole("heading", { name: "LED panel Plano 625" });
  await pressControl("Add to project");

  expect(await screen.findByText("€54.15")).toBeVisible();
});
