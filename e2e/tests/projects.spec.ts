import { createServerProject } from "../../dev/testing/serverProjects";
import { expect, test } from "../support/fixtures";

test("swiping a project to the left deletes it after a confirmation", async ({ app, page, server }) => {
  const user = await server.createUser();
  await createServerProject(user);
  await app.launchApp({ email: user.email, path: "projects" });

  await app.getText("€331.00").dragTo(app.getText("Draft"), { steps: 30 });
  await expect(page.getByRole("dialog", { name: "Delete this project?" })).toBeVisible();
  await expect(app.getText("Corridor")).toBeHidden();
  await app.pressControl("Delete project");

  await expect(app.getText("No projects yet")).toBeVisible();
});
