import { getNameKey } from "./projectTexts";

/** Returns the projects whose name or client contains searchText. */
export function filterProjects<Item extends { name: string; clientName: string }>(
  projects: Item[],
  searchText: string,
): Item[] {
  const searchKey = getNameKey(searchText);
  return projects.filter((project) => getNameKey(`${project.name} ${project.clientName}`).includes(searchKey));
}
